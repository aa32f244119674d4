// Turns a history event's stored values into the user's words.
import { MIN_DATE, WORKER_CASH_TYPES } from '../../domain/constants';
import { getSettlementPeriod } from '../../domain/settlement';
import { getCategoryLabel, joinDetails } from '../../i18n/labels';

const LINKS = ['siteId', 'projectId'];

/** The fields that an event lists, in order. Dates that only identify the record are left out. */
const LISTED_FIELDS = {
    entry: ['status', 'hours', 'overtimeHours', 'amountMinorUnits', 'date', ...LINKS, 'note'],
    adjustment: ['workerId', 'type', 'amountMinorUnits', 'date', ...LINKS, 'reason'],
    cashTransaction: [
        'workerId',
        'type',
        'amountMinorUnits',
        'date',
        'effectiveDate',
        'method',
        'category',
        ...LINKS,
        'note',
    ],
    payTerms: ['payBasis', 'rateMinorUnits', 'standardHours', 'overtimeMultiplier'],
    openingBalance: ['openingBalanceMinorUnits'],
    settlement: ['status', 'grossMinorUnits', 'netMinorUnits'],
    period: ['wagesMinorUnits'],
};

/** The title and the subject of a deletion's event already show these. */
const IDENTIFYING_FIELDS = ['workerId', 'type', 'date'];

export const HISTORY_RECORD_TYPES = Object.keys(LISTED_FIELDS);

/** Returns a function for each field, from its value and the whole snapshot to text or null. */
function createFieldFormatters(t, formatters, { recordType, namesById }) {
    const { formatDate, formatDecimal, formatMoney } = formatters;
    const formatHours = (hours) => t('common.hours', { hours });
    const statusTerm = recordType === 'entry' ? 'attendanceStatus' : 'settlementStatus';
    const typeTerm = recordType === 'adjustment' ? 'adjustmentType' : 'cashType';
    return {
        workerId: (_, { workerName }) => workerName,
        status: (status) => t(`terms.${statusTerm}.${status}`),
        type: (type) => t(`terms.${typeTerm}.${type}`),
        date: formatDate,
        effectiveDate: (effectiveDate, { date }) =>
            effectiveDate === date ? null : t('history.settlementUpTo', { date: effectiveDate }),
        hours: formatHours,
        overtimeHours: formatHours,
        standardHours: formatHours,
        overtimeMultiplier: (multiplier) => `×${formatDecimal(multiplier)}`,
        payBasis: (payBasis) => t(`terms.payBasis.${payBasis}`),
        method: (method, { type }) =>
            t(`terms.${type === 'transfer' ? 'transferFrom' : 'method'}.${method}`),
        category: (category) => getCategoryLabel(t, category),
        siteId: (id) => namesById.get(id) ?? t('history.deletedSite'),
        projectId: (id) => namesById.get(id) ?? t('history.deletedProject'),
        note: String,
        reason: String,
        amountMinorUnits: formatMoney,
        rateMinorUnits: formatMoney,
        grossMinorUnits: formatMoney,
        netMinorUnits: formatMoney,
        wagesMinorUnits: formatMoney,
        openingBalanceMinorUnits: (minorUnits) =>
            minorUnits === 0
                ? null
                : t(minorUnits > 0 ? 'history.owedToWorker' : 'history.owedByWorker', {
                      amount: formatMoney(Math.abs(minorUnits)),
                  }),
    };
}

/** Returns the old and new values with their worker, which the event stores beside them. */
function getSnapshots(event) {
    const addWorker = (values, workerId, workerName) =>
        event.recordType !== 'cashTransaction' || WORKER_CASH_TYPES.includes(values.type)
            ? { ...values, workerId, workerName }
            : values;
    return {
        oldSnapshot: addWorker(
            event.oldValues,
            event.previousWorkerId ?? event.workerId,
            event.previousWorkerName ?? event.workerName,
        ),
        newSnapshot:
            event.newValues && addWorker(event.newValues, event.workerId, event.workerName),
    };
}

/** Says which record changed: its date or period, and what the listed fields leave unsaid. */
function describeSubject(t, formatters, { recordType, oldValues, newValues }, formatField) {
    const values = newValues ?? oldValues;
    if (recordType === 'payTerms') {
        const { effectiveFrom } = newValues;
        return joinDetails(
            effectiveFrom === MIN_DATE
                ? t('history.appliesFromStart')
                : t('history.appliesFrom', { date: effectiveFrom }),
            oldValues.effectiveFrom > effectiveFrom &&
                t('history.replacesTermsFrom', { date: oldValues.effectiveFrom }),
        );
    }
    if (values.periodFrom) {
        return formatters.formatPeriod(getSettlementPeriod(values));
    }
    const contextFields = newValues ? ['date', 'category', 'amountMinorUnits', 'siteId'] : ['date'];
    return joinDetails(
        ...contextFields
            .filter((field) => field === 'date' || values[field] === oldValues[field])
            .map((field) => formatField(field, values)),
    );
}

/**
 * Returns `{ title, subject, lines }`. Each line is `{ label, oldText, newText }`: a changed field,
 * or for a deletion, a field that had a value, with no `newText`.
 */
export function describeHistoryEvent(t, formatters, event) {
    const { recordType, action, workerName } = event;
    const { oldSnapshot, newSnapshot } = getSnapshots(event);
    const fieldFormatters = createFieldFormatters(t, formatters, event);
    const formatField = (field, snapshot) =>
        (snapshot[field] ?? null) === null
            ? null
            : fieldFormatters[field](snapshot[field], snapshot);

    function isListed(field) {
        if (!newSnapshot) {
            const hasValue = oldSnapshot[field] !== 0 && formatField(field, oldSnapshot);
            return hasValue && !IDENTIFYING_FIELDS.includes(field);
        }
        const hasValue = formatField(field, oldSnapshot) || formatField(field, newSnapshot);
        return hasValue && oldSnapshot[field] !== newSnapshot[field];
    }

    const record =
        formatField('type', newSnapshot ?? oldSnapshot) ?? t(`history.record.${recordType}`);
    return {
        title: t(`history.action.${action}`, { record }),
        subject: joinDetails(workerName, describeSubject(t, formatters, event, formatField)),
        lines: LISTED_FIELDS[recordType].filter(isListed).map((field) => ({
            label: t(`history.field.${field}`),
            oldText: formatField(field, oldSnapshot) ?? t('common.none'),
            newText: newSnapshot && (formatField(field, newSnapshot) ?? t('common.none')),
        })),
    };
}
