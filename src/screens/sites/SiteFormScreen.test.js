import { screen } from '@testing-library/react-native';

import { createLedger } from '../../../test/support/createLedger';
import { pickDate, renderApp, tap, typeText } from '../../../test/support/renderApp';

async function openNewSiteForm() {
    const ledger = await createLedger();
    await renderApp(ledger);
    await tap('Create your first site');
    return ledger;
}

it('shows a saved site on Home', async () => {
    await openNewSiteForm();

    await typeText('Name', '  Çamlık   Evleri ');
    await tap('Save');

    expect(await screen.findByText('Çamlık Evleri')).toBeOnTheScreen();
});

it('refuses an end date before the start date', async () => {
    await openNewSiteForm();

    await typeText('Name', 'Çamlık');
    await pickDate(/^End date:/, '2027-01-01');
    await tap('Save');

    expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
});

it('asks before discarding typed input', async () => {
    await openNewSiteForm();

    await typeText('Name', 'Çamlık');
    await tap('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
