// Workers: their list, details and life cycle.
import { endAssignments, insertAssignments } from '../database/assignments.repository';
import * as workersRepository from '../database/workers.repository';
import { MAX_IMPORTED_WORKER_COUNT } from '../domain/constants';
import { parseCrewList } from '../domain/crewList';
import { planCrewImport } from '../domain/crewListPlan';
import { getToday } from '../domain/dates';
import { LedgerError } from '../domain/errors';
import { validateInput } from '../domain/schemas/fields';
import { crewImportSchema, newWorkerSchema, workerDetailsSchema } from '../domain/schemas/worker';
import { toWorkerDetails, toWorkerFields } from '../domain/worker';
import { indexBy } from '../utils/collections';
import { listWorkerBalances as listBalances } from './shared/workerAccounts';
import {
    applyDefaultSite,
    applyStartDate,
    assertDuplicateNameAccepted,
    createDefaultAssignment,
    insertNewWorkers,
    recordOpeningBalanceChange,
} from './shared/workerWrites';

/** `filter` is `{ searchText, siteId, isActive }`, each optional. */
export function searchWorkers({ database, clock }, filter = {}) {
    return database.runExclusive((connection) =>
        workersRepository.searchWorkers(connection, filter, getToday(clock)),
    );
}

/** Like searchWorkers, with each worker's `balanceMinorUnits` up to today. */
export function listWorkerBalances({ database, clock }, filter = {}) {
    return database.runExclusive(async (connection) => {
        const today = getToday(clock);
        const workers = await workersRepository.searchWorkers(connection, filter, today);
        const workerIds = workers.map((worker) => worker.id);
        const balances = indexBy(
            await listBalances(connection, { today, workerIds }),
            (balance) => balance.worker.id,
        );
        return workers.map((worker) => ({
            ...worker,
            balanceMinorUnits: balances.get(worker.id).balanceMinorUnits,
        }));
    });
}

export function getWorker({ database }, workerId) {
    return database.runExclusive((connection) => workersRepository.getWorker(connection, workerId));
}

export async function createWorker({ database, idGenerator }, input, writeOptions) {
    const values = validateInput(newWorkerSchema, input);
    return database.runInTransaction(async (connection) => {
        await assertDuplicateNameAccepted(connection, values.name, writeOptions);
        const [worker] = await insertNewWorkers(connection, idGenerator, [values]);
        return worker;
    });
}

/** Returns the rows of planCrewImport for a pasted crew list, and writes nothing. */
export async function previewCrewImport({ database, settingsStore }, input) {
    const { text, ...sharedValues } = validateInput(crewImportSchema, input);
    const { locale, currency, defaultOvertimeMultiplier } = settingsStore.getState().settings;
    const lines = parseCrewList(text, { locale, currency });
    const existingWorkers = await database.runExclusive(workersRepository.listWorkers);
    return planCrewImport(lines, existingWorkers, {
        ...sharedValues,
        overtimeMultiplier: defaultOvertimeMultiplier,
    });
}

/** Creates all of the workers or none. The caller has shown duplicate names already. */
export async function createWorkers({ database, idGenerator }, inputs) {
    if (inputs.length > MAX_IMPORTED_WORKER_COUNT) {
        throw new LedgerError(
            'TOO_MANY_WORKERS',
            `inputs.length ${inputs.length} exceeds ${MAX_IMPORTED_WORKER_COUNT}`,
        );
    }
    const valuesList = inputs.map((input) => validateInput(newWorkerSchema, input));
    return database.runInTransaction((connection) =>
        insertNewWorkers(connection, idGenerator, valuesList),
    );
}

/** Changes anything but the pay terms. Fields missing from `changes` keep their values. */
export function updateWorker(context, workerId, changes, writeOptions) {
    return context.database.runInTransaction(async (connection) => {
        const oldWorker = await workersRepository.getWorker(connection, workerId);
        const fields = toWorkerFields(
            validateInput(workerDetailsSchema, { ...toWorkerDetails(oldWorker), ...changes }),
        );
        const worker = { ...oldWorker, ...fields };
        if (worker.searchText !== oldWorker.searchText) {
            await assertDuplicateNameAccepted(connection, worker.name, writeOptions);
        }
        if (worker.startDate !== oldWorker.startDate) {
            await applyStartDate(connection, worker);
        }
        if (worker.isActive && worker.defaultSiteId !== oldWorker.defaultSiteId) {
            await applyDefaultSite(connection, context, oldWorker, worker);
        }
        if (worker.openingBalanceMinorUnits !== oldWorker.openingBalanceMinorUnits) {
            await recordOpeningBalanceChange(
                connection,
                context.clock,
                oldWorker,
                worker,
                writeOptions,
            );
        }
        await workersRepository.updateWorkerRow(connection, workerId, fields);
    });
}

/** Takes the worker off every roster from today. The records and the balance stay. */
export function deactivateWorker({ database, clock }, workerId) {
    return database.runInTransaction(async (connection) => {
        await endAssignments(connection, { workerId, date: getToday(clock) });
        await workersRepository.updateWorkerRow(connection, workerId, { isActive: false });
    });
}

/** Puts the worker back on the default site's roster from today. */
export function activateWorker({ database, clock, idGenerator }, workerId) {
    return database.runInTransaction(async (connection) => {
        const worker = await workersRepository.getWorker(connection, workerId);
        if (!worker.isActive && worker.defaultSiteId) {
            const assignment = createDefaultAssignment(idGenerator, worker, getToday(clock));
            await insertAssignments(connection, [assignment]);
        }
        await workersRepository.updateWorkerRow(connection, workerId, { isActive: true });
    });
}

/** Throws WORKER_HAS_RECORDS if the worker has any; deactivate such a worker instead. */
export function deleteWorker({ database }, workerId) {
    return database.runInTransaction(async (connection) => {
        if (await workersRepository.hasWorkerRecords(connection, workerId)) {
            throw new LedgerError('WORKER_HAS_RECORDS', `workerId=${workerId} has records`);
        }
        await workersRepository.deleteWorkerRow(connection, workerId);
    });
}
