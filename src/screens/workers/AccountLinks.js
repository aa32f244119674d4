// Links to the other records of a worker's account.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '../../components/ds';

const LINKS = [
    { route: 'AdjustmentForm', icon: 'plus', labelKey: 'workers.profile.addAdjustment' },
    { route: 'Settlements', icon: 'check-square', labelKey: 'workers.profile.settlements' },
    { route: 'History', icon: 'rotate-ccw', labelKey: 'workers.profile.history' },
];

export function AccountLinks({ workerId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListSection title={t('workers.profile.account')}>
            {LINKS.map(({ route, icon, labelKey }) => (
                <ListRow
                    key={route}
                    hasChevron
                    icon={icon}
                    label={t(labelKey)}
                    title={t(labelKey)}
                    onPress={() => navigation.navigate(route, { workerId })}
                />
            ))}
        </ListSection>
    );
}
