// Each active site, with its headcount and total cost.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, StatusBadge } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';

export function ActiveSites({ sites }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatShortMoney } = useFormatters();

    function renderStatus({ headcount, isMarked }) {
        const workerCount = t('common.workerCount', { count: headcount });
        if (headcount === 0) {
            return <StatusBadge label={workerCount} />;
        }
        const label = joinDetails(
            workerCount,
            t(isMarked ? 'home.siteMarked' : 'home.siteNotMarked'),
        );
        return <StatusBadge tone={isMarked ? 'success' : 'warning'} label={label} />;
    }

    return (
        <ListSection
            title={t('home.activeSites')}
            action={{ label: t('home.allSites'), onPress: () => navigation.navigate('Sites') }}
        >
            {sites.map((site) => (
                <ListRow
                    key={site.id}
                    hasChevron
                    title={site.name}
                    subtitle={renderStatus(site)}
                    value={formatShortMoney(site.totals.costMinorUnits)}
                    valueCaption={t('home.totalCost')}
                    onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
                />
            ))}
            {sites.length === 0 ? <ListRow tone="neutral" title={t('home.noActiveSites')} /> : null}
        </ListSection>
    );
}
