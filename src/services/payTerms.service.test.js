import {
    acceptWarnings,
    createLedgerWithWorker,
    MARCH,
    saveEntry,
} from '../../test/support/createLedger';

async function listMarchAmounts(services, worker) {
    const { entries } = await services.workerProfile.loadWorkerMonth(worker.id, '2027-03');
    return entries.map((entry) => entry.amountMinorUnits);
}

/** Returns a ledger with full days on 14 and 15 March at 1000, and a raise to 1200. */
async function createLedgerWithRaise(effectiveFrom) {
    const ledger = await createLedgerWithWorker();
    const { services, worker } = ledger;
    await saveEntry(services, worker, '2027-03-14');
    await saveEntry(services, worker, '2027-03-15');
    const result = await services.payTerms.updatePayTerms(worker.id, {
        rateMinorUnits: 120_000,
        effectiveFrom,
    });
    return { ...ledger, ...result };
}

describe('a change of pay terms', () => {
    it('keeps the March amounts when the rate changes in April', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-04-01');

        expect(await listMarchAmounts(services, worker)).toEqual([100_000, 100_000]);
    });

    it("prices 31 March, entered after April's raise, at the old rate", async () => {
        const { services, worker } = await createLedgerWithRaise('2027-04-01');

        await saveEntry(services, worker, '2027-03-31');

        expect((await listMarchAmounts(services, worker)).at(-1)).toBe(100_000);
    });

    it('keeps the snapshot of an entry that is edited', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-03-01');

        await saveEntry(services, worker, '2027-03-15', { status: 'half' });

        expect(await listMarchAmounts(services, worker)).toEqual([100_000, 50_000]);
    });

    it('reports the existing entries that it covers', async () => {
        const { coveredPeriod } = await createLedgerWithRaise('2027-03-15');

        expect(coveredPeriod).toEqual({ from: '2027-03-15', to: '2027-03-15' });
    });

    it('replaces the terms of a worker with no entries, for earlier dates too', async () => {
        const { services, worker } = await createLedgerWithWorker();

        await services.payTerms.updatePayTerms(worker.id, { rateMinorUnits: 120_000 });

        await saveEntry(services, worker, '2027-03-01');
        expect(await listMarchAmounts(services, worker)).toEqual([120_000]);
    });

    it('keeps to a chosen date for a worker with no entries', async () => {
        const { services, worker } = await createLedgerWithWorker();

        await services.payTerms.updatePayTerms(worker.id, {
            rateMinorUnits: 120_000,
            effectiveFrom: '2027-04-01',
        });

        await saveEntry(services, worker, '2027-03-31');
        expect(await listMarchAmounts(services, worker)).toEqual([100_000]);
    });

    it('warns before it replaces later terms', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-04-01');

        const update = services.payTerms.updatePayTerms(worker.id, {
            rateMinorUnits: 110_000,
            effectiveFrom: '2027-03-01',
        });

        await expect(update).rejects.toMatchObject({ code: 'LATER_PAY_TERMS_REPLACED' });
    });

    it('replaces later terms once that is accepted', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-04-01');

        await services.payTerms.updatePayTerms(
            worker.id,
            { rateMinorUnits: 110_000, effectiveFrom: '2027-03-01' },
            acceptWarnings('LATER_PAY_TERMS_REPLACED'),
        );

        expect(
            (await services.workerProfile.loadWorkerProfile(worker.id)).payTerms.rateMinorUnits,
        ).toBe(110_000);
    });
});

describe('recalculating a period', () => {
    it('reprices each entry at the terms of its own date', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-03-15');

        await services.payTerms.recalculatePeriod({ workerId: worker.id, period: MARCH });

        expect(await listMarchAmounts(services, worker)).toEqual([100_000, 120_000]);
    });

    it('warns before the current terms replace an earlier raise', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-03-20');
        await services.payTerms.updatePayTerms(worker.id, { rateMinorUnits: 150_000 });
        const request = { workerId: worker.id, period: MARCH, appliesCurrentTerms: true };

        await expect(services.payTerms.recalculatePeriod(request)).rejects.toMatchObject({
            code: 'LATER_PAY_TERMS_REPLACED',
            parameters: { date: '2027-03-20' },
        });
    });

    it('previews the old and new totals', async () => {
        const { services, worker } = await createLedgerWithRaise('2027-03-15');

        const preview = await services.payTerms.previewRecalculation({
            workerId: worker.id,
            period: MARCH,
        });

        expect(preview).toMatchObject({
            oldWagesMinorUnits: 200_000,
            newWagesMinorUnits: 220_000,
            changedEntryCount: 1,
        });
    });

    it("applies the current terms from the period's start on request, to new entries too", async () => {
        const { services, worker } = await createLedgerWithRaise('2027-04-01');

        await services.payTerms.recalculatePeriod({
            workerId: worker.id,
            period: MARCH,
            appliesCurrentTerms: true,
        });

        await saveEntry(services, worker, '2027-03-16');
        expect(await listMarchAmounts(services, worker)).toEqual([120_000, 120_000, 120_000]);
    });
});
