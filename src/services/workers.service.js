// Workers: their list, details and life cycle.
import {
    endAssignments,
    insertAssignments,
    listAssignments,
    moveFirstAssignments,
} from '../database/assignments.repository';
import { getEntryDateRange } from '../database/entries.repository';
import { insertPayTerms } from '../database/payTerms.repository';
import { listSettlements } from '../database/settlements.repository';
import * as workersRepository from '../database/workers.repository';
import { pickPayTerms } from '../domain/attendance';
import { MAX_IMPORTED_WORKER_COUNT, MIN_DATE } from '../domain/constants';
import { ALL_DATES, getLaterDate, getToday } from '../domain/dates';
import { assertWarningAccepted, LedgerError } from '../domain/errors';
import { validateInput } from '../domain/schemas/fields';
import { newWorkerSchema, workerDetailsSchema } from '../domain/schemas/worker';
import { normalizeSearchText } from '../domain/search';
import { toWorkerDetails, toWorkerFields } from '../domain/worker';
import { indexBy } from '../utils/collections';
import { recordChanges } from './shared/historyEvents';
import { listWorkerBalances as listBalances } from './shared/workerAccounts';

function createDefaultAssignment(idGenerator, worker, fromDate) {
    return {
        id: idGenerator.generateId(),
        workerId: worker.id,
        siteId: worker.defaultSiteId,
        fromDate: getLaterDate(fromDate, worker.startDate),
    };
}

async function insertNewWorkers(connection, idGenerator, valuesList) {
    const workers = valuesList.map((values) => ({
        ...toWorkerFields(values),
        id: idGenerator.generateId(),
        isActive: true,
    }));
    await workersRepository.insertWorkers(connection, workers);
    await insertPayTerms(
        connection,
        workers.map((worker, index) => ({
            workerId: worker.id,
            effectiveFrom: MIN_DATE,
            ...pickPayTerms(valuesList[index]),
        })),
    );
    await insertAssignments(
        connection,
        workers
            .filter((worker) => worker.defaultSiteId)
            .map((worker) => createDefaultAssignment(idGenerator, worker, worker.startDate)),
    );
    return workers;
}

async function assertDuplicateNameAccepted(connection, name, writeOptions) {
    const isDuplicate = (worker) => normalizeSearchText(worker.name) === normalizeSearchText(name);
    if ((await workersRepository.listWorkers(connection)).some(isDuplicate)) {
        assertWarningAccepted(writeOptions, 'WORKER_NAME_TAKEN', `a worker is named "${name}"`, {
            workerName: name,
        });
    }
}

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

async function applyStartDate(connection, worker) {
    const entryRange = await getEntryDateRange(connection, worker.id, MIN_DATE);
    if (entryRange && entryRange.from < worker.startDate) {
        throw new LedgerError(
            'START_AFTER_FIRST_ENTRY',
            `startDate ${worker.startDate} is after the entry on ${entryRange.from}`,
            { field: 'startDate', date: entryRange.from },
        );
    }
    await moveFirstAssignments(connection, [worker.id], worker.startDate);
}

/** Moves the worker from the old default site to the new one today. Other sites stay. */
async function applyDefaultSite(connection, { clock, idGenerator }, oldWorker, worker) {
    const workerId = worker.id;
    const assignments = await listAssignments(connection, { period: ALL_DATES, workerId });
    const date = assignments.length === 0 ? worker.startDate : getToday(clock);
    if (oldWorker.defaultSiteId) {
        await endAssignments(connection, { workerId, siteId: oldWorker.defaultSiteId, date });
    }
    const isAssigned = assignments.some(
        ({ siteId, toDate }) => siteId === worker.defaultSiteId && toDate === null,
    );
    if (worker.defaultSiteId && !isAssigned) {
        await endAssignments(connection, { workerId, siteId: worker.defaultSiteId, date });
        await insertAssignments(connection, [createDefaultAssignment(idGenerator, worker, date)]);
    }
}

async function recordOpeningBalanceChange(connection, clock, oldWorker, worker, writeOptions) {
    const workerId = worker.id;
    const settlements = await listSettlements(connection, {
        workerIds: [workerId],
        period: ALL_DATES,
    });
    if (settlements.length > 0) {
        assertWarningAccepted(
            writeOptions,
            'OPENING_BALANCE_AFTER_SETTLEMENT',
            `workerId=${workerId} has settlements`,
            { workerName: worker.name },
        );
    }
    await recordChanges(connection, clock, [
        {
            recordType: 'openingBalance',
            oldRecord: { ...oldWorker, workerId },
            newRecord: { ...worker, workerId },
        },
    ]);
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

export function hasWorkerRecords({ database }, workerId) {
    return database.runExclusive((connection) =>
        workersRepository.hasWorkerRecords(connection, workerId),
    );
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
