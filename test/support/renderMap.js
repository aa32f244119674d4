// Renders a map adapter that owns its camera.
import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '../../src/i18n';

/** Returns the function that reads the current camera. */
export function renderMap(LocationMap, initialCamera) {
    let currentCamera;
    function StatefulMap() {
        const [camera, setCamera] = useState(initialCamera);
        currentCamera = camera;
        return <LocationMap camera={camera} onCameraChange={setCamera} />;
    }
    render(
        <GestureHandlerRootView>
            <I18nextProvider i18n={i18n}>
                <StatefulMap />
            </I18nextProvider>
        </GestureHandlerRootView>,
    );
    return () => currentCamera;
}
