// Random sequences of service calls over a small crew, for property tests. Today is 6 April 2027.
import fc from 'fast-check';

import {
    ADJUSTMENT_TYPES,
    ATTENDANCE_STATUSES,
    CASH_TRANSACTION_TYPES,
    OPENING_CASH_CATEGORY,
    PAYMENT_METHODS,
} from '../../src/domain/constants';
import { getMonthPeriod, shiftDate } from '../../src/domain/dates';
import { LedgerError } from '../../src/domain/errors';
import enWarnings from '../../src/i18n/en/warnings';

const FIRST_DATE = '2027-02-20';
const TODAY_OFFSET = 45;
export const ACCEPT_ALL_WARNINGS = { acceptedWarnings: Object.keys(enWarnings) };

const createDateArbitrary = (maxOffset) =>
    fc.integer({ min: 0, max: maxOffset }).map((offset) => shiftDate(FIRST_DATE, offset));
export const pastDateArbitrary = createDateArbitrary(TODAY_OFFSET);
const dateArbitrary = createDateArbitrary(TODAY_OFFSET + 10);
export const periodArbitrary = fc.oneof(
    fc.constantFrom(getMonthPeriod('2027-02'), getMonthPeriod('2027-03')),
    fc
        .tuple(pastDateArbitrary, pastDateArbitrary)
        .map((dates) => ({ from: [...dates].sort()[0], to: [...dates].sort()[1] })),
);

/** Every operation gets all of these, and uses those that it needs. */
const argumentsArbitrary = fc.record({
    workerIndex: fc.nat(1),
    siteIndex: fc.nat(2),
    recordIndex: fc.nat(1000),
    date: dateArbitrary,
    period: periodArbitrary,
    amountMinorUnits: fc.integer({ min: 1, max: 250_000 }),
    status: fc.constantFrom('full', 'full', ...ATTENDANCE_STATUSES),
    overtimeHours: fc.constantFrom(1, 2.5, 0.33, 15),
    cashType: fc.constantFrom('advance', ...CASH_TRANSACTION_TYPES),
    adjustmentType: fc.constantFrom(...ADJUSTMENT_TYPES),
    method: fc.constantFrom(...PAYMENT_METHODS),
    paidShare: fc.constantFrom(1, 1, 1, 0.5, 0, 1.2),
    flag: fc.boolean(),
});

/** Creates two sites, a project and two workers. Returns `{ sites, project, workers }`. */
export async function createCrew(services) {
    const startDate = '2027-02-01';
    const sites = [
        await services.sites.createSite({ name: 'Çamlık', startDate }),
        await services.sites.createSite({ name: 'Gebze', startDate }),
    ];
    const project = await services.projects.createProject(sites[0].id, { name: 'Block A' });
    const workers = await services.workers.createWorkers([
        {
            name: 'Ali',
            rateMinorUnits: 102_409,
            defaultSiteId: sites[0].id,
            startDate,
            openingAmountMinorUnits: 50_000,
        },
        {
            name: 'Şükrü',
            payBasis: 'hourly',
            rateMinorUnits: 15_033,
            defaultSiteId: sites[1].id,
            startDate,
        },
    ]);
    return { sites, project, workers };
}

function createPayment({ workerId, payableMinorUnits, paidShare, method }) {
    return {
        workerId,
        method,
        amountMinorUnits: Math.round(payableMinorUnits * paidShare),
        expectedPayableMinorUnits: payableMinorUnits,
    };
}

