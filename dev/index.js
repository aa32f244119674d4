// The preview's entry point: passes fakes to the same createApp as the phone.
//
// Address parameters: `data` replaces the ledger with a sample data set or a benchmark ledger,
// `locale` is the device's language, `now` sets the clock, and a fake's name sets its mode.
import featherUrl from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { AppRegistry } from 'react-native';

import { LEDGER_PROFILES } from '../bench/ledgerProfiles';
import { seedLedger } from '../bench/seed/seedLedger';
import { createApp } from '../src/App';
import { createServiceContext, createServices } from '../src/services';
import { FONT_FAMILIES } from '../src/theme/tokens';
import { createPreviewAdapters } from './createPreviewAdapters';
import { DATA_SETS } from './sampleData';

async function loadFonts() {
    const fontUrls = Object.values(FONT_FAMILIES).map((family) => [
        family,
        new URL(`../src/assets/fonts/${family}.ttf`, import.meta.url).href,
    ]);
    const faces = [...fontUrls, ['Feather', featherUrl]].map(([family, url]) =>
        new FontFace(family, `url(${url})`).load(),
    );
    (await Promise.all(faces)).forEach((face) => document.fonts.add(face));
}

async function replaceLedger(adapters, dataSetName) {
    localStorage.clear();
    const storage = await navigator.storage.getDirectory();
    for await (const name of storage.keys()) {
        await storage.removeEntry(name, { recursive: true });
    }
    const context = createServiceContext(adapters);
    await createServices(context).ledger.openLedger();
    // One SQL transaction holds the whole data set, because a browser commit is slow.
    await context.database.runInTransaction((connection) => {
        const runInline = (callback) => callback(connection);
        const database = { runExclusive: runInline, runInTransaction: runInline };
        const inlineContext = { ...context, database };
        const services = createServices(inlineContext);
        return dataSetName in LEDGER_PROFILES
            ? seedLedger(services, inlineContext, LEDGER_PROFILES[dataSetName], 1)
            : DATA_SETS[dataSetName](services, inlineContext);
    });
    await context.database.close();
}

async function startPreview() {
    const url = new URL(location.href);
    const adapters = createPreviewAdapters(url.searchParams);
    await loadFonts();
    if (url.searchParams.has('data')) {
        await replaceLedger(adapters, url.searchParams.get('data'));
        url.searchParams.delete('data');
        history.replaceState(null, '', url);
    }
    for (const [name, mode] of url.searchParams) {
        if (adapters[name]?.modes) {
            adapters[name].mode = mode;
        }
    }
    window.previewAdapters = adapters;
    window.parent.dispatchEvent(new Event('previewStarted'));

    const App = createApp(adapters);
    AppRegistry.registerComponent('Kalfa', () => App);
    AppRegistry.runApplication('Kalfa', { rootTag: document.getElementById('root') });
}

startPreview();
