// The steps that recording a settlement, a payroll run and a linked payment have in common.
import { insertCashTransactions } from '../../database/cashTransactions.repository';
import {
    insertSettlements,
    listOpenSettlements,
    updateSettlements,
} from '../../database/settlements.repository';
import { listTotalsForPeriods } from '../../database/summaries.repository';
import { getToday } from '../../domain/dates';
import { assertWarningAccepted, LedgerError } from '../../domain/errors';
import { sumBy } from '../../domain/numbers';
import { getSettlementFigures, getSettlementPeriod } from '../../domain/settlement';
import { indexBy } from '../../utils/collections';
import { listWorkerStatements } from './workerAccounts';

/** Each payment is `{ statement, amountMinorUnits }`. Warns about those above the payable amount. */
export function assertOverpaymentsAccepted(payments, writeOptions) {
    const getExcess = (payment) => payment.amountMinorUnits - payment.statement.payableMinorUnits;
    const overpayments = payments.filter((payment) => getExcess(payment) > 0);
    if (overpayments.length > 0) {
        const excessMinorUnits = sumBy(overpayments, getExcess);
        assertWarningAccepted(writeOptions, 'OVERPAYMENT', `excessMinorUnits=${excessMinorUnits}`, {
            workerNames: overpayments.map(({ statement }) => statement.worker.name),
            excessMinorUnits,
        });
    }
}

function assertPayableUnchanged({ statement, workerId, expectedPayableMinorUnits }) {
    if (statement.payableMinorUnits !== expectedPayableMinorUnits) {
        throw new LedgerError(
            'PAYABLE_CHANGED',
            `payable ${statement.payableMinorUnits} differs from expectedPayableMinorUnits ` +
                `${expectedPayableMinorUnits} for workerId=${workerId}`,
            { workerName: statement.worker.name },
        );
    }
}

/**
 * Refreshes the figures of `settlements` and of their workers' open ones, and marks them paid
 * where nothing remains to pay for `period`. Returns them as stored.
 */
export async function refreshSettlements(connection, clock, settlements, period) {
    const workerIds = [...new Set(settlements.map((settlement) => settlement.workerId))];
    const openSettlements = await listOpenSettlements(connection, workerIds);
    const targets = [...indexBy([...settlements, ...openSettlements], ({ id }) => id).values()];
    const totals = await listTotalsForPeriods(
        connection,
        targets.map((target) => ({ workerId: target.workerId, ...getSettlementPeriod(target) })),
    );
    const statements = indexBy(
        await listWorkerStatements(connection, { period, today: getToday(clock), workerIds }),
        (statement) => statement.worker.id,
    );
    const refreshedSettlements = targets.map((target, index) => {
        const { isPaidInFull } = statements.get(target.workerId);
        return {
            ...target,
            ...getSettlementFigures(totals[index]),
            status: isPaidInFull ? 'paid' : target.status,
        };
    });
    await updateSettlements(connection, refreshedSettlements);
    return refreshedSettlements;
}

function createSettlement({ clock, idGenerator }, workerId, period) {
    return {
        id: idGenerator.generateId(),
        workerId,
        periodFrom: period.from,
        periodTo: period.to,
        grossMinorUnits: 0,
        advancesMinorUnits: 0,
        paymentsMinorUnits: 0,
        netMinorUnits: 0,
        status: 'open',
        createdAt: clock.getNow().getTime(),
    };
}

function createLinkedPayment({ idGenerator }, payment, settlement, paymentDate) {
    return {
        id: idGenerator.generateId(),
        type: 'payment',
        amountMinorUnits: payment.amountMinorUnits,
        date: paymentDate,
        effectiveDate: settlement.periodTo,
        method: payment.method,
        workerId: payment.workerId,
        settlementId: settlement.id,
    };
}

/**
 * Settles and pays workers. A payment also holds `newPeriods`, each of which gets a settlement,
 * and `existingSettlement`, which takes the payment if `newPeriods` is empty.
 */
export async function settleWorkers(connection, context, run, writeOptions) {
    const { period, paymentDate } = run;
    const statements = indexBy(
        await listWorkerStatements(connection, {
            period,
            today: getToday(context.clock),
            workerIds: run.payments.map((payment) => payment.workerId),
        }),
        (statement) => statement.worker.id,
    );
    const payments = run.payments.map((payment) => {
        const newSettlements = payment.newPeriods.map((newPeriod) =>
            createSettlement(context, payment.workerId, newPeriod),
        );
        return {
            ...payment,
            newSettlements,
            settlement: newSettlements.at(-1) ?? payment.existingSettlement,
            statement: statements.get(payment.workerId),
        };
    });
    payments.forEach(assertPayableUnchanged);
    assertOverpaymentsAccepted(payments, writeOptions);

    await insertSettlements(
        connection,
        payments.flatMap((payment) => payment.newSettlements),
    );
    await insertCashTransactions(
        connection,
        payments
            .filter((payment) => payment.amountMinorUnits > 0)
            .map((payment) =>
                createLinkedPayment(context, payment, payment.settlement, paymentDate),
            ),
    );
    const settlements = payments.map((payment) => payment.settlement);
    return refreshSettlements(connection, context.clock, settlements, period);
}
