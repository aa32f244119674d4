// The operations that the crash test interrupts. With a fixed clock and sequential identifiers,
// every run of a workload passes through exactly the same ledger states.
import fs from 'node:fs';
import path from 'node:path';

import { createFakeKeyStore } from '../../dev/fakes/keyStore';
import { createFakePreferences } from '../../dev/fakes/preferences';
import { getWeekPeriod, shiftDate } from '../../src/domain/dates';
import { createServiceContext, createServices } from '../../src/services';
import { createNodeAdapters, DEFAULT_NOW } from '../support/createNodeAdapters';

export const FIRST_DATE = '2027-02-01';
export const FILLED_DAY_COUNT = 42;
const PAYMENT_DATE = '2027-04-06';
const STATUSES = ['full', 'full', 'half', 'overtime', 'absent'];

/** Has localStorage's methods. A write is atomic, as in the phone's stores. */
function createFileStorage(directory) {
    const getPath = (key) => path.join(directory, `${encodeURIComponent(key)}.storage`);
    return {
        getItem: (key) =>
            fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null,
        setItem(key, value) {
            fs.writeFileSync(`${getPath(key)}.tmp`, value);
            fs.renameSync(`${getPath(key)}.tmp`, getPath(key));
        },
        removeItem: (key) => fs.rmSync(getPath(key), { force: true }),
    };
}

/** Runs the app's launch steps on the files in `directory`. Returns `{ context, services }`. */
export async function launchLedger(directory, idPrefix = 'workload') {
    const adapters = createNodeAdapters({ directory });
    const storage = createFileStorage(directory);
    let idCount = 0;
    const context = createServiceContext({
        ...adapters,
        clock: { getNow: () => new Date(DEFAULT_NOW) },
        idGenerator: { ...adapters.idGenerator, generateId: () => `${idPrefix}-${++idCount}` },
        keyStore: createFakeKeyStore(storage),
        preferences: createFakePreferences(storage),
    });
    const services = createServices(context);
    await services.settings.loadSettings();
    await services.ledger.openLedger();
    await services.restore.finishRestore();
    return { context, services };
}

/** `variant` shifts the statuses, so that saving a day again edits its entries. */
export function saveDay(services, { siteId, workerIds }, dayIndex, variant) {
    const entries = workerIds.map((workerId, index) => {
        const status = STATUSES[(index + dayIndex + variant) % STATUSES.length];
        return { workerId, status, overtimeHours: status === 'overtime' ? 2 : 0 };
    });
    const date = shiftDate(FIRST_DATE, dayIndex);
    return services.attendance.saveDailyAttendance({ siteId, date, entries });
}

async function payWeek(services, weekIndex) {
    const period = getWeekPeriod(shiftDate(FIRST_DATE, 7 * weekIndex));
    const { rows } = await services.payroll.loadPayrollRun({ period });
    const payments = rows.map(({ worker, payableMinorUnits }) => ({
        workerId: worker.id,
        method: 'cash',
        amountMinorUnits: payableMinorUnits,
        expectedPayableMinorUnits: payableMinorUnits,
    }));
    await services.payroll.savePayrollRun({ period, paymentDate: PAYMENT_DATE, payments });
}

/** The backups are inspected beforehand, because key derivation would absorb most of the kills. */
async function restoreBackup({ context, services }, { inspection, stagedPath }) {
    fs.copyFileSync(stagedPath, context.ledgerFile.getPath(inspection.stagedLedger.fileName));
    await services.restore.restoreBackup(inspection);
    await services.restore.finishRestore();
}

/** `runStep(ledger, fixture, stepIndex)` is one acknowledged write. */
export const WORKLOADS = {
    // The first half edits saved days, and the second half adds new ones.
    attendance: {
        stepCount: 16,
        runStep: ({ services }, fixture, stepIndex) =>
            saveDay(services, fixture, FILLED_DAY_COUNT - 8 + stepIndex, 1),
    },
    payday: {
        stepCount: FILLED_DAY_COUNT / 7,
        runStep: ({ services }, fixture, stepIndex) => payWeek(services, stepIndex),
    },
    restore: {
        stepCount: 4,
        runStep: (ledger, { backups }, stepIndex) =>
            restoreBackup(ledger, backups[stepIndex % backups.length]),
    },
};
