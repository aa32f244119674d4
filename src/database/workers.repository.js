// Reads and writes the workers table.
import { normalizeSearchText } from '../domain/search';
import { combineConditions, deleteRow, getRowById, ID_LIST, insertRows, updateRow } from './rows';

export async function getWorker(connection, workerId) {
    const row = await getRowById(connection, 'workers', workerId);
    return { ...row, isActive: Boolean(row.isActive) };
}

/** Returns the fields that balances and lists need, by name. Null `workerIds` selects all. */
export async function listWorkers(connection, workerIds = null) {
    const where = combineConditions([[`id IN ${ID_LIST}`, workerIds && JSON.stringify(workerIds)]]);
    const rows = await connection.execute(
        `SELECT id, name, type, isActive, startDate, defaultSiteId, openingBalanceMinorUnits
        FROM workers WHERE ${where.sql} ORDER BY sortKey, id`,
        where.parameters,
    );
    return rows.map((row) => ({ ...row, isActive: Boolean(row.isActive) }));
}

/** Returns matching workers by name, with their pay terms and site names on `today`. */
export async function searchWorkers(connection, { searchText = '', siteId, isActive }, today) {
    const isCurrent = 'assignments.workerId = workers.id AND ifnull(toDate >= ?, true)';
    const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
    const where = combineConditions([
        ...words.map((word) => ['instr(searchText, ?) > 0', word]),
        ['isActive = ?', typeof isActive === 'boolean' ? Number(isActive) : null],
        [
            `EXISTS (SELECT 1 FROM assignments WHERE ${isCurrent} AND +siteId = ?)
                OR (NOT isActive AND defaultSiteId = ?)`,
            today,
            siteId,
            siteId,
        ],
    ]);
    const rows = await connection.execute(
        `SELECT id, name, type, isActive, defaultSiteId, payBasis, rateMinorUnits,
            (SELECT group_concat(name, ', ') FROM sites
                WHERE id IN (SELECT siteId FROM assignments WHERE ${isCurrent})) AS siteNames
        FROM workers JOIN pay_terms ON workerId = id AND effectiveFrom = (
            SELECT max(effectiveFrom) FROM pay_terms WHERE workerId = id AND effectiveFrom <= ?)
        WHERE ${where.sql} ORDER BY sortKey, id`,
        [today, today, ...where.parameters],
    );
    return rows.map((row) => ({ ...row, isActive: Boolean(row.isActive) }));
}

export function countWorkers(connection) {
    return connection.getFirstRow(
        'SELECT count(*) AS workerCount, ifnull(sum(isActive), 0) AS activeWorkerCount FROM workers',
    );
}

/** Deleted records count too: their history must stay readable. */
export async function hasWorkerRecords(connection, workerId) {
    const { hasRecords } = await connection.getFirstRow(
        `SELECT openingBalanceMinorUnits <> 0
            OR EXISTS (SELECT 1 FROM attendance_entries WHERE workerId = workers.id)
            OR EXISTS (SELECT 1 FROM adjustments WHERE workerId = workers.id)
            OR EXISTS (SELECT 1 FROM cash_transactions WHERE workerId = workers.id)
            OR EXISTS (SELECT 1 FROM settlements WHERE workerId = workers.id)
            OR EXISTS (SELECT 1 FROM history_events WHERE previousWorkerId = workers.id)
            OR EXISTS (SELECT 1 FROM history_events WHERE workerId = workers.id
                AND +recordType IN ('entry', 'adjustment', 'cashTransaction')) AS hasRecords
        FROM workers WHERE id = ?`,
        [workerId],
    );
    return Boolean(hasRecords);
}

export function insertWorkers(connection, workers) {
    return insertRows(connection, 'workers', workers);
}

export function updateWorkerRow(connection, workerId, changes) {
    return updateRow(connection, 'workers', workerId, changes);
}

export async function updateStartDates(connection, workerIds, startDate) {
    await connection.execute(`UPDATE workers SET startDate = ? WHERE id IN ${ID_LIST}`, [
        startDate,
        JSON.stringify(workerIds),
    ]);
}

export function deleteWorkerRow(connection, workerId) {
    return deleteRow(connection, 'workers', workerId);
}
