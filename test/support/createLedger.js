// A fresh encrypted ledger for one test, and short ways to fill it. Today is 6 April 2027.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getMonthPeriod, getToday, listDates } from '../../src/domain/dates';
import { createServiceContext, createServices } from '../../src/services';
import { addCleanup } from './cleanups';
import { createNodeAdapters } from './createNodeAdapters';

export const TODAY = '2027-04-06';
export const MARCH = getMonthPeriod('2027-03');
export const APRIL = getMonthPeriod('2027-04');
const START_DATE = '2027-01-01';

/** `options` is `{ now, languageTag }`. */
export function createTestAdapters(options) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kalfa-'));
    addCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
    return createNodeAdapters({ directory, ...options });
}

/** Returns `{ adapters, context, services }` with the ledger not yet open, as at a launch. */
export function createUnopenedLedger(adapters) {
    const context = createServiceContext(adapters);
    addCleanup(() => context.database.close());
    return { adapters, context, services: createServices(context) };
}

export async function createLedger(options) {
    const ledger = createUnopenedLedger(createTestAdapters(options));
    await ledger.services.ledger.openLedger();
    return ledger;
}

export function createSite(services, values) {
    return services.sites.createSite({ name: 'Çamlık', startDate: START_DATE, ...values });
}

/** By default: a daily rate of 1000, 8 standard hours and overtime at ×1.5. */
export function createWorker(services, values) {
    return services.workers.createWorker({
        name: 'Ali',
        rateMinorUnits: 100_000,
        startDate: START_DATE,
        ...values,
    });
}

/** Returns a ledger with `site`, and `worker` assigned to it. */
export async function createLedgerWithWorker(workerValues, options) {
    const ledger = await createLedger(options);
    const site = await createSite(ledger.services);
    const worker = await createWorker(ledger.services, { defaultSiteId: site.id, ...workerValues });
    return { ...ledger, site, worker };
}

/** Saves a full day at the worker's default site, unless `values` says otherwise. */
export function saveEntry(services, worker, date, values = {}, writeOptions) {
    const { siteId = worker.defaultSiteId, ...entry } = values;
    const entries = [{ workerId: worker.id, status: 'full', ...entry }];
    return services.attendance.saveDailyAttendance({ siteId, date, entries }, writeOptions);
}

/** Saves a full day on each of the first `dayCount` dates of `period`. */
export async function saveFullDays(services, worker, period, dayCount) {
    for (const date of listDates(period).slice(0, dayCount)) {
        await saveEntry(services, worker, date);
    }
}

export function addCash(services, type, amountMinorUnits, values, writeOptions) {
    return services.cash.addCashTransaction(
        { type, amountMinorUnits, date: TODAY, ...values },
        writeOptions,
    );
}

/** Records a settlement and pays what is payable today, unless `values` says otherwise. */
export async function settlePeriod({ services, adapters }, worker, period, values, writeOptions) {
    const { payableMinorUnits } = await services.settlements.loadEarnings(worker.id, period);
    const input = {
        workerId: worker.id,
        period,
        paymentDate: getToday(adapters.clock),
        amountMinorUnits: payableMinorUnits,
        expectedPayableMinorUnits: payableMinorUnits,
        ...values,
    };
    return services.settlements.recordSettlement(input, writeOptions);
}

export function acceptWarnings(...acceptedWarnings) {
    return { acceptedWarnings };
}

/** Returns every row of every table, by table name, to compare a ledger before and after. */
export function dumpTables({ database }) {
    return database.runExclusive(async (connection) => {
        const tables = await connection.execute(
            "SELECT name FROM sqlite_schema WHERE type = 'table'",
        );
        const dump = {};
        for (const { name } of tables) {
            dump[name] = await connection.execute(`SELECT * FROM ${name} ORDER BY 1, 2`);
        }
        return dump;
    });
}
