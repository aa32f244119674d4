// The steps of creating and editing a worker, each inside the caller's SQL transaction.
import {
    endAssignments,
    insertAssignments,
    listAssignments,
    moveFirstAssignments,
} from '../../database/assignments.repository';
import { getEntryDateRange } from '../../database/entries.repository';
import { insertPayTerms } from '../../database/payTerms.repository';
import { listSettlements } from '../../database/settlements.repository';
import { insertWorkers, listWorkers } from '../../database/workers.repository';
import { pickPayTerms } from '../../domain/attendance';
import { MIN_DATE } from '../../domain/constants';
import { ALL_DATES, getLaterDate, getToday } from '../../domain/dates';
import { assertWarningAccepted, LedgerError } from '../../domain/errors';
import { normalizeSearchText } from '../../domain/search';
import { toWorkerFields } from '../../domain/worker';
import { recordChanges } from './historyEvents';

export function createDefaultAssignment(idGenerator, worker, fromDate) {
    return {
        id: idGenerator.generateId(),
        workerId: worker.id,
        siteId: worker.defaultSiteId,
        fromDate: getLaterDate(fromDate, worker.startDate),
    };
}

export async function insertNewWorkers(connection, idGenerator, valuesList) {
    const workers = valuesList.map((values) => ({
        ...toWorkerFields(values),
        id: idGenerator.generateId(),
        isActive: true,
    }));
    await insertWorkers(connection, workers);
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

export async function assertDuplicateNameAccepted(connection, name, writeOptions) {
    const isDuplicate = (worker) => normalizeSearchText(worker.name) === normalizeSearchText(name);
    if ((await listWorkers(connection)).some(isDuplicate)) {
        assertWarningAccepted(writeOptions, 'WORKER_NAME_TAKEN', `a worker is named "${name}"`, {
            workerName: name,
        });
    }
}

export async function applyStartDate(connection, worker) {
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
export async function applyDefaultSite(connection, { clock, idGenerator }, oldWorker, worker) {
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

export async function recordOpeningBalanceChange(
    connection,
    clock,
    oldWorker,
    worker,
    writeOptions,
) {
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
