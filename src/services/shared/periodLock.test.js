import {
    acceptWarnings,
    addCash,
    createLedgerWithWorker,
    createWorker,
    MARCH,
    saveEntry,
    settlePeriod,
    TODAY,
} from '../../../test/support/createLedger';

const DATE = '2027-03-04';

/** March is paid. It holds an entry, a bonus and an advance; April holds a bonus and an advance. */
async function createPaidLedger() {
    const ledger = await createLedgerWithWorker();
    const { services, worker } = ledger;
    const workerId = worker.id;
    const addBonus = (date) =>
        services.adjustments.addAdjustment({
            workerId,
            type: 'bonus',
            amountMinorUnits: 100,
            date,
            reason: 'Roof',
        });
    await saveEntry(services, worker, DATE);
    const records = {
        bonus: await addBonus(DATE),
        aprilBonus: await addBonus(TODAY),
        advance: await addCash(services, 'advance', 100, { workerId, date: DATE }),
        aprilAdvance: await addCash(services, 'advance', 100, { workerId }),
        settlement: await settlePeriod(ledger, worker, MARCH),
    };
    const { entries } = await services.workerProfile.loadWorkerMonth(workerId, '2027-03');
    const { cashTransactions } = await services.settlements.loadEarnings(workerId, MARCH);
    return { ...ledger, ...records, addBonus, entry: entries[0], payment: cashTransactions.at(-1) };
}

it.each([
    ['adding an entry', ({ services, worker }) => saveEntry(services, worker, '2027-03-31')],
    [
        'editing an entry',
        ({ services, worker }) => saveEntry(services, worker, DATE, { status: 'half' }),
    ],
    ['deleting an entry', ({ services, entry }) => services.attendance.deleteEntry(entry.id)],
    ['adding an adjustment', ({ addBonus }) => addBonus('2027-03-01')],
    [
        're-dating an adjustment out',
        ({ services, bonus }) => services.adjustments.updateAdjustment(bonus.id, { date: TODAY }),
    ],
    [
        're-dating an adjustment in',
        ({ services, aprilBonus }) =>
            services.adjustments.updateAdjustment(aprilBonus.id, { date: DATE }),
    ],
    [
        'deleting an adjustment',
        ({ services, bonus }) => services.adjustments.deleteAdjustment(bonus.id),
    ],
    [
        're-dating an advance out',
        ({ services, advance }) => services.cash.updateCashTransaction(advance.id, { date: TODAY }),
    ],
    [
        're-dating an advance in',
        ({ services, aprilAdvance }) =>
            services.cash.updateCashTransaction(aprilAdvance.id, { date: DATE }),
    ],
    [
        'deleting an advance',
        ({ services, advance }) => services.cash.deleteCashTransaction(advance.id),
    ],
    [
        'deleting a linked payment dated in April',
        ({ services, payment }) => services.cash.deleteCashTransaction(payment.id),
    ],
    [
        'recalculating',
        ({ services, worker }) =>
            services.payTerms.recalculatePeriod({ workerId: worker.id, period: MARCH }),
    ],
])('blocks %s', async (_title, write) => {
    const ledger = await createPaidLedger();

    await expect(write(ledger)).rejects.toMatchObject({
        code: 'PERIOD_LOCKED',
        parameters: { settlementId: ledger.settlement.id },
    });
});

it('allows an edit after reopening', async () => {
    const { services, worker, settlement } = await createPaidLedger();
    await services.settlements.reopenSettlement(settlement.id);

    await saveEntry(services, worker, DATE, { status: 'half' });

    expect((await services.settlements.loadEarnings(worker.id, MARCH)).totals.dayCount).toBe(0.5);
});

it("saves another worker beside a locked worker's unchanged entry", async () => {
    const { services, site, worker } = await createPaidLedger();
    const otherWorker = await createWorker(services, { name: 'Veli' });

    await services.attendance.saveDailyAttendance({
        siteId: site.id,
        date: DATE,
        entries: [worker, otherWorker].map(({ id }) => ({ workerId: id, status: 'full' })),
    });

    expect((await services.settlements.loadEarnings(otherWorker.id, MARCH)).totals.dayCount).toBe(
        1,
    );
});

it('warns about a forgotten advance', async () => {
    const { services, worker } = await createPaidLedger();

    const save = addCash(services, 'advance', 100, { workerId: worker.id, date: DATE });

    await expect(save).rejects.toMatchObject({ code: 'ADDED_TO_PAID_PERIOD' });
});

it('shows the settlement as changed after a forgotten advance', async () => {
    const { services, worker } = await createPaidLedger();

    await addCash(
        services,
        'advance',
        100,
        { workerId: worker.id, date: DATE },
        acceptWarnings('ADDED_TO_PAID_PERIOD'),
    );

    expect(await services.settlements.listSettlements(worker.id)).toMatchObject([
        { status: 'paid', isChanged: true },
    ]);
});
