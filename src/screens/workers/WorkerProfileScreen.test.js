import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
    addCash,
    createLedgerWithWorker,
    createSite,
    MARCH,
    saveEntry,
    saveFullDays,
    settlePeriod,
    TODAY,
} from '../../../test/support/createLedger';
import { findControl, tap, typeText } from '../../../test/support/renderApp';
import { openWorkerProfile } from '../../../test/support/workerScreens';

async function createLedgerWithEntry(values) {
    const ledger = await createLedgerWithWorker();
    await saveEntry(ledger.services, ledger.worker, TODAY, values);
    return ledger;
}

async function createLedgerWithTwoEntries() {
    const ledger = await createLedgerWithEntry({ status: 'half' });
    const { id: siteId } = await createSite(ledger.services, { name: 'Gebze' });
    await saveEntry(ledger.services, ledger.worker, TODAY, { status: 'half', siteId });
    return ledger;
}

describe('the balance', () => {
    it('says when the worker owes', async () => {
        const ledger = await createLedgerWithWorker();
        await addCash(ledger.services, 'advance', 50_000, { workerId: ledger.worker.id });

        await openWorkerProfile(ledger);

        expect(await screen.findByText('Owes you')).toBeOnTheScreen();
    });

    it('keeps a scheduled advance apart', async () => {
        const ledger = await createLedgerWithWorker();
        await addCash(ledger.services, 'advance', 50_000, {
            workerId: ledger.worker.id,
            date: '2027-04-15',
        });

        await openWorkerProfile(ledger);

        expect(await screen.findByText('Nothing owed')).toBeOnTheScreen();
        expect(screen.getByText('Scheduled advances')).toBeOnTheScreen();
    });
});

describe('the month', () => {
    it('shows an overtime day’s code', async () => {
        await openWorkerProfile(
            await createLedgerWithEntry({ status: 'overtime', overtimeHours: 2 }),
        );

        expect(await findControl('6 April · Overtime')).toHaveTextContent('6F+2');
    });

    it('counts overtime in the hours', async () => {
        await openWorkerProfile(
            await createLedgerWithEntry({ status: 'overtime', overtimeHours: 2 }),
        );

        expect(await screen.findByText('1 day · 10 h · 2 h of it overtime')).toBeOnTheScreen();
    });

    it('shows both entries of one day', async () => {
        await openWorkerProfile(await createLedgerWithTwoEntries());

        expect(await findControl('6 April · Half, Half')).toHaveTextContent('6HH');
    });

    it('marks the days of a paid settlement as locked', async () => {
        const ledger = await createLedgerWithWorker();
        await saveFullDays(ledger.services, ledger.worker, MARCH, 1);
        await settlePeriod(ledger, ledger.worker, MARCH);
        await openWorkerProfile(ledger);

        await tap('Previous month');

        expect(await findControl('1 March · Full · Paid and locked')).toBeOnTheScreen();
    });

    it('opens the entry form for a past day', async () => {
        await openWorkerProfile(await createLedgerWithWorker());

        await tap('5 April · Not marked');
        await tap(/Half$/);
        await tap('Save');

        expect(await findControl('5 April · Half')).toBeOnTheScreen();
    });

    it('offers no future day', async () => {
        await openWorkerProfile(await createLedgerWithWorker());

        expect(await findControl('6 April · Not marked')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^7 April/ })).toBeNull();
    });

    it('lists a deduction as a negative amount', async () => {
        const ledger = await createLedgerWithWorker();
        await ledger.services.adjustments.addAdjustment({
            workerId: ledger.worker.id,
            type: 'deduction',
            amountMinorUnits: 20_000,
            date: TODAY,
            reason: 'Broken drill',
        });

        await openWorkerProfile(ledger);

        expect(await findControl(/Broken drill/)).toHaveTextContent(/−₺200\.00/);
    });
});

it('sends the statement of the shown month', async () => {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);
    await openWorkerProfile(ledger);

    await tap('Previous month');
    await tap('Send statement');
    await tap('Text');

    expect(JSON.stringify(ledger.adapters.shareSheet.sharedItems)).toContain('March 2027');
});

it('lists an advance that is added from the profile', async () => {
    await openWorkerProfile(await createLedgerWithEntry());

    await tap('Add advance');
    await typeText('Amount', '400');
    await tap('Save');

    expect(await screen.findByText('−₺400.00')).toBeOnTheScreen();
});

it('dials the first number of the phone field', async () => {
    await openWorkerProfile(
        await createLedgerWithWorker({ phone: '0 (532) 123 45 67 / 0212 123 45 67' }),
    );

    await tap(/^Call/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:05321234567');
});

describe('the worker’s status', () => {
    it('deletes a worker without records', async () => {
        await openWorkerProfile(await createLedgerWithWorker());

        await tap('Delete worker');
        await tap('Delete');

        expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
    });

    it('deactivates instead of deleting a worker with records', async () => {
        const ledger = await createLedgerWithEntry();
        await openWorkerProfile(ledger);

        await tap('Delete worker');
        await tap('Deactivate');

        expect((await ledger.services.workers.getWorker(ledger.worker.id)).isActive).toBe(false);
    });

    it('puts a reactivated worker back on the default site', async () => {
        const ledger = await createLedgerWithWorker();
        await ledger.services.workers.deactivateWorker(ledger.worker.id);
        await openWorkerProfile(ledger);

        await tap('Reactivate worker');

        expect(await findControl('Remove from Çamlık')).toBeOnTheScreen();
    });
});

it('links a paid month to its earnings, and does not offer to settle it', async () => {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 2);
    await settlePeriod(ledger, ledger.worker, MARCH);
    await openWorkerProfile(ledger);

    await tap('Previous month');

    expect(await findControl('Earnings')).toBeOnTheScreen();
    expect(screen.queryByText('Settle')).toBeNull();
});
