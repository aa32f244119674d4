import {
    acceptWarnings,
    addCash,
    APRIL,
    createLedgerWithWorker,
    MARCH,
    saveFullDays,
    settlePeriod,
} from '../../test/support/createLedger';

function loadEarnings({ services, worker }, period) {
    return services.settlements.loadEarnings(worker.id, period);
}

async function listStatuses({ services, worker }) {
    return (await services.settlements.listSettlements(worker.id)).map(({ status }) => status);
}

/** On 5 April: the worker has `dayCount` days at 1000 in March, and an advance if one is given. */
async function createMarchLedger(dayCount, advanceMinorUnits) {
    const ledger = await createLedgerWithWorker({}, { now: '2027-04-05T10:00' });
    const { services, worker } = ledger;
    await saveFullDays(services, worker, MARCH, dayCount);
    if (advanceMinorUnits) {
        await addCash(services, 'advance', advanceMinorUnits, {
            workerId: worker.id,
            date: '2027-03-15',
        });
    }
    return ledger;
}

async function workInApril({ services, adapters, worker }, dayCount) {
    adapters.clock.setNow('2027-05-05T10:00');
    await saveFullDays(services, worker, APRIL, dayCount);
}

describe('two months with a partial payment', () => {
    async function payMarchInPart() {
        const ledger = await createMarchLedger(26, 500_000);
        const march = await settlePeriod(ledger, ledger.worker, MARCH, {
            amountMinorUnits: 1_800_000,
        });
        return { ...ledger, march };
    }

    async function reachMay() {
        const ledger = await payMarchInPart();
        await workInApril(ledger, 24);
        await addCash(ledger.services, 'advance', 400_000, {
            workerId: ledger.worker.id,
            date: '2027-04-15',
        });
        return ledger;
    }

    async function recalculateMarchAfterApril() {
        const ledger = await reachMay();
        const { services, worker, march } = ledger;
        await settlePeriod(ledger, worker, APRIL);
        await services.settlements.reopenSettlement(march.id);
        await services.payTerms.updatePayTerms(worker.id, {
            rateMinorUnits: 110_000,
            effectiveFrom: MARCH.from,
        });
        await services.payTerms.recalculatePeriod({ workerId: worker.id, period: MARCH });
        return ledger;
    }

    it('owes 21,000 for March', async () => {
        const ledger = await createMarchLedger(26, 500_000);

        expect((await loadEarnings(ledger, MARCH)).payableMinorUnits).toBe(2_100_000);
    });

    it('leaves March open with 3,000 remaining after 18,000 is paid', async () => {
        const ledger = await payMarchInPart();

        expect((await loadEarnings(ledger, MARCH)).settlement).toMatchObject({
            status: 'open',
            remainingMinorUnits: 300_000,
        });
    });

    it("owes 23,000 for April, and counts March's payment of 5 April for March", async () => {
        const ledger = await reachMay();

        expect(await loadEarnings(ledger, APRIL)).toMatchObject({
            previousBalanceMinorUnits: 300_000,
            totals: { paymentsMinorUnits: 0 },
            payableMinorUnits: 2_300_000,
        });
    });

    it('marks both months paid when April is paid in full', async () => {
        const ledger = await reachMay();

        await settlePeriod(ledger, ledger.worker, APRIL);

        expect(await listStatuses(ledger)).toEqual(['paid', 'paid']);
    });

    it('owes 2,600 after March is reopened and recalculated at 1,100', async () => {
        const ledger = await recalculateMarchAfterApril();

        expect((await loadEarnings(ledger, MARCH)).payableMinorUnits).toBe(260_000);
    });

    it("closes the recalculated March again and leaves April's gross unchanged", async () => {
        const ledger = await recalculateMarchAfterApril();

        await settlePeriod(ledger, ledger.worker, MARCH);

        expect(await ledger.services.settlements.listSettlements(ledger.worker.id)).toMatchObject([
            { status: 'paid', grossMinorUnits: 2_400_000 },
            { status: 'paid', grossMinorUnits: 2_860_000 },
        ]);
    });
});

describe('an advance above the earnings', () => {
    it('closes March with no payment', async () => {
        const ledger = await createMarchLedger(3, 500_000);

        const settlement = await settlePeriod(ledger, ledger.worker, MARCH);

        expect(settlement).toMatchObject({
            status: 'paid',
            paymentsMinorUnits: 0,
            netMinorUnits: -200_000,
        });
    });

    it("comes off April's earnings", async () => {
        const ledger = await createMarchLedger(3, 500_000);
        await settlePeriod(ledger, ledger.worker, MARCH);

        await workInApril(ledger, 6);

        expect((await loadEarnings(ledger, APRIL)).payableMinorUnits).toBe(400_000);
    });
});

describe('a debt', () => {
    async function getMarchResult(ledger) {
        return (await loadEarnings(ledger, MARCH)).signedPayableMinorUnits;
    }

    it('is stated for an advance above the earnings, also once later work covers it', async () => {
        const ledger = await createMarchLedger(3, 500_000);

        await workInApril(ledger, 6);

        expect(await getMarchResult(ledger)).toBe(-200_000);
    });

    it('is not stated for a later payment that later work has earned', async () => {
        const ledger = await createMarchLedger(3);
        await settlePeriod(ledger, ledger.worker, MARCH);
        await workInApril(ledger, 5);

        await addCash(ledger.services, 'payment', 300_000, { workerId: ledger.worker.id });

        expect(await getMarchResult(ledger)).toBe(0);
    });

    it('is not stated for a payment that is only scheduled', async () => {
        const ledger = await createMarchLedger(3);
        const values = { workerId: ledger.worker.id, date: '2027-04-30' };

        await addCash(ledger.services, 'payment', 900_000, values, acceptWarnings('OVERPAYMENT'));

        expect(await getMarchResult(ledger)).toBe(0);
    });
});

