import { screen } from '@testing-library/react-native';

import { addCash, createLedger } from '../../../test/support/createLedger';
import { renderApp, tap, typeText } from '../../../test/support/renderApp';

async function openSettings() {
    const ledger = await createLedger();
    await addCash(ledger.services, 'income', 125_050);
    await renderApp(ledger);
    await tap('Settings');
    return ledger;
}

async function saveMultiplier(text) {
    await tap(/^Default overtime multiplier:/);
    await typeText('Multiplier', text);
    await tap('Save');
}

const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

describe('language', () => {
    it('applies at once', async () => {
        await openSettings();

        await tap('Language: English');
        await tap('Türkçe');

        expect(screen.getByText('Ayarlar')).toBeOnTheScreen();
    });

    it('is kept for the next launch', async () => {
        const ledger = await openSettings();
        await tap('Language: English');
        await tap('Türkçe');
        screen.unmount();

        await renderApp(ledger);

        expect(screen.getByText('Kasa bakiyesi')).toBeOnTheScreen();
    });

    it('stays, with the cause shown, when it cannot be stored', async () => {
        const { adapters } = await openSettings();
        adapters.preferences.setItem = () => Promise.reject(new Error('no space left on device'));

        await tap('Language: English');
        await tap('Türkçe');

        expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    });
});

describe('currency', () => {
    async function chooseEuro() {
        await openSettings();
        await tap('Currency: ₺ TRY');
        await tap('Euro');
    }

    it('says that nothing is converted', async () => {
        await chooseEuro();

        expect(
            screen.getByText(/^Nothing is converted.*₺1,000.00 becomes €1,000.00/),
        ).toBeOnTheScreen();
    });

    it('relabels the same amounts after the confirmation', async () => {
        await chooseEuro();

        await tap('Change currency');
        await tap('Back');

        expect(screen.getByText('€1,250.50')).toBeOnTheScreen();
    });

    it('stays when the confirmation is cancelled', async () => {
        await chooseEuro();

        await tap('Cancel');

        expect(screen.getByText('₺ TRY')).toBeOnTheScreen();
    });
});

describe('default overtime multiplier', () => {
    it('accepts a decimal comma', async () => {
        await openSettings();

        await saveMultiplier('1,75');

        expect(screen.getByText('×1.75')).toBeOnTheScreen();
    });

    it.each([
        ['3.01', 'Enter a multiplier from 1 to 3.'],
        ['', 'Enter a number.'],
    ])('refuses "%s"', async (text, message) => {
        await openSettings();

        await saveMultiplier(text);

        expect(screen.getByText(message)).toBeOnTheScreen();
    });
});

describe('app lock', () => {
    it('turns on after a successful prompt', async () => {
        await openSettings();

        await tap('App lock');

        expect(getLockSwitch()).toBeChecked();
    });

    it.each(['cancelled', 'lockedOut', 'noCredential'])('stays off after %s', async (mode) => {
        const { adapters } = await openSettings();
        adapters.biometrics.mode = mode;

        await tap('App lock');

        expect(getLockSwitch()).not.toBeChecked();
    });

    it('stays on when the prompt to turn it off is cancelled', async () => {
        const { adapters } = await openSettings();
        await tap('App lock');
        adapters.biometrics.mode = 'cancelled';

        await tap('App lock');

        expect(getLockSwitch()).toBeChecked();
    });
});

it('credits the data, the font and the icons in About', async () => {
    await openSettings();

    await tap('About');

    expect(
        screen.getAllByText(/by Open-Meteo.com|Natural Earth|GeoNames|Inter typeface|Feather/),
    ).toHaveLength(5);
});
