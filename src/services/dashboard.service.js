// The figures on Home.
import { listStoppageDays } from '../database/dayLogs.repository';
import { countMarkedWorkers, listMarkedDays } from '../database/entries.repository';
import { listSites } from '../database/sites.repository';
import { getCashTotals } from '../database/summaries.repository';
import { countWorkers } from '../database/workers.repository';
import { MIN_DATE } from '../domain/constants';
import { getToday } from '../domain/dates';
import { addSiteFigures } from './shared/siteFigures';

export function loadDashboard({ database, clock }) {
    const today = getToday(clock);
    return database.runExclusive(async (connection) => {
        const sites = await listSites(connection);
        const activeSites = await addSiteFigures(
            connection,
            sites.filter((site) => site.status === 'active'),
            today,
        );
        const period = { from: today, to: today };
        const markedDays = [
            ...(await listMarkedDays(connection, period)),
            ...(await listStoppageDays(connection, { period })),
        ];
        const { workerCount, activeWorkerCount } = await countWorkers(connection);
        const marked = await countMarkedWorkers(connection, today);
        return {
            today,
            cash: await getCashTotals(connection, { from: MIN_DATE, to: today }),
            siteCount: sites.length,
            workerCount,
            activeWorkerCount,
            attendance: {
                atWorkCount: marked.atWorkCount,
                awayCount: marked.markedCount - marked.atWorkCount,
                unmarkedCount: activeWorkerCount - marked.markedActiveCount,
            },
            activeSites: activeSites.map((site) => ({
                ...site,
                isMarked: markedDays.some((day) => day.siteId === site.id),
            })),
        };
    });
}
