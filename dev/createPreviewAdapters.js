// The preview's adapters. A fake with `modes` gets a control beside the phone frame.
import { idGenerator } from '../src/adapters/idGenerator';
import { createFakeNotifier } from '../test/support/fakes/notifier';
import { createFakeBiometrics } from './fakes/biometrics';
import { createFakeClock } from './fakes/clock';
import { FakeDatePicker } from './fakes/DatePicker';
import { createFakeDocumentPicker } from './fakes/documentPicker';
import { createFakeFileStore } from './fakes/fileStore';
import { createFakeKeyStore } from './fakes/keyStore';
import { createFakeLedgerFile } from './fakes/ledgerFile';
import { FakeLocationMap } from './fakes/LocationMap';
import { createFakeLocationSource } from './fakes/locationSource';
import { createFakeNetwork } from './fakes/network';
import { createFakePdfRenderer } from './fakes/pdfRenderer';
import { createFakePreferences } from './fakes/preferences';
import { createFakeShareSheet } from './fakes/shareSheet';
import { createFakeWeatherSource } from './fakes/weatherSource';

export function createPreviewAdapters(parameters) {
    const clock = createFakeClock(parameters.get('now'));
    const fileStore = createFakeFileStore();
    const ledgerFile = createFakeLedgerFile({ fileStore });
    const shareSheet = createFakeShareSheet({ fileStore });
    return {
        biometrics: createFakeBiometrics(),
        clock,
        DatePicker: FakeDatePicker,
        device: { getLanguageTag: () => parameters.get('locale') ?? navigator.language },
        documentPicker: createFakeDocumentPicker({ fileStore, shareSheet }),
        fileStore,
        idGenerator,
        keyStore: createFakeKeyStore(localStorage),
        ledgerFile,
        LocationMap: FakeLocationMap,
        locationSource: createFakeLocationSource(),
        network: createFakeNetwork(),
        notifier: createFakeNotifier({ clock }),
        pdfRenderer: createFakePdfRenderer({ fileStore }),
        preferences: createFakePreferences(localStorage),
        shareSheet,
        weatherSource: createFakeWeatherSource(),
    };
}
