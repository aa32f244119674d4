// The next steps on a new ledger.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow, ListSection } from '../../components/ds';
import { OPENING_CASH_CATEGORY } from '../../domain/constants';

export function FirstUsePrompts({ dashboard }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { siteCount, workerCount, cash, activeSites } = dashboard;
    // The opening cash is optional, so its prompt ends with the first cost.
    const hasCosts = activeSites.some((site) => site.totals.costMinorUnits !== 0);
    const hasCashRecords = Object.values(cash).some((minorUnits) => minorUnits !== 0);
    const prompts = [
        siteCount === 0 && { key: 'firstSite', icon: 'map-pin', tone: 'accent', route: 'SiteForm' },
        workerCount === 0 && {
            key: 'firstWorker',
            icon: 'user-plus',
            tone: 'accent',
            route: 'WorkerForm',
        },
        !hasCashRecords &&
            !hasCosts && {
                key: 'openingCash',
                icon: 'flag',
                route: 'CashTransactionForm',
                params: { type: 'income', category: OPENING_CASH_CATEGORY },
            },
        siteCount + workerCount === 0 && { key: 'restore', icon: 'download', route: 'Restore' },
    ].filter(Boolean);
    if (prompts.length === 0) {
        return null;
    }
    return (
        <ListSection title={t('home.getStarted')}>
            {prompts.map(({ key, icon, tone, route, params }) => (
                <ListRow
                    key={key}
                    hasChevron
                    label={t(`home.${key}.title`)}
                    leading={<IconBadge icon={icon} tone={tone} />}
                    title={t(`home.${key}.title`)}
                    subtitle={t(`home.${key}.detail`)}
                    onPress={() => navigation.navigate(route, params)}
                />
            ))}
        </ListSection>
    );
}