it('closes a settlement when its scheduled payment is made early', async () => {
    const ledger = await createMarchLedger(3);
    await settlePeriod(ledger, ledger.worker, MARCH, { paymentDate: '2027-04-30' });
    const [payment] = (await loadEarnings(ledger, MARCH)).cashTransactions;

    await ledger.services.cash.updateCashTransaction(payment.id, { date: '2027-04-05' });

    expect(await listStatuses(ledger)).toEqual(['paid']);
});

describe('recording', () => {
    it('refuses an overlapping period and names the existing one', async () => {
        const ledger = await createMarchLedger(3);
        await settlePeriod(ledger, ledger.worker, MARCH);
        await workInApril(ledger, 1);

        const record = settlePeriod(ledger, ledger.worker, {
            from: '2027-03-15',
            to: '2027-04-15',
        });

        await expect(record).rejects.toMatchObject({
            code: 'SETTLEMENT_OVERLAP',
            parameters: { periodFrom: MARCH.from, periodTo: MARCH.to },
        });
    });

    it('refuses a period that ends after today', async () => {
        const ledger = await createMarchLedger(3);

        await expect(settlePeriod(ledger, ledger.worker, APRIL)).rejects.toMatchObject({
            code: 'DATE_IN_FUTURE',
        });
    });

    it('refuses a request made for an earlier payable amount', async () => {
        const ledger = await createMarchLedger(3);
        const values = { amountMinorUnits: 100_000, expectedPayableMinorUnits: 300_000 };
        await settlePeriod(ledger, ledger.worker, MARCH, values);

        await expect(settlePeriod(ledger, ledger.worker, MARCH, values)).rejects.toMatchObject({
            code: 'PAYABLE_CHANGED',
        });
    });

    it('carries an accepted overpayment forward', async () => {
        const ledger = await createMarchLedger(3);

        await settlePeriod(
            ledger,
            ledger.worker,
            MARCH,
            { amountMinorUnits: 350_000 },
            acceptWarnings('OVERPAYMENT'),
        );

        expect((await loadEarnings(ledger, APRIL)).previousBalanceMinorUnits).toBe(-50_000);
    });

    it('stays open with nothing to pay when the payment is scheduled', async () => {
        const ledger = await createMarchLedger(26);
        await addCash(ledger.services, 'payment', 2_600_000, {
            workerId: ledger.worker.id,
            date: '2027-04-30',
        });

        await settlePeriod(ledger, ledger.worker, MARCH);

        expect(await loadEarnings(ledger, MARCH)).toMatchObject({
            payableMinorUnits: 0,
            settlement: { status: 'open', isPaymentScheduled: true },
        });
    });

    it('is closed by a linked payment of the remainder', async () => {
        const ledger = await createMarchLedger(3);
        const { id } = await settlePeriod(ledger, ledger.worker, MARCH, { amountMinorUnits: 0 });

        await addCash(ledger.services, 'payment', 300_000, {
            workerId: ledger.worker.id,
            settlementId: id,
            date: '2027-04-05',
        });

        expect(await listStatuses(ledger)).toEqual(['paid']);
    });
});

it('closes a settlement when its payment is raised to the full amount', async () => {
    const ledger = await createMarchLedger(3);
    await settlePeriod(ledger, ledger.worker, MARCH, { amountMinorUnits: 100_000 });
    const [payment] = (await loadEarnings(ledger, MARCH)).cashTransactions;

    await ledger.services.cash.updateCashTransaction(payment.id, { amountMinorUnits: 300_000 });

    expect(await listStatuses(ledger)).toEqual(['paid']);
});

describe('deleting', () => {
    it('is refused for a paid settlement', async () => {
        const ledger = await createMarchLedger(3);
        const { id } = await settlePeriod(ledger, ledger.worker, MARCH);

        await expect(ledger.services.settlements.deleteSettlement(id)).rejects.toMatchObject({
            code: 'SETTLEMENT_PAID',
        });
    });

    it('leaves the payment on its own date', async () => {
        const ledger = await createMarchLedger(3);
        const { id } = await settlePeriod(ledger, ledger.worker, MARCH, {
            amountMinorUnits: 100_000,
        });

        await ledger.services.settlements.deleteSettlement(id);

        expect((await loadEarnings(ledger, APRIL)).totals.paymentsMinorUnits).toBe(100_000);
    });

    it('is refused if the payment would fall into a paid period', async () => {
        const ledger = await createMarchLedger(3);
        const { id } = await settlePeriod(ledger, ledger.worker, MARCH);
        await workInApril(ledger, 1);
        await settlePeriod(ledger, ledger.worker, APRIL);
        await ledger.services.settlements.reopenSettlement(id);

        await expect(ledger.services.settlements.deleteSettlement(id)).rejects.toMatchObject({
            code: 'PAYMENT_IN_PAID_PERIOD',
        });
    });
});
