import fc from 'fast-check';

import { MIN_DATE } from '../../src/domain/constants';
import { ALL_DATES, getLaterDate, shiftDate } from '../../src/domain/dates';
import { sumBy } from '../../src/domain/numbers';
import { calculatePayable, getSettlementPeriod } from '../../src/domain/settlement';
import { runCleanups } from '../support/cleanups';
import { addCash, createLedger, dumpTables, settlePeriod, TODAY } from '../support/createLedger';
import {
    checkCashBalance,
    checkLabourTotals,
    checkPaidSettlements,
    checkSummaryRows,
    listEarnings,
    readTables,
} from '../support/invariants';
import {
    ACCEPT_ALL_WARNINGS,
    applyOperation,
    applyOperations,
    createCrew,
    createOperationArbitrary,
    operationArbitrary,
    operationsArbitrary,
    pastDateArbitrary,
    periodArbitrary,
} from '../support/randomOperations';

const PROPERTY_OPTIONS = {
    seed: Number(process.env.PROPERTY_SEED ?? 2027),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 30),
    endOnFailure: true,
};
const UP_TO_TODAY = { from: MIN_DATE, to: TODAY };
const NO_EXTRA_VALUE = fc.constant(null);

jest.setTimeout(PROPERTY_OPTIONS.numRuns * 5000);

/** Runs `check(ledger, extraValue)` on ledgers that random operations have filled. */
function assertOnRandomLedgers(extraArbitrary, check) {
    const property = fc.asyncProperty(
        operationsArbitrary,
        extraArbitrary,
        async (operations, extraValue) => {
            const ledger = await createLedger();
            const crew = await createCrew(ledger.services);
            await applyOperations(ledger, crew, operations);
            await check({ ...ledger, crew, worker: crew.workers[0] }, extraValue);
        },
    );
    return fc.assert(property.afterEach(runCleanups), PROPERTY_OPTIONS);
}

async function getPayable({ services, worker }, period) {
    return (await services.settlements.loadEarnings(worker.id, period)).payableMinorUnits;
}

async function getBalances({ services }) {
    const workers = await services.workers.listWorkerBalances();
    const { cash } = await services.dashboard.loadDashboard();
    return [cash.balanceMinorUnits, ...workers.map((worker) => worker.balanceMinorUnits)];
}

it('sums the period nets of any partition to the all-time net', () =>
    assertOnRandomLedgers(
        fc.uniqueArray(pastDateArbitrary, { maxLength: 4 }),
        async ({ services, worker }, dates) => {
            const starts = [MIN_DATE, ...[...dates].sort()];
            const getNet = async (period) =>
                (await services.settlements.loadEarnings(worker.id, period)).netMinorUnits;

            const nets = await Promise.all(
                starts.map((from, index) =>
                    getNet({
                        from,
                        to: starts[index + 1] ? shiftDate(starts[index + 1], -1) : TODAY,
                    }),
                ),
            );

            expect(sumBy(nets, (net) => net)).toBe(await getNet(UP_TO_TODAY));
        },
    ));

it('lowers the payable and the unpaid amount by exactly what is paid', () =>
    assertOnRandomLedgers(
        fc.tuple(periodArbitrary, fc.integer({ min: 1, max: 100 })),
        async (ledger, [period, percent]) => {
            const payable = await getPayable(ledger, period);
            const unpaid = await getPayable(ledger, UP_TO_TODAY);
            const amount = Math.floor((payable * percent) / 100);
            fc.pre(amount > 0);

            await addCash(
                ledger.services,
                'payment',
                amount,
                { workerId: ledger.worker.id },
                ACCEPT_ALL_WARNINGS,
            );

            expect([
                await getPayable(ledger, period),
                await getPayable(ledger, UP_TO_TODAY),
            ]).toEqual([payable - amount, unpaid - amount]);
        },
    ));

it('leaves nothing payable in any settlement after a full payment', () =>
    assertOnRandomLedgers(periodArbitrary, async (ledger, period) => {
        const { services, worker } = ledger;
        const { overlappingSettlements } = await services.settlements.loadEarnings(
            worker.id,
            period,
        );

        await settlePeriod(
            ledger,
            worker,
            overlappingSettlements.map(getSettlementPeriod)[0] ?? period,
        );

        for (const settlement of await services.settlements.listSettlements(worker.id)) {
            expect(await getPayable(ledger, getSettlementPeriod(settlement))).toBe(0);
        }
    }));

it("keeps a paid settlement's gross equal to its period's earnings", () =>
    assertOnRandomLedgers(NO_EXTRA_VALUE, async ({ context }) => {
        expect(checkPaidSettlements(await readTables(context))).toEqual([]);
    }));

