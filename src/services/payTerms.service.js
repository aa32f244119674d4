// Changes of pay terms, and the explicit recalculation of a period.
import { getEntryDateRange, listEntries, upsertEntries } from '../database/entries.repository';
import { insertPayTerms, listPayTerms, replacePayTermsFrom } from '../database/payTerms.repository';
import { getWorker } from '../database/workers.repository';
import { assertEntryValid, pickPayTerms, priceEntry } from '../domain/attendance';
import { MIN_DATE } from '../domain/constants';
import { getEarlierDate, getToday } from '../domain/dates';
import { assertWarningAccepted } from '../domain/errors';
import { sumBy } from '../domain/numbers';
import { periodSchema, validateInput } from '../domain/schemas/fields';
import { payTermsChangeSchema } from '../domain/schemas/worker';
import { findPayTermsOn } from '../domain/worker';
import { hasChanges } from '../utils/collections';
import { recordChanges } from './shared/historyEvents';
import { assertPeriodUnlocked } from './shared/periodLock';

function assertLaterTermsReplaceable(payTermsHistory, payTerms, writeOptions) {
    const laterTerms = payTermsHistory.find(
        (terms) =>
            terms.effectiveFrom > payTerms.effectiveFrom &&
            hasChanges(terms, pickPayTerms(payTerms)),
    );
    if (laterTerms) {
        const { workerId, effectiveFrom, rateMinorUnits } = laterTerms;
        assertWarningAccepted(
            writeOptions,
            'LATER_PAY_TERMS_REPLACED',
            `workerId=${workerId} has pay terms from ${effectiveFrom}`,
            { date: effectiveFrom, rateMinorUnits },
        );
    }
}

/** Makes today's terms start at `date`. Terms that start after today stay. */
async function backdateCurrentTerms(connection, clock, { payTermsHistory, date }, writeOptions) {
    const today = getToday(clock);
    const pastTerms = payTermsHistory.filter((terms) => terms.effectiveFrom <= today);
    const currentTerms = pastTerms.at(-1);
    const payTerms = {
        ...currentTerms,
        effectiveFrom: getEarlierDate(date, currentTerms.effectiveFrom),
    };
    assertLaterTermsReplaceable(pastTerms, payTerms, writeOptions);
    await storePayTerms(connection, clock, pastTerms, payTerms);
    await insertPayTerms(connection, payTermsHistory.slice(pastTerms.length));
}

async function storePayTerms(connection, clock, payTermsHistory, payTerms) {
    await replacePayTermsFrom(connection, payTerms);
    const replacedTerms = [
        findPayTermsOn(payTermsHistory, payTerms.effectiveFrom),
        ...payTermsHistory.filter(({ effectiveFrom }) => effectiveFrom > payTerms.effectiveFrom),
    ];
    const changes = replacedTerms
        .filter((oldRecord) => hasChanges(oldRecord, pickPayTerms(payTerms)))
        .map((oldRecord) => ({ recordType: 'payTerms', oldRecord, newRecord: payTerms }));
    await recordChanges(connection, clock, changes);
}

/**
 * Applies new terms from `effectiveFrom` onwards (today by default) and reprices nothing. Returns
 * `{ coveredPeriod }`: the dates of the existing entries that the terms cover, or null.
 */
export function updatePayTerms({ database, clock }, workerId, changes, writeOptions) {
    return database.runInTransaction(async (connection) => {
        const today = getToday(clock);
        const payTermsHistory = await listPayTerms(connection, workerId);
        const values = validateInput(payTermsChangeSchema, {
            ...findPayTermsOn(payTermsHistory, today),
            effectiveFrom: today,
            ...changes,
        });
        assertLaterTermsReplaceable(payTermsHistory, values, writeOptions);
        const hasEntries = (await getEntryDateRange(connection, workerId, MIN_DATE)) !== null;
        // A date that the user chose is a raise, which must not price the days before it.
        const replacesAllTerms = !hasEntries && values.effectiveFrom === today;
        const effectiveFrom = replacesAllTerms ? MIN_DATE : values.effectiveFrom;
        await storePayTerms(connection, clock, payTermsHistory, {
            ...values,
            workerId,
            effectiveFrom,
        });
        return { coveredPeriod: await getEntryDateRange(connection, workerId, effectiveFrom) };
    });
}

async function planRecalculation(connection, today, { workerId, period, appliesCurrentTerms }) {
    const payTermsHistory = await listPayTerms(connection, workerId);
    const currentTerms = findPayTermsOn(payTermsHistory, today);
    const entries = await listEntries(connection, [workerId], period);
    const repricedEntries = entries.map((entry) => {
        const payTerms = appliesCurrentTerms
            ? currentTerms
            : findPayTermsOn(payTermsHistory, entry.date);
        return { ...entry, ...priceEntry(entry, payTerms) };
    });
    const changedEntries = repricedEntries.filter((entry, index) =>
        hasChanges(entries[index], entry),
    );
    const summary = {
        currentTerms,
        canApplyCurrentTerms: currentTerms.effectiveFrom > period.from,
        entryCount: entries.length,
        changedEntryCount: changedEntries.length,
        oldWagesMinorUnits: sumBy(entries, (entry) => entry.amountMinorUnits),
        newWagesMinorUnits: sumBy(repricedEntries, (entry) => entry.amountMinorUnits),
    };
    return { payTermsHistory, changedEntries, summary };
}

/** `request` is `{ workerId, period, appliesCurrentTerms }`. Returns the old and new totals. */
export function previewRecalculation({ database, clock }, request) {
    return database.runExclusive(
        async (connection) =>
            (await planRecalculation(connection, getToday(clock), request)).summary,
    );
}

/**
 * Reprices each entry at the terms in effect on its date. `appliesCurrentTerms` first makes
 * today's terms apply from the period's start.
 */
export async function recalculatePeriod({ database, clock }, request, writeOptions) {
    const { workerId, appliesCurrentTerms } = request;
    const period = validateInput(periodSchema, request.period);
    return database.runInTransaction(async (connection) => {
        const today = getToday(clock);
        await assertPeriodUnlocked(connection, [workerId], period);
        const plan = await planRecalculation(connection, today, request);
        const { oldWagesMinorUnits, newWagesMinorUnits } = plan.summary;
        const worker = await getWorker(connection, workerId);
        plan.changedEntries.forEach((entry) => assertEntryValid(entry, [], worker.name));

        if (appliesCurrentTerms) {
            const { payTermsHistory } = plan;
            await backdateCurrentTerms(
                connection,
                clock,
                { payTermsHistory, date: period.from },
                writeOptions,
            );
        }
        await upsertEntries(connection, plan.changedEntries);
        const record = { workerId, periodFrom: period.from, periodTo: period.to };
        await recordChanges(connection, clock, [
            {
                recordType: 'period',
                action: 'recalculated',
                oldRecord: { ...record, wagesMinorUnits: oldWagesMinorUnits },
                newRecord: { ...record, wagesMinorUnits: newWagesMinorUnits },
            },
        ]);
        return plan.summary;
    });
}
