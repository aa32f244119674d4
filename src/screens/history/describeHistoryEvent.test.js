import {
    addCash,
    createLedgerWithWorker,
    createWorker,
    MARCH,
    saveEntry,
    settlePeriod,
    TODAY,
} from '../../../test/support/createLedger';
import { getTranslator } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import { describeHistoryEvent } from './describeHistoryEvent';

const WORK_DATE = '2027-03-04';

/** Returns the latest event as `[title, subject, ...lines]`. */
async function describeLatestEvent(services) {
    const [event] = await services.history.listHistoryEvents({});
    const formatters = createFormatters({ locale: 'en', currency: 'TRY', today: TODAY });
    const { title, subject, lines } = describeHistoryEvent(getTranslator('en'), formatters, event);
    const formatLine = ({ label, oldText, newText }) =>
        `${label}: ${[oldText, newText].filter(Boolean).join(' → ')}`;
    return [title, subject, ...lines.map(formatLine)];
}

async function createLedgerWithEntry() {
    const ledger = await createLedgerWithWorker();
    await saveEntry(ledger.services, ledger.worker, WORK_DATE);
    return ledger;
}

it('lists only the changed fields of an edited entry', async () => {
    const { services, worker } = await createLedgerWithEntry();

    await saveEntry(services, worker, WORK_DATE, { status: 'half' });

    expect(await describeLatestEvent(services)).toEqual([
        'Attendance changed',
        'Ali · 4 Mar 2027 · Çamlık',
        'Status: Full → Half',
        'Hours: 8 h → 4 h',
        'Amount: ₺1,000.00 → ₺500.00',
    ]);
});

it('lists every value of a deleted adjustment', async () => {
    const { services, worker } = await createLedgerWithWorker();
    const { id } = await services.adjustments.addAdjustment({
        workerId: worker.id,
        type: 'deduction',
        amountMinorUnits: 25_000,
        date: WORK_DATE,
        reason: 'Broken drill',
    });

    await services.adjustments.deleteAdjustment(id);

    expect(await describeLatestEvent(services)).toEqual([
        'Deduction deleted',
        'Ali · 4 Mar 2027',
        'Amount: ₺250.00',
        'Reason: Broken drill',
    ]);
});

it('lists a changed date once', async () => {
    const { services } = await createLedgerWithWorker();
    const { id } = await addCash(services, 'expense', 10_000, { category: '@fuel' });

    await services.cash.updateCashTransaction(id, { date: WORK_DATE });

    expect(await describeLatestEvent(services)).toEqual([
        'Expense changed',
        '4 Mar 2027 · Fuel · ₺100.00',
        'Date: 6 Apr 2027 → 4 Mar 2027',
    ]);
});

it('names both workers of a reassigned advance', async () => {
    const { services, worker } = await createLedgerWithWorker();
    const otherWorker = await createWorker(services, { name: 'Veli' });
    const { id } = await addCash(services, 'advance', 10_000, { workerId: worker.id });

    await services.cash.updateCashTransaction(id, { workerId: otherWorker.id });

    expect(await describeLatestEvent(services)).toContain('Worker: Ali → Veli');
});

it('names the worker of an advance that became an expense', async () => {
    const { services, worker } = await createLedgerWithWorker();
    const { id } = await addCash(services, 'advance', 10_000, { workerId: worker.id });

    await services.cash.updateCashTransaction(id, { type: 'expense' });

    expect(await describeLatestEvent(services)).toContain('Worker: Ali → None');
});

it('names the settlement that a deleted payment counted for', async () => {
    const ledger = await createLedgerWithEntry();
    const { services, worker } = ledger;
    const settlement = await settlePeriod(ledger, worker, MARCH, { amountMinorUnits: 0 });
    const { id } = await addCash(services, 'payment', 10_000, {
        workerId: worker.id,
        settlementId: settlement.id,
    });

    await services.cash.deleteCashTransaction(id);

    expect(await describeLatestEvent(services)).toContain(
        'Counts for: Settlement up to 31 Mar 2027',
    );
});

it('marks a site and a project that no longer exist', async () => {
    const { services, site } = await createLedgerWithWorker();
    const project = await services.projects.createProject(site.id, { name: 'Roof' });
    const { id } = await addCash(services, 'expense', 100, {
        siteId: site.id,
        projectId: project.id,
    });
    await services.cash.updateCashTransaction(id, { siteId: null });

    await services.sites.deleteSite(site.id);

    expect((await describeLatestEvent(services)).slice(2)).toEqual([
        'Site: Deleted site → None',
        'Project: Deleted project → None',
    ]);
});

it('says from when new pay terms apply', async () => {
    const { services, worker } = await createLedgerWithEntry();

    await services.payTerms.updatePayTerms(worker.id, { rateMinorUnits: 120_000 });

    expect(await describeLatestEvent(services)).toEqual([
        'Pay terms changed',
        'Ali · Applies from 6 Apr 2027',
        'Rate: ₺1,000.00 → ₺1,200.00',
    ]);
});

it('says who owes an opening balance', async () => {
    const { services, worker } = await createLedgerWithWorker({ openingAmountMinorUnits: 50_000 });

    await services.workers.updateWorker(worker.id, { openingDirection: 'owedByWorker' });

    expect(await describeLatestEvent(services)).toEqual([
        'Opening balance changed',
        'Ali',
        'Balance: You owe ₺500.00 → Owes you ₺500.00',
    ]);
});

it('shows the old and new wages of a recalculation', async () => {
    const { services, worker } = await createLedgerWithEntry();
    await services.payTerms.updatePayTerms(worker.id, {
        rateMinorUnits: 110_000,
        effectiveFrom: MARCH.from,
    });

    await services.payTerms.recalculatePeriod({ workerId: worker.id, period: MARCH });

    expect(await describeLatestEvent(services)).toEqual([
        'Period earnings recalculated',
        'Ali · March 2027',
        'Wages: ₺1,000.00 → ₺1,100.00',
    ]);
});

it('names the period of a reopened settlement', async () => {
    const ledger = await createLedgerWithEntry();
    const settlement = await settlePeriod(ledger, ledger.worker, MARCH);

    await ledger.services.settlements.reopenSettlement(settlement.id);

    expect(await describeLatestEvent(ledger.services)).toEqual([
        'Settlement reopened',
        'Ali · March 2027',
        'Status: Paid → Open',
    ]);
});
