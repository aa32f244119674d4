import { screen } from '@testing-library/react-native';

import {
    createLedger,
    createLedgerWithWorker,
    createSite,
    TODAY,
} from '../../../test/support/createLedger';
import { findControl, tap, typeText } from '../../../test/support/renderApp';
import { openWorkerList, openWorkerProfile } from '../../../test/support/workerScreens';

async function openNewWorkerForm(ledger) {
    await openWorkerList(ledger);
    await tap('Add worker');
}

async function loadOnlyProfile({ services }) {
    const [worker] = await services.workers.searchWorkers();
    return services.workerProfile.loadWorkerProfile(worker.id);
}

async function createTwoSites() {
    const ledger = await createLedgerWithWorker();
    const lastSite = await createSite(ledger.services, { name: 'Gebze' });
    await ledger.services.settings.setLastSiteId(lastSite.id);
    return ledger;
}

it('saves the typed details and pay terms', async () => {
    const ledger = await createLedger();
    await openNewWorkerForm(ledger);

    await typeText('Name', 'Ali');
    await tap('Hourly');
    await typeText('Hourly rate', '150,50');
    await typeText('Standard hours', '7,5');
    await typeText('Overtime multiplier', '2');
    await typeText('Phone', '0532 123 45 67');
    await typeText('Notes', 'Carpenter');
    await tap('Save');

    expect(await loadOnlyProfile(ledger)).toMatchObject({
        worker: { name: 'Ali', phone: '0532 123 45 67', notes: 'Carpenter', startDate: TODAY },
        payTerms: {
            payBasis: 'hourly',
            rateMinorUnits: 15_050,
            standardHours: 7.5,
            overtimeMultiplier: 2,
        },
    });
});

it('saves "Owes me" as a negative opening balance', async () => {
    const ledger = await createLedger();
    await openNewWorkerForm(ledger);

    await typeText('Name', 'Ali');
    await typeText('Daily rate', '1000');
    await typeText('Opening balance', '2500');
    await tap('Owes me');
    await tap('Save');

    expect((await loadOnlyProfile(ledger)).balanceMinorUnits).toBe(-250_000);
});

it('refuses a worker without a rate', async () => {
    await openNewWorkerForm(await createLedger());

    await typeText('Name', 'Ali');
    await tap('Save');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

it('starts with the multiplier from Settings', async () => {
    const ledger = await createLedger();
    await ledger.services.settings.updateSettings({ defaultOvertimeMultiplier: 1.75 });

    await openNewWorkerForm(ledger);

    expect(screen.getByLabelText('Overtime multiplier')).toHaveDisplayValue('1.75');
});

it('starts with the only site', async () => {
    await openNewWorkerForm(await createLedgerWithWorker());

    expect(await findControl('Default site: Çamlık')).toBeOnTheScreen();
});

it('starts with the last chosen site', async () => {
    await openNewWorkerForm(await createTwoSites());

    expect(await findControl('Default site: Gebze')).toBeOnTheScreen();
});

it('prefers the list’s site filter to the last chosen site', async () => {
    await openWorkerList(await createTwoSites());
    await tap('Site: All sites');
    await tap('Çamlık');

    await tap('Add worker');

    expect(await findControl('Default site: Çamlık')).toBeOnTheScreen();
});

it('warns about a name that is taken', async () => {
    await openNewWorkerForm(await createLedgerWithWorker());

    await typeText('Name', 'ALİ');
    await typeText('Daily rate', '1000');
    await tap('Save');

    expect(screen.getByText('Same name')).toBeOnTheScreen();
});

it('shows an edited name on the profile', async () => {
    await openWorkerProfile(await createLedgerWithWorker());

    await tap('Edit worker');
    await typeText('Name', 'Ali Usta');
    await tap('Save');

    expect(await screen.findByRole('heading', { name: 'Ali Usta' })).toBeOnTheScreen();
});