it('changes no balance by recording without a payment, reopening or deleting a settlement', () =>
    assertOnRandomLedgers(
        fc.array(
            createOperationArbitrary(['recordSettlement', 'reopenSettlement', 'deleteSettlement']),
            { minLength: 6 },
        ),
        async (ledger, operations) => {
            const expectedBalances = await getBalances(ledger);

            await applyOperations(
                ledger,
                ledger.crew,
                operations.map(({ name, args }) => ({ name, args: { ...args, paidShare: 0 } })),
            );

            expect(await getBalances(ledger)).toEqual(expectedBalances);
        },
    ));

it('keeps labour over all sites equal to earnings over all workers', () =>
    assertOnRandomLedgers(NO_EXTRA_VALUE, async ({ context, services }) => {
        expect(await checkLabourTotals(await readTables(context), services)).toEqual([]);
    }));

it('keeps cash plus bank equal to the balance', () =>
    assertOnRandomLedgers(NO_EXTRA_VALUE, async ({ context, services }) => {
        expect(await checkCashBalance(await readTables(context), services, TODAY)).toEqual([]);
    }));

it('changes no stored amount by a change of pay terms or settings', () =>
    assertOnRandomLedgers(
        createOperationArbitrary(['updatePayTerms']),
        async (ledger, operation) => {
            const expectedTables = await readTables(ledger.context);

            await applyOperation(ledger, ledger.crew, operation);
            await ledger.services.settings.updateSettings({
                currency: 'EUR',
                defaultOvertimeMultiplier: 2,
            });

            expect(await readTables(ledger.context)).toEqual(expectedTables);
        },
    ));

it('changes nothing by a rejected operation', () =>
    assertOnRandomLedgers(
        fc.array(operationArbitrary, { minLength: 15 }),
        async (ledger, operations) => {
            for (const operation of operations) {
                const tablesBefore = await dumpTables(ledger.context);
                if (await applyOperation(ledger, ledger.crew, operation)) {
                    expect(await dumpTables(ledger.context)).toEqual(tablesBefore);
                }
            }
        },
    ));

it('keeps every summary row equal to the sum of its records', () =>
    assertOnRandomLedgers(NO_EXTRA_VALUE, async ({ context }) => {
        expect(checkSummaryRows(await readTables(context))).toEqual([]);
    }));

it('derives from the summaries the payable amount that the raw records give', () =>
    assertOnRandomLedgers(periodArbitrary, async (ledger, period) => {
        const tables = await readTables(ledger.context);
        const filterByWorker = (rows) => rows.filter((row) => row.workerId === ledger.worker.id);
        const listCash = (type) =>
            filterByWorker(tables.cash_transactions).filter((row) => row.type === type);

        const expectedPayable = calculatePayable({
            openingBalance: tables.workers.find(({ id }) => id === ledger.worker.id)
                .openingBalanceMinorUnits,
            earnings: filterByWorker(listEarnings(tables)),
            advances: listCash('advance'),
            payments: listCash('payment'),
            cutoffDate: filterByWorker(tables.settlements).reduce(
                (date, { periodTo }) => getLaterDate(date, periodTo),
                period.to,
            ),
            today: TODAY,
        });

        expect(await getPayable(ledger, period)).toBe(expectedPayable);
    }));

it("adds a statement's lines up to its payable amount", () =>
    assertOnRandomLedgers(periodArbitrary, async ({ services, worker }, period) => {
        const statement = await services.settlements.loadEarnings(worker.id, period);

        const total =
            statement.previousBalanceMinorUnits +
            statement.netMinorUnits +
            statement.laterSettledMinorUnits -
            statement.laterPaymentsMinorUnits -
            statement.laterScheduledMinorUnits -
            statement.laterAdvancesMinorUnits +
            statement.laterEarningsMinorUnits;

        expect([total, Math.max(0, total)]).toEqual([
            statement.signedPayableMinorUnits,
            statement.payableMinorUnits,
        ]);
    }));

it('gives each cash book row the sum of the rows up to it as its running balance', () =>
    assertOnRandomLedgers(NO_EXTRA_VALUE, async ({ services }) => {
        const rows = await services.cash.listCashTransactions(
            { period: ALL_DATES },
            { isOldestFirst: true, limit: 1000 },
        );

        const expectedBalances = rows.map((_, index) =>
            sumBy(rows.slice(0, index + 1), (row) => row.signedAmountMinorUnits),
        );

        expect(rows.map((row) => row.runningBalanceMinorUnits)).toEqual(expectedBalances);
    }));
