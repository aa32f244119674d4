// Home: the cash balance, today's attendance, the active sites and the way to everything else.
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, QueryView, ScreenLayout } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { BackupPrompt } from '../backup/BackupPrompt';
import { UpcomingReminders } from '../reminders/UpcomingReminders';
import { ActiveSites } from './ActiveSites';
import { CashBalanceCard } from './CashBalanceCard';
import { FirstUsePrompts } from './FirstUsePrompts';
import { HomeHeader } from './HomeHeader';
import { TodayCard } from './TodayCard';

const RECORD_LINKS = [
    { route: 'Workers', icon: 'users', labelKey: 'home.workers', countField: 'activeWorkerCount' },
    { route: 'Sites', icon: 'map-pin', labelKey: 'home.sites', countField: 'siteCount' },
    { route: 'CashBook', icon: 'book-open', labelKey: 'home.cashBook' },
    { route: 'Earnings', icon: 'credit-card', labelKey: 'home.earnings' },
    { route: 'Reports', icon: 'file-text', labelKey: 'home.reports' },
    { route: 'Analytics', icon: 'bar-chart-2', labelKey: 'home.analytics' },
];

export function HomeScreen({ navigation }) {
    const { t } = useTranslation();
    const query = useAsyncQuery(useServices().dashboard.loadDashboard);
    return (
        <ScreenLayout header={<HomeHeader />}>
            <CashBalanceCard cash={query.data?.cash} />
            <QueryView query={query}>
                {(dashboard) => (
                    <>
                        <FirstUsePrompts dashboard={dashboard} />
                        {dashboard.siteCount > 0 && dashboard.workerCount > 0 ? (
                            <TodayCard dashboard={dashboard} />
                        ) : null}
                        {dashboard.siteCount > 0 ? (
                            <ActiveSites sites={dashboard.activeSites} />
                        ) : null}
                        <UpcomingReminders />
                        <BackupPrompt />
                    </>
                )}
            </QueryView>
            {query.isLoading ? null : (
                <ListSection title={t('home.records')}>
                    {RECORD_LINKS.map(({ route, icon, labelKey, countField }) => (
                        <ListRow
                            key={route}
                            hasChevron
                            icon={icon}
                            label={t(labelKey)}
                            title={t(labelKey)}
                            value={query.data?.[countField] || null}
                            onPress={() => navigation.navigate(route)}
                        />
                    ))}
                </ListSection>
            )}
        </ScreenLayout>
    );
}
