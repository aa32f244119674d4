// A site's costs, weather, records, projects and assigned workers.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    ActionButton,
    GroupedList,
    InlineAlert,
    ListRow,
    ListSection,
    ScreenLayout,
} from '../../components/ds';
import { MenuSheet } from '../../components/MenuSheet';
import { WeatherStrip } from '../weather/WeatherStrip';
import { AssignmentRow } from './AssignmentRow';
import { SiteProjects } from './SiteProjects';
import { SiteSummary } from './SiteSummary';
import { SiteWorkersHeader } from './SiteWorkersHeader';
import { useSiteLifecycle } from './useSiteLifecycle';

const RECORD_LINKS = [
    { labelKey: 'sites.detail.attendanceTable', icon: 'grid', route: 'AttendanceTable' },
    { labelKey: 'home.cashBook', icon: 'book-open', route: 'CashBook' },
    { labelKey: 'home.reports', icon: 'file-text', route: 'Reports', params: { type: 'siteCost' } },
];

/** `detail` is the result of loadSiteDetail. */
export function SiteDetail({ detail }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { site, assignments } = detail;
    const lifecycle = useSiteLifecycle(site);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const isArchived = site.status === 'archived';
    const hasWorkers = assignments.length > 0;
    const openRoute = (route, params) => navigation.navigate(route, { siteId: site.id, ...params });

    const archiveItem = isArchived
        ? {
              icon: 'rotate-ccw',
              title: t('sites.unarchive.label'),
              onPress: lifecycle.unarchiveSite,
          }
        : { icon: 'archive', title: t('sites.archive.label'), onPress: lifecycle.archiveSite };
    const deleteItem = {
        icon: 'trash-2',
        tone: 'danger',
        title: t('sites.delete.label'),
        onPress: lifecycle.deleteSite,
    };
    const header = (
        <>
            {isArchived ? (
                <InlineAlert tone="neutral" icon="archive" message={t('sites.detail.archived')} />
            ) : null}
            <SiteSummary site={site} />
            {hasWorkers || isArchived ? null : <SiteWorkersHeader site={site} />}
            <WeatherStrip site={site} />
            <ListSection title={t('home.records')}>
                {RECORD_LINKS.map(({ labelKey, icon, route, params }) => (
                    <ListRow
                        key={route}
                        hasChevron
                        icon={icon}
                        label={t(labelKey)}
                        title={t(labelKey)}
                        onPress={() => openRoute(route, params)}
                    />
                ))}
            </ListSection>
            <SiteProjects detail={detail} />
            {hasWorkers ? <SiteWorkersHeader hasWorkers site={site} /> : null}
        </>
    );

    return (
        <ScreenLayout
            isScrollable={false}
            title={site.name}
            actions={[
                {
                    icon: 'edit-2',
                    label: t('sites.form.editTitle'),
                    onPress: () => openRoute('SiteForm'),
                },
                {
                    icon: 'more-vertical',
                    label: t('sites.detail.more'),
                    onPress: () => setIsMenuOpen(true),
                },
            ]}
            footer={
                isArchived ? (
                    <ActionButton
                        label={t('sites.unarchive.label')}
                        onPress={lifecycle.unarchiveSite}
                    />
                ) : (
                    <ActionButton
                        label={t('home.takeAttendance')}
                        onPress={() => openRoute('DailyAttendance')}
                    />
                )
            }
        >
            <GroupedList
                items={assignments}
                renderRow={(assignment) => <AssignmentRow assignment={assignment} />}
                header={header}
            />
            {isMenuOpen ? (
                <MenuSheet
                    title={site.name}
                    items={[archiveItem, deleteItem]}
                    onDismiss={() => setIsMenuOpen(false)}
                />
            ) : null}
        </ScreenLayout>
    );
}
