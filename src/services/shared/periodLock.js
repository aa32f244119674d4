// A paid settlement locks its worker's records in its period.
import { listSettlements } from '../../database/settlements.repository';
import { getWorker } from '../../database/workers.repository';
import { LedgerError } from '../../domain/errors';

/** Returns the parameters that name a paid settlement over `period`, or null if there is none. */
async function findPeriodLock(connection, workerIds, period) {
    const [settlement] = await listSettlements(connection, { workerIds, period, status: 'paid' });
    if (!settlement) {
        return null;
    }
    const worker = await getWorker(connection, settlement.workerId);
    return {
        settlementId: settlement.id,
        workerName: worker.name,
        periodFrom: settlement.periodFrom,
        periodTo: settlement.periodTo,
    };
}

export function findDateLock(connection, workerIds, date) {
    return findPeriodLock(connection, workerIds, { from: date, to: date });
}

/** Throws PERIOD_LOCKED if a paid settlement of any of `workerIds` overlaps `period`. */
export async function assertPeriodUnlocked(connection, workerIds, period) {
    const lock = await findPeriodLock(connection, workerIds, period);
    if (lock) {
        throw new LedgerError(
            'PERIOD_LOCKED',
            `settlementId=${lock.settlementId} is paid and overlaps ${period.from}..${period.to}`,
            lock,
        );
    }
}

export function assertDateUnlocked(connection, workerIds, date) {
    return assertPeriodUnlocked(connection, workerIds, { from: date, to: date });
}
