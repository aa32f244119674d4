import { screen } from '@testing-library/react-native';

import {
    chooseSite,
    createLedgerWithCrew,
    listStoredEntries,
    openAttendanceTable,
} from '../../../../test/support/attendance';
import { saveEntry, TODAY } from '../../../../test/support/createLedger';
import { findControl, tap, typeText } from '../../../../test/support/renderApp';

const DATE = '2027-04-02';

async function openEntryForm(ledger) {
    await openAttendanceTable(ledger);
    await tap(/^Ali · 2 April/);
}

async function openStoredEntry(entry) {
    const ledger = await createLedgerWithCrew();
    await saveEntry(ledger.services, ledger.worker, DATE, entry);
    await openEntryForm(ledger);
    return ledger;
}

function listEntriesOfAli(ledger) {
    return listStoredEntries(ledger, ledger.worker, DATE);
}

it('shows an edit in the table after the save', async () => {
    await openStoredEntry();

    await tap('Ali: Half');
    await tap('Save');

    expect(await findControl('Ali · 2 April · Half')).toBeOnTheScreen();
});

it('stores a note', async () => {
    const ledger = await openStoredEntry();

    await typeText('Ali: Note', 'Came late');
    await tap('Save');

    expect(await listEntriesOfAli(ledger)).toMatchObject([{ note: 'Came late' }]);
});

it('creates an entry at the site that the worker was assigned to on that date', async () => {
    const ledger = await createLedgerWithCrew();
    const move = { siteId: ledger.otherSite.id, fromDate: TODAY };
    await ledger.services.assignments.assignWorker(ledger.worker.id, move);
    await openEntryForm(ledger);

    await tap('Ali: Full');
    await tap('Save');

    expect(await listEntriesOfAli(ledger)).toMatchObject([{ siteName: 'Çamlık' }]);
});

it('creates an entry in the project that the table is filtered by', async () => {
    const ledger = await createLedgerWithCrew();
    const { services, site, worker } = ledger;
    const project = await services.projects.createProject(site.id, { name: 'Block A' });
    await saveEntry(services, worker, TODAY, { projectId: project.id });
    await openAttendanceTable(ledger);
    await chooseSite('Çamlık');
    await tap(/^Project:/);
    await tap('Block A');

    await tap(/^Ali · 2 April/);
    await tap('Ali: Full');
    await tap('Save');

    expect(await listEntriesOfAli(ledger)).toMatchObject([{ projectId: project.id }]);
});

it('asks for a status before it creates an entry', async () => {
    await openEntryForm(await createLedgerWithCrew());

    await tap('Save');

    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
});

it('edits only the chosen one of two entries', async () => {
    const ledger = await createLedgerWithCrew();
    const { services, worker, otherSite } = ledger;
    await saveEntry(services, worker, DATE, { status: 'half' });
    await saveEntry(services, worker, DATE, { status: 'half', siteId: otherSite.id });
    await openEntryForm(ledger);

    await screen.findByText('Ali: which entry?');
    await tap('Gebze');
    await tap('Ali: Absent');
    await tap('Save');

    expect(await listEntriesOfAli(ledger)).toMatchObject([
        { siteName: 'Çamlık', status: 'half' },
        { siteName: 'Gebze', status: 'absent' },
    ]);
});

it('adds an entry at another site', async () => {
    const ledger = await openStoredEntry({ status: 'half' });

    await tap('Add at another site');
    await tap('Gebze');
    await tap('Ali: Half');
    await tap('Save');

    expect(await listEntriesOfAli(ledger)).toHaveLength(2);
});

it('names the record and the amount before it deletes', async () => {
    await openStoredEntry();

    await tap('Delete entry');

    expect(screen.getByText(/^Ali, 2 Apr 2027, Çamlık: Full\. ₺1,000\.00/)).toBeOnTheScreen();
});

it('empties the cell of a deleted entry', async () => {
    await openStoredEntry();

    await tap('Delete entry');
    await tap('Delete');

    expect(await findControl('Ali · 2 April · Not marked')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
    await openStoredEntry();

    await tap('Ali: Leave');
    await tap('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
