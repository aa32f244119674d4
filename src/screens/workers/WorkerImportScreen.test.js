import { fireEvent, screen } from '@testing-library/react-native';

import {
    createLedger,
    createLedgerWithWorker,
    createSite,
} from '../../../test/support/createLedger';
import { findControl, flushUpdates, tap, typeText } from '../../../test/support/renderApp';
import { openWorkerList } from '../../../test/support/workerScreens';

async function previewCrew(ledger, text, sharedRate = '') {
    await openWorkerList(ledger);
    await tap('Paste a crew');
    await typeText('Crew list', text);
    await typeText('Rate for lines without one', sharedRate);
    await tap('Preview');
    return ledger;
}

async function listNames({ services }) {
    return (await services.workers.searchWorkers()).map(({ name }) => name);
}

it('adds the crew to the site, with the shared rate for a line without one', async () => {
    const ledger = await createLedger();
    await createSite(ledger.services);
    await previewCrew(ledger, 'Cem 1200\nVeli', '900');

    await tap('Add 2 workers');

    expect(await ledger.services.workers.searchWorkers()).toMatchObject([
        { name: 'Cem', rateMinorUnits: 120_000, siteNames: 'Çamlık' },
        { name: 'Veli', rateMinorUnits: 90_000, siteNames: 'Çamlık' },
    ]);
});

it('saves nothing before the preview is confirmed', async () => {
    const ledger = await previewCrew(await createLedger(), 'Cem 1200');

    expect(await listNames(ledger)).toEqual([]);
});

it('asks for a rate when no line has one', async () => {
    await previewCrew(await createLedger(), 'Cem\nVeli');

    expect(screen.getByText('The list gives no rates. Enter one for everyone.')).toBeOnTheScreen();
});

it('leaves out a line without a rate instead of saving 0', async () => {
    const ledger = await previewCrew(await createLedger(), 'Cem 1200\nVeli');

    await tap('Add 1 worker');

    expect(await listNames(ledger)).toEqual(['Cem']);
});

it('does not give a shared daily rate to an hourly line', async () => {
    await previewCrew(await createLedger(), 'Veli hourly', '900');

    expect(screen.getByText('No rate · 1')).toBeOnTheScreen();
});

it('names the line and the cause of an unreadable amount', async () => {
    await previewCrew(await createLedger(), 'Cem 1200\nVeli 1.500');

    expect(screen.getByText(/^Line 2 · Three decimals or a thousands separator/)).toBeOnTheScreen();
});

it('leaves a name that is in the ledger unselected', async () => {
    await previewCrew(await createLedgerWithWorker(), 'ALİ 1200');

    expect(await findControl(/Already in your workers/)).not.toBeChecked();
});

it('leaves a name that repeats in the list unselected', async () => {
    await previewCrew(await createLedger(), 'Cem Öztürk 1200\ncem ozturk 1200');

    expect(await findControl(/Same name as line 1/)).not.toBeChecked();
});

it('adds a duplicate that the user selects', async () => {
    const ledger = await previewCrew(await createLedgerWithWorker(), 'Ali 1200');

    await tap(/Already in your workers/);
    await tap('Add 1 worker');

    expect(await listNames(ledger)).toEqual(['Ali', 'Ali']);
});

it('previews the list again after an edit', async () => {
    await previewCrew(await createLedger(), 'Cem 1200');

    await tap('Edit the list');
    await typeText('Crew list', 'Cem 1200\nVeli 900');
    await tap('Preview');

    expect(await findControl('Add 2 workers')).toBeOnTheScreen();
});

it('adds the crew once on a double tap', async () => {
    const ledger = await previewCrew(await createLedger(), 'Cem 1200');
    const addButton = await findControl('Add 1 worker');

    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await flushUpdates();

    expect(await listNames(ledger)).toEqual(['Cem']);
});

it('refuses over 1,000 workers', async () => {
    await previewCrew(await createLedger(), 'Cem 1200\n'.repeat(1001));

    expect(screen.getByText('Add at most 1,000 workers at a time.')).toBeOnTheScreen();
});

it('opens from the new-worker form', async () => {
    await openWorkerList(await createLedger());
    await tap('Add worker');

    await tap('Paste a crew');

    expect(await screen.findByLabelText('Crew list')).toBeOnTheScreen();
});
