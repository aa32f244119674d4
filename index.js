// The phone's entry point: passes the real adapters to createApp.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { biometrics } from './src/adapters/biometrics';
import { clock } from './src/adapters/clock';
import { DatePicker } from './src/adapters/DatePicker';
import { device } from './src/adapters/device';
import { documentPicker } from './src/adapters/documentPicker';
import { fileStore } from './src/adapters/fileStore';
import { idGenerator } from './src/adapters/idGenerator';
import { keyStore } from './src/adapters/keyStore';
import { ledgerFile } from './src/adapters/ledgerFile';
import { LocationMap } from './src/adapters/LocationMap';
import { locationSource } from './src/adapters/locationSource';
import { network } from './src/adapters/network';
import { notifier } from './src/adapters/notifier';
import { pdfRenderer } from './src/adapters/pdfRenderer';
import { preferences } from './src/adapters/preferences';
import { shareSheet } from './src/adapters/shareSheet';
import { weatherSource } from './src/adapters/weatherSource';
import { createApp } from './src/App';

const App = createApp({
    biometrics,
    clock,
    DatePicker,
    device,
    documentPicker,
    fileStore,
    idGenerator,
    keyStore,
    ledgerFile,
    LocationMap,
    locationSource,
    network,
    notifier,
    pdfRenderer,
    preferences,
    shareSheet,
    weatherSource,
});

AppRegistry.registerComponent(appName, () => App);
