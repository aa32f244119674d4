import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createLedger } from '../../../test/support/createLedger';
import { flushUpdates, renderApp, tap, typeText } from '../../../test/support/renderApp';
import { suspendCalls } from '../../../test/support/weatherFixtures';

const MAP_CENTER = { latitude: 39, longitude: 34 };

async function openSiteForm(gpsMode = 'granted') {
    const ledger = await createLedger();
    const { locationSource } = ledger.adapters;
    locationSource.mode = gpsMode;
    await renderApp(ledger);
    await tap('Create your first site');
    await typeText('Name', 'Çamlık');

    async function saveAndGetLocation() {
        await tap('Save');
        const [site] = await ledger.services.sites.listSites();
        return site.location;
    }
    return { locationSource, saveAndGetLocation };
}

it('saves the GPS position, rounded to five decimals', async () => {
    const { saveAndGetLocation } = await openSiteForm();

    await tap('Use my location');

    expect(await saveAndGetLocation()).toEqual({ latitude: 40.99012, longitude: 29.02905 });
});

it('saves no location after Clear', async () => {
    const { saveAndGetLocation } = await openSiteForm();
    await tap('Use my location');

    await tap('Clear Location');

    expect(await saveAndGetLocation()).toBeNull();
});

it('keeps the chosen point when the map is cancelled', async () => {
    await openSiteForm();
    await tap('Use my location');

    await tap(/^Location:/);
    await tap('Cancel');

    expect(screen.getByText(/^40\.9901° N, 29\.029\d° E$/)).toBeOnTheScreen();
});

it('saves a point from the map after the permission is denied', async () => {
    const { saveAndGetLocation } = await openSiteForm('denied');

    await tap('Use my location');
    await tap('Use this point');

    expect(await saveAndGetLocation()).toEqual(MAP_CENTER);
});

it('saves no location when the map is skipped after a denial', async () => {
    const { saveAndGetLocation } = await openSiteForm('denied');

    await tap('Use my location');
    await tap('Skip');

    expect(await saveAndGetLocation()).toBeNull();
});

it('links to the system settings after a denial', async () => {
    await openSiteForm('denied');

    await tap('Use my location');
    await tap('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
});

it.each([
    ['denied', /^Location permission is off/],
    ['unavailable', /^Your location is unavailable/],
    ['timeout', /^No GPS signal/],
])('names the cause when GPS fails with %s', async (mode, expectedMessage) => {
    await openSiteForm(mode);

    await tap('Use my location');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps a point from the map when a GPS fix arrives later', async () => {
    const { locationSource, saveAndGetLocation } = await openSiteForm();
    const request = suspendCalls(locationSource, 'getCurrentLocation');
    await tap('Use my location');
    await tap(/^Location:/);
    await tap('Use this point');

    request.release();
    await flushUpdates();

    expect(await saveAndGetLocation()).toEqual(MAP_CENTER);
});
