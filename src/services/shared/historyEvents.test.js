import {
    addCash,
    createLedgerWithWorker,
    createWorker,
    MARCH,
    saveEntry,
    settlePeriod,
} from '../../../test/support/createLedger';

const DATE = '2027-03-04';

async function createLedgerWithRecords() {
    const ledger = await createLedgerWithWorker();
    const { services, worker } = ledger;
    await saveEntry(services, worker, DATE);
    const advance = await addCash(services, 'advance', 100, { workerId: worker.id });
    const bonus = await services.adjustments.addAdjustment({
        workerId: worker.id,
        type: 'bonus',
        amountMinorUnits: 200,
        date: DATE,
        reason: 'Roof',
    });
    return { ...ledger, advance, bonus };
}

function createEvent(recordType, action, field, oldValue, newValue) {
    return {
        recordType,
        action,
        oldValues: { [field]: oldValue },
        newValues: newValue === undefined ? null : { [field]: newValue },
    };
}

it.each([
    [
        'an edited entry',
        ({ services, worker }) => saveEntry(services, worker, DATE, { status: 'half' }),
        createEvent('entry', 'edited', 'amountMinorUnits', 100_000, 50_000),
    ],
    [
        'a deleted entry',
        async ({ services, worker }) => {
            const { entries } = await services.workerProfile.loadWorkerMonth(worker.id, '2027-03');
            await services.attendance.deleteEntry(entries[0].id);
        },
        createEvent('entry', 'deleted', 'date', DATE),
    ],
    [
        'an edited adjustment',
        ({ services, bonus }) =>
            services.adjustments.updateAdjustment(bonus.id, { type: 'deduction' }),
        createEvent('adjustment', 'edited', 'type', 'bonus', 'deduction'),
    ],
    [
        'a deleted adjustment',
        ({ services, bonus }) => services.adjustments.deleteAdjustment(bonus.id),
        createEvent('adjustment', 'deleted', 'amountMinorUnits', 200),
    ],
    [
        'an edited transaction',
        ({ services, advance }) =>
            services.cash.updateCashTransaction(advance.id, { amountMinorUnits: 150 }),
        createEvent('cashTransaction', 'edited', 'amountMinorUnits', 100, 150),
    ],
    [
        'a deleted transaction',
        ({ services, advance }) => services.cash.deleteCashTransaction(advance.id),
        createEvent('cashTransaction', 'deleted', 'amountMinorUnits', 100),
    ],
    [
        'a change of pay terms',
        ({ services, worker }) =>
            services.payTerms.updatePayTerms(worker.id, { rateMinorUnits: 120_000 }),
        createEvent('payTerms', 'edited', 'rateMinorUnits', 100_000, 120_000),
    ],
    [
        'a change of the opening balance',
        ({ services, worker }) =>
            services.workers.updateWorker(worker.id, {
                openingAmountMinorUnits: 300,
                openingDirection: 'owedByWorker',
            }),
        createEvent('openingBalance', 'edited', 'openingBalanceMinorUnits', 0, -300),
    ],
    [
        'a recalculation',
        ({ services, worker }) =>
            services.payTerms.recalculatePeriod({ workerId: worker.id, period: MARCH }),
        createEvent('period', 'recalculated', 'wagesMinorUnits', 100_000, 100_000),
    ],
    [
        'a reopening',
        async (ledger) =>
            ledger.services.settlements.reopenSettlement(
                (await settlePeriod(ledger, ledger.worker, MARCH)).id,
            ),
        createEvent('settlement', 'reopened', 'status', 'paid', 'open'),
    ],
])('records %s with its old and new values', async (_title, write, expectedEvent) => {
    const ledger = await createLedgerWithRecords();

    await write(ledger);

    expect(
        await ledger.services.history.listHistoryEvents({ workerId: ledger.worker.id }),
    ).toMatchObject([expectedEvent]);
});

it('records nothing for a save that changes nothing', async () => {
    const { services, worker } = await createLedgerWithRecords();

    await saveEntry(services, worker, DATE);

    expect(await services.history.listHistoryEvents({})).toEqual([]);
});

it("keeps an advance that moved to another worker in the first worker's history", async () => {
    const { services, worker, advance } = await createLedgerWithRecords();
    const otherWorker = await createWorker(services, { name: 'Veli' });

    await services.cash.updateCashTransaction(advance.id, { workerId: otherWorker.id });

    expect(await services.history.listHistoryEvents({ workerId: worker.id })).toMatchObject([
        { previousWorkerName: 'Ali', workerName: 'Veli' },
    ]);
});

it('refuses to delete a worker whose only advance moved to another worker', async () => {
    const { services, worker } = await createLedgerWithWorker();
    const otherWorker = await createWorker(services, { name: 'Veli' });
    const advance = await addCash(services, 'advance', 100, { workerId: worker.id });

    await services.cash.updateCashTransaction(advance.id, { workerId: otherWorker.id });

    await expect(services.workers.deleteWorker(worker.id)).rejects.toThrow('WORKER_HAS_RECORDS');
});
