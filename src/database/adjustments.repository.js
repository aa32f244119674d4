// Reads and writes the adjustments table.
import { deleteRow, getRowById, insertRows, updateRow } from './rows';

export function getAdjustment(connection, adjustmentId) {
    return getRowById(connection, 'adjustments', adjustmentId);
}

/** Returns the worker's adjustments in `period`, oldest first. */
export function listAdjustments(connection, workerId, period) {
    return connection.execute(
        `SELECT adjustments.*, sites.name AS siteName
        FROM adjustments LEFT JOIN sites ON sites.id = siteId
        WHERE workerId = ? AND date BETWEEN ? AND ? ORDER BY date, adjustments.rowid`,
        [workerId, period.from, period.to],
    );
}

export function insertAdjustment(connection, adjustment) {
    return insertRows(connection, 'adjustments', [adjustment]);
}

export function updateAdjustmentRow(connection, adjustmentId, changes) {
    return updateRow(connection, 'adjustments', adjustmentId, changes);
}

export function deleteAdjustmentRow(connection, adjustmentId) {
    return deleteRow(connection, 'adjustments', adjustmentId);
}
