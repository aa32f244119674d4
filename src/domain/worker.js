// Conversions between a worker's form values and stored fields, and pay terms by date.
import { getSortKey, normalizeSearchText } from './search';

/** Returns the stored fields for values that passed workerDetailsSchema. */
export function toWorkerFields(values) {
    const { name, type, phone, defaultSiteId, startDate, notes } = values;
    const openingAmount = values.openingAmountMinorUnits ?? 0;
    return {
        name,
        sortKey: getSortKey(name),
        searchText: normalizeSearchText(name),
        type,
        phone,
        defaultSiteId,
        startDate,
        notes,
        openingBalanceMinorUnits:
            values.openingDirection === 'owedByWorker' ? 0 - openingAmount : openingAmount,
    };
}

/** Returns the input of workerDetailsSchema for a stored worker. */
export function toWorkerDetails(worker) {
    const { name, type, phone, defaultSiteId, startDate, notes } = worker;
    return {
        name,
        type,
        phone,
        defaultSiteId,
        startDate,
        notes,
        openingAmountMinorUnits: Math.abs(worker.openingBalanceMinorUnits) || null,
        openingDirection: worker.openingBalanceMinorUnits < 0 ? 'owedByWorker' : 'owedToWorker',
    };
}

/** `payTermsHistory` is oldest first, and its first item covers every earlier date. */
export function findPayTermsOn(payTermsHistory, date) {
    return payTermsHistory.filter((payTerms) => payTerms.effectiveFrom <= date).at(-1);
}
