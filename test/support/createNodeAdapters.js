// Adapters for Node, with real files in `directory`. They need neither React Native nor Jest.
import { createFakeBiometrics } from '../../dev/fakes/biometrics';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeKeyStore } from '../../dev/fakes/keyStore';
import { createFakeLocationSource } from '../../dev/fakes/locationSource';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakePreferences } from '../../dev/fakes/preferences';
import { createFakeWeatherSource } from '../../dev/fakes/weatherSource';
import { idGenerator } from '../../src/adapters/idGenerator';
import { createFakeDocumentPicker } from './fakes/documentPicker';
import { createFakeFileStore } from './fakes/fileStore';
import { createNodeLedgerFile } from './fakes/ledgerFile';
import { createFakeNotifier } from './fakes/notifier';
import { createFakePdfRenderer } from './fakes/pdfRenderer';
import { createFakeShareSheet } from './fakes/shareSheet';

export const DEFAULT_NOW = '2027-04-06T08:12';

function createMemoryStorage() {
    const values = new Map();
    return {
        getItem: (key) => values.get(key) ?? null,
        setItem: (key, value) => values.set(key, value),
        removeItem: (key) => values.delete(key),
    };
}

export function createNodeAdapters({ directory, now = DEFAULT_NOW, languageTag = 'en-GB' }) {
    const clock = createFakeClock(now);
    const storage = createMemoryStorage();
    const fileStore = createFakeFileStore({ directory });
    const ledgerFile = createNodeLedgerFile(directory);
    const shareSheet = createFakeShareSheet({ fileStore });
    return {
        biometrics: createFakeBiometrics(),
        clock,
        device: { getLanguageTag: () => languageTag },
        documentPicker: createFakeDocumentPicker({ directory, fileStore, shareSheet }),
        fileStore,
        idGenerator,
        keyStore: createFakeKeyStore(storage),
        ledgerFile,
        locationSource: createFakeLocationSource(),
        network: createFakeNetwork(),
        notifier: createFakeNotifier({ clock }),
        pdfRenderer: createFakePdfRenderer({ fileStore }),
        preferences: createFakePreferences(storage),
        shareSheet,
        weatherSource: createFakeWeatherSource(),
    };
}
