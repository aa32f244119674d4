// What attendance shows until there is a site to mark it at.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/ds';

export function NoSiteView() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyView
            icon="map-pin"
            title={t('attendance.noSite.title')}
            message={t('attendance.noSite.message')}
            action={{
                label: t('attendance.noSite.action'),
                onPress: () => navigation.navigate('SiteForm'),
            }}
        />
    );
}
