// Every site with its status, headcount and total cost. Archived sites form their own group.
import { useTranslation } from 'react-i18next';

import {
    ActionButton,
    EmptyView,
    GroupedList,
    ListRow,
    QueryView,
    ScreenLayout,
} from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { SiteStatusBadge } from './SiteStatusBadge';

export function SitesScreen({ navigation }) {
    const { t } = useTranslation();
    const { formatShortMoney } = useFormatters();
    const query = useAsyncQuery(useServices().sites.listSitesWithFigures);

    function renderSite(site) {
        return (
            <ListRow
                hasChevron
                title={site.name}
                subtitle={<SiteStatusBadge site={site} />}
                value={formatShortMoney(site.totals.costMinorUnits)}
                valueCaption={t('home.totalCost')}
                onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
            />
        );
    }

    return (
        <ScreenLayout
            isScrollable={false}
            title={t('sites.list.title')}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('sites.list.add')}
                    onPress={() => navigation.navigate('SiteForm')}
                />
            }
        >
            <QueryView query={query}>
                {(sites) => (
                    <GroupedList
                        items={sites}
                        getSectionTitle={({ status }) =>
                            status === 'archived' ? t('sites.list.archive') : null
                        }
                        renderRow={renderSite}
                        emptyView={
                            <EmptyView
                                icon="map-pin"
                                title={t('sites.list.firstUse.title')}
                                message={t('sites.list.firstUse.message')}
                            />
                        }
                    />
                )}
            </QueryView>
        </ScreenLayout>
    );
}