const OPERATIONS = {
    saveAttendance: (services, { crew, siteId, projectId, date, status, overtimeHours, flag }) =>
        services.attendance.saveDailyAttendance(
            {
                siteId: siteId ?? crew.sites[0].id,
                date,
                entries: crew.workers.map(({ id }) => ({
                    workerId: id,
                    projectId,
                    status,
                    overtimeHours: status === 'overtime' ? overtimeHours : 0,
                    halvesOtherEntries: flag,
                })),
            },
            ACCEPT_ALL_WARNINGS,
        ),
    deleteEntry: async (services, { pickId }) =>
        services.attendance.deleteEntry(await pickId('attendance_entries')),
    addAdjustment: (services, args) =>
        services.adjustments.addAdjustment({
            ...args,
            type: args.adjustmentType,
            reason: 'Reason',
        }),
    updateAdjustment: async (services, { pickId, workerId, date, amountMinorUnits }) =>
        services.adjustments.updateAdjustment(await pickId('adjustments'), {
            workerId,
            date,
            amountMinorUnits,
        }),
    deleteAdjustment: async (services, { pickId }) =>
        services.adjustments.deleteAdjustment(await pickId('adjustments')),
    addCashTransaction: (services, args) =>
        services.cash.addCashTransaction(
            { ...args, type: args.cashType, category: args.flag ? OPENING_CASH_CATEGORY : null },
            ACCEPT_ALL_WARNINGS,
        ),
    addLinkedPayment: async (services, args) =>
        services.cash.addCashTransaction(
            { ...args, type: 'payment', settlementId: await args.pickId('settlements') },
            ACCEPT_ALL_WARNINGS,
        ),
    updateCashTransaction: async (
        services,
        { pickId, cashType, flag, workerId, date, method, amountMinorUnits },
    ) =>
        services.cash.updateCashTransaction(
            await pickId('cash_transactions'),
            { date, method, amountMinorUnits, ...(flag && { type: cashType, workerId }) },
            ACCEPT_ALL_WARNINGS,
        ),
    deleteCashTransaction: async (services, { pickId }) =>
        services.cash.deleteCashTransaction(await pickId('cash_transactions')),
    updatePayTerms: (services, { workerId, date, amountMinorUnits }) =>
        services.payTerms.updatePayTerms(
            workerId,
            { rateMinorUnits: amountMinorUnits, effectiveFrom: date },
            ACCEPT_ALL_WARNINGS,
        ),
    updateOpeningBalance: (services, { workerId, amountMinorUnits, flag }) =>
        services.workers.updateWorker(
            workerId,
            {
                openingAmountMinorUnits: amountMinorUnits,
                openingDirection: flag ? 'owedByWorker' : 'owedToWorker',
            },
            ACCEPT_ALL_WARNINGS,
        ),
    recalculatePeriod: (services, { workerId, period, flag }) =>
        services.payTerms.recalculatePeriod(
            { workerId, period, appliesCurrentTerms: flag },
            ACCEPT_ALL_WARNINGS,
        ),
    async recordSettlement(services, args) {
        const { workerId, period, date } = args;
        const { payableMinorUnits } = await services.settlements.loadEarnings(workerId, period);
        const input = {
            ...createPayment({ ...args, payableMinorUnits }),
            period,
            paymentDate: date,
        };
        await services.settlements.recordSettlement(input, ACCEPT_ALL_WARNINGS);
    },
    async savePayrollRun(services, args) {
        const { period, date } = args;
        const { rows } = await services.payroll.loadPayrollRun({ period });
        const payments = rows.map(({ worker, payableMinorUnits }) =>
            createPayment({ ...args, workerId: worker.id, payableMinorUnits }),
        );
        await services.payroll.savePayrollRun(
            { period, paymentDate: date, payments },
            ACCEPT_ALL_WARNINGS,
        );
    },
    reopenSettlement: async (services, { pickId }) =>
        services.settlements.reopenSettlement(await pickId('settlements')),
    deleteSettlement: async (services, { pickId }) =>
        services.settlements.deleteSettlement(await pickId('settlements')),
};

const FREQUENT_OPERATIONS = [
    'saveAttendance',
    'saveAttendance',
    'saveAttendance',
    'addCashTransaction',
    'addCashTransaction',
    'recordSettlement',
];

export function createOperationArbitrary(names) {
    return fc.record(
        { name: fc.constantFrom(...names), args: argumentsArbitrary },
        { noNullPrototype: true },
    );
}

export const operationArbitrary = createOperationArbitrary([
    ...FREQUENT_OPERATIONS,
    ...Object.keys(OPERATIONS),
]);
export const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });

/** Returns the rule violation that rejected the operation, or null. Any other error is thrown. */
export async function applyOperation({ context, services }, crew, { name, args }) {
    async function pickId(tableName) {
        const rows = await context.database.runExclusive((connection) =>
            connection.execute(`SELECT id FROM ${tableName} ORDER BY id`),
        );
        return rows[args.recordIndex % rows.length]?.id ?? 'missing';
    }
    const siteId = crew.sites[args.siteIndex]?.id ?? null;
    const projectId = args.siteIndex === 0 && args.recordIndex % 2 === 0 ? crew.project.id : null;
    const workerId = crew.workers[args.workerIndex].id;
    try {
        await OPERATIONS[name](services, { ...args, crew, pickId, siteId, projectId, workerId });
        return null;
    } catch (error) {
        if (error instanceof LedgerError) {
            return error;
        }
        throw error;
    }
}

export async function applyOperations(ledger, crew, operations) {
    for (const operation of operations) {
        await applyOperation(ledger, crew, operation);
    }
}
