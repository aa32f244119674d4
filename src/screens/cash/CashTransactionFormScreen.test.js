import { fireEvent, screen } from '@testing-library/react-native';

import {
    addCash,
    createLedgerWithWorker,
    createWorker,
    MARCH,
    saveFullDays,
    settlePeriod,
} from '../../../test/support/createLedger';
import {
    findControl,
    flushUpdates,
    pickDate,
    renderApp,
    tap,
    typeText,
} from '../../../test/support/renderApp';
import { ALL_DATES } from '../../domain/dates';

function listStoredTransactions({ services }) {
    return services.cash.listCashTransactions({ period: ALL_DATES });
}

async function getLatestTransaction(ledger) {
    return (await listStoredTransactions(ledger))[0];
}

async function openNewForm(existingLedger) {
    const ledger = existingLedger ?? (await createLedgerWithWorker());
    await renderApp(ledger);
    await tap('Add transaction');
    return ledger;
}

async function openStoredTransaction(ledger, name) {
    await renderApp(ledger);
    await tap('Cash book');
    await tap(name);
}

async function saveAmount(text) {
    await typeText('Amount', text);
    await tap('Save');
}

/** Ali has earned 3000 in March. */
async function createLedgerWithEarnings() {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);
    return ledger;
}

describe('input', () => {
    it('saves once on a double tap', async () => {
        const ledger = await openNewForm();
        await typeText('Amount', '100');

        const saveButton = await findControl('Save');
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
        await flushUpdates();

        expect(await listStoredTransactions(ledger)).toHaveLength(1);
    });

    it('names the cause of an ambiguous amount and keeps the text', async () => {
        await openNewForm();

        await saveAmount('1.500');

        expect(screen.getByText(/^Three decimals or a thousands separator/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.500');
    });

    it('keeps 4.444 in Turkish after the form is reopened and saved', async () => {
        const ledger = await createLedgerWithWorker({}, { languageTag: 'tr-TR' });
        await renderApp(ledger);
        await tap('Kasa defteri');
        await tap('İşlem ekle');
        await typeText('Tutar', '4.444');
        await tap('Kaydet');

        await tap(/Gider/);
        await typeText('Not', 'Çivi');
        await tap('Kaydet');

        expect(await getLatestTransaction(ledger)).toMatchObject({
            amountMinorUnits: 444_400,
            note: 'Çivi',
        });
    });

    it('says that a future date schedules the transaction', async () => {
        await openNewForm();

        await pickDate(/^Date:/, '2027-04-07');

        expect(screen.getByText(/^Scheduled:/)).toBeOnTheScreen();
    });

    it('moves money in the chosen direction of a transfer', async () => {
        const { services } = await openNewForm();

        await tap('Transfer');
        await tap('Bank to cash');
        await saveAmount('4000');

        const { balance } = await services.cash.loadCashBookSummary({ period: ALL_DATES });
        expect(balance).toMatchObject({ cashMinorUnits: 400_000, bankMinorUnits: -400_000 });
    });

    it('links an expense to the chosen site and project', async () => {
        const ledger = await createLedgerWithWorker();
        const project = await ledger.services.projects.createProject(ledger.site.id, {
            name: 'Roof',
        });
        await openNewForm(ledger);

        await tap(/^Site:/);
        await tap('Çamlık');
        await tap(/^Project:/);
        await tap('Roof');
        await saveAmount('100');

        expect(await getLatestTransaction(ledger)).toMatchObject({
            siteId: ledger.site.id,
            projectId: project.id,
        });
    });
});

describe('category', () => {
    async function typeCategory(text) {
        await tap(/^Category:/);
        await typeText('Search, or type a new one', text);
        fireEvent(screen.getByLabelText('Search, or type a new one'), 'submitEditing');
        await flushUpdates();
    }

    it.each([
        [' Scaffold   rental ', 'Scaffold rental'],
        ['MATERIALS', '@materials'],
    ])('stores the typed text "%s" as "%s"', async (text, category) => {
        const ledger = await openNewForm();

        await typeCategory(text);
        await saveAmount('100');

        expect(await getLatestTransaction(ledger)).toMatchObject({ category });
    });

    it('refuses text with the prefix of built-in keys', async () => {
        await openNewForm();

        await typeCategory('@depot');
        await saveAmount('100');

        expect(screen.getByText('A category cannot start with @.')).toBeOnTheScreen();
    });

    it('offers a recently used category', async () => {
        const ledger = await createLedgerWithWorker();
        await addCash(ledger.services, 'expense', 100, { category: 'Scaffold rental' });
        await openNewForm(ledger);

        await tap(/^Category:/);

        expect(await findControl(/Scaffold rental/)).toBeOnTheScreen();
    });

    it('is cleared by a change of type', async () => {
        const ledger = await openNewForm();

        await typeCategory('Fuel');
        await tap('Income');
        await saveAmount('100');

        expect(await getLatestTransaction(ledger)).toMatchObject({
            type: 'income',
            category: null,
        });
    });
});

describe('worker', () => {
    it('is required for an advance', async () => {
        await openNewForm();

        await tap('Advance');
        await tap('Close');
        await saveAmount('100');

        expect(screen.getByText('Choose a worker.')).toBeOnTheScreen();
    });

    it.each([
        ['1000', 'You owe after', '₺2,000.00'],
        ['3500', 'Owes you after', '₺500.00'],
    ])('shows the balance before and after an advance of %s', async (text, label, amount) => {
        await openNewForm(await createLedgerWithEarnings());

        await tap('Advance');
        await tap(/Ali/);
        await typeText('Amount', text);

        expect(screen.getByLabelText('You owe before: ₺3,000.00')).toBeOnTheScreen();
        expect(screen.getByLabelText(`${label}: ${amount}`)).toBeOnTheScreen();
    });

    it('counts an edited advance once in the balance after', async () => {
        const ledger = await createLedgerWithEarnings();
        await addCash(ledger.services, 'advance', 100_000, { workerId: ledger.worker.id });
        await openStoredTransaction(ledger, /Advance · Ali/);

        await typeText('Amount', '1200');

        expect(screen.getByLabelText('You owe after: ₺1,800.00')).toBeOnTheScreen();
    });
});

describe('settlement link', () => {
    /** March is settled with 1000 of 3000 paid. Veli has an opening balance and no settlement. */
    async function openPaymentForm() {
        const ledger = await createLedgerWithEarnings();
        await settlePeriod(ledger, ledger.worker, MARCH, { amountMinorUnits: 100_000 });
        await createWorker(ledger.services, { name: 'Veli', openingAmountMinorUnits: 500_000 });
        await openNewForm(ledger);
        await tap('Payment');
        await tap(/Ali/);
        return ledger;
    }

    it('is on by default, and shows what remains', async () => {
        await openPaymentForm();

        expect(await findControl(/₺2,000\.00 remains/)).toBeChecked();
    });

    it('closes the settlement when the remainder is paid', async () => {
        const { services, worker } = await openPaymentForm();

        await tap('Pay the remaining ₺2,000.00');
        await tap('Save');

        expect(await services.settlements.listSettlements(worker.id)).toMatchObject([
            { status: 'paid' },
        ]);
    });

    it('can be switched off', async () => {
        const ledger = await openPaymentForm();

        await tap(/Count it for March 2027/);
        await saveAmount('500');

        expect(await getLatestTransaction(ledger)).toMatchObject({
            amountMinorUnits: 50_000,
            settlementId: null,
        });
    });

    it('is cleared by a change of worker', async () => {
        const ledger = await openPaymentForm();

        await tap(/^Worker:/);
        await tap(/Veli/);
        await saveAmount('500');

        expect(await getLatestTransaction(ledger)).toMatchObject({
            workerName: 'Veli',
            settlementId: null,
        });
    });
});

describe('deletion', () => {
    async function requestDeletion() {
        const ledger = await createLedgerWithWorker();
        await addCash(ledger.services, 'advance', 80_000, { workerId: ledger.worker.id });
        await openStoredTransaction(ledger, /Advance · Ali/);
        await tap('Delete transaction');
        return ledger;
    }

    it('first names the record, the amount and the consequence', async () => {
        const ledger = await requestDeletion();

        expect(
            screen.getByText(/^Advance · Ali: ₺800\.00 on 6 Apr 2027\. .* rise/),
        ).toBeOnTheScreen();
        expect(await listStoredTransactions(ledger)).toHaveLength(1);
    });

    it('returns to a cash book without the transaction', async () => {
        await requestDeletion();

        await tap('Delete');

        expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
    });

    it('offers to reopen the paid settlement of a payment', async () => {
        const ledger = await createLedgerWithEarnings();
        await settlePeriod(ledger, ledger.worker, MARCH);
        await openStoredTransaction(ledger, /Payment · Ali/);

        await tap('Delete transaction');
        await tap('Delete');

        expect(await findControl('Reopen settlement')).toBeOnTheScreen();
    });
});
