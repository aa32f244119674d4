// Records edits and deletions, inside the write's own SQL transaction.
import { insertHistoryEvents } from '../../database/history.repository';

const LINKS = ['siteId', 'projectId'];
const PAY_TERMS = ['payBasis', 'rateMinorUnits', 'standardHours', 'overtimeMultiplier'];

const RECORDED_FIELDS = {
    entry: ['date', 'status', 'hours', 'overtimeHours', 'amountMinorUnits', 'note', ...LINKS],
    adjustment: ['date', 'type', 'amountMinorUnits', 'reason', ...LINKS],
    cashTransaction: [
        'date',
        'effectiveDate',
        'type',
        'amountMinorUnits',
        'method',
        'category',
        'note',
        ...LINKS,
    ],
    payTerms: ['effectiveFrom', ...PAY_TERMS],
    openingBalance: ['openingBalanceMinorUnits'],
    settlement: ['periodFrom', 'periodTo', 'status', 'grossMinorUnits', 'netMinorUnits'],
    period: ['periodFrom', 'periodTo', 'wagesMinorUnits'],
};

function pickRecordedFields(recordType, record) {
    return Object.fromEntries(RECORDED_FIELDS[recordType].map((field) => [field, record[field]]));
}

/**
 * Each change is `{ recordType, oldRecord, newRecord, action }`. With no `newRecord` it is a
 * deletion, and otherwise an edit unless `action` names another.
 */
export function recordChanges(connection, clock, changes) {
    const createdAt = clock.getNow().getTime();
    const events = changes.map(({ recordType, oldRecord, newRecord, action }) => {
        const workerId = newRecord?.workerId ?? oldRecord.workerId;
        return {
            createdAt,
            recordType,
            action: action ?? (newRecord ? 'edited' : 'deleted'),
            workerId,
            previousWorkerId: oldRecord.workerId === workerId ? null : oldRecord.workerId,
            oldValues: pickRecordedFields(recordType, oldRecord),
            newValues: newRecord ? pickRecordedFields(recordType, newRecord) : null,
        };
    });
    return insertHistoryEvents(connection, events);
}
