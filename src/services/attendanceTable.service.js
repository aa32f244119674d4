// The month grid of workers against days.
import {
    listAttendanceDayTotals,
    listAttendanceTableRows,
} from '../database/attendanceTable.queries';
import { listStoppageDays } from '../database/dayLogs.repository';
import { listSettlements } from '../database/settlements.repository';
import { listDates } from '../domain/dates';
import { sumBy, sumDecimals } from '../domain/numbers';
import { getSettlementPeriod } from '../domain/settlement';
import { groupBy, indexBy } from '../utils/collections';

function sumRows(rows) {
    return {
        dayCount: sumBy(rows, (row) => row.dayCount),
        hours: sumDecimals(rows.map((row) => row.hours)),
        overtimeHours: sumDecimals(rows.map((row) => row.overtimeHours)),
        leaveCount: sumBy(rows, (row) => row.leaveCount),
        absenceCount: sumBy(rows, (row) => row.absenceCount),
        wagesMinorUnits: sumBy(rows, (row) => row.wagesMinorUnits),
    };
}

/**
 * `filter` is `{ period, siteId, projectId }`, with `period` inside one month. A row holds a
 * worker's totals, `lockedPeriods` and `encodedEntries`, which decodeEntriesByDate reads.
 */
export function loadAttendanceTable({ database }, filter) {
    const { period } = filter;
    return database.runExclusive(async (connection) => {
        const rows = await listAttendanceTableRows(connection, filter);
        const workerIds = rows.map((row) => row.workerId);
        const paidSettlements = groupBy(
            await listSettlements(connection, { workerIds, period, status: 'paid' }),
            (settlement) => settlement.workerId,
        );
        const dayTotals = indexBy(
            await listAttendanceDayTotals(connection, filter),
            (day) => day.date,
        );
        const stoppages = indexBy(await listStoppageDays(connection, filter), (day) => day.date);
        return {
            period,
            days: listDates(period).map((date) => ({
                date,
                dayCount: dayTotals.get(date)?.dayCount ?? 0,
                isWeatherStoppage: stoppages.has(date),
            })),
            rows: rows.map((row) => ({
                ...row,
                lockedPeriods: (paidSettlements.get(row.workerId) ?? []).map(getSettlementPeriod),
            })),
            totals: sumRows(rows),
        };
    });
}
