// Reads and writes the settlements table.
import {
    combineConditions,
    deleteRow,
    getRowById,
    ID_LIST,
    insertRows,
    updateRow,
    upsertRows,
} from './rows';

const REFRESHED_COLUMNS = [
    'grossMinorUnits',
    'advancesMinorUnits',
    'paymentsMinorUnits',
    'netMinorUnits',
    'status',
];

export function getSettlement(connection, settlementId) {
    return getRowById(connection, 'settlements', settlementId);
}

/** Returns the workers' settlements that overlap `period`, oldest first. */
export function listSettlements(connection, { workerIds, period, status }) {
    const where = combineConditions([
        [`workerId IN ${ID_LIST}`, JSON.stringify(workerIds)],
        ['periodTo >= ? AND periodFrom <= ?', period.from, period.to],
        ['status = ?', status],
    ]);
    return connection.execute(
        `SELECT * FROM settlements WHERE ${where.sql} ORDER BY periodFrom`,
        where.parameters,
    );
}

/** Returns the workers' open settlements, oldest first. */
export function listOpenSettlements(connection, workerIds) {
    return connection.execute(
        `SELECT * FROM settlements INDEXED BY open_settlements
        WHERE status = 'open' AND workerId IN ${ID_LIST} ORDER BY periodFrom`,
        [JSON.stringify(workerIds)],
    );
}

/** Returns `{ workerId, periodTo }` of each worker whose latest settlement ends after `date`. */
export function listLaterSettlementEnds(connection, workerIds, date) {
    return connection.execute(
        `SELECT * FROM (
            SELECT value AS workerId,
                (SELECT max(periodTo) FROM settlements WHERE workerId = value) AS periodTo
            FROM json_each(?)
        ) WHERE periodTo > ?`,
        [JSON.stringify(workerIds), date],
    );
}

export function insertSettlements(connection, settlements) {
    return insertRows(connection, 'settlements', settlements);
}

/** Overwrites the figures and the status of stored `settlements`, in one call. */
export function updateSettlements(connection, settlements) {
    return upsertRows(connection, 'settlements', settlements, REFRESHED_COLUMNS);
}

export function updateSettlementStatus(connection, settlementId, status) {
    return updateRow(connection, 'settlements', settlementId, { status });
}

export function deleteSettlementRow(connection, settlementId) {
    return deleteRow(connection, 'settlements', settlementId);
}
