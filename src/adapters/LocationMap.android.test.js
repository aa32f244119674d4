import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderMap } from '../../test/support/renderMap';
import { LocationMap } from './LocationMap.android';

const ANKARA = { latitude: 39.93, longitude: 32.86 };
const PARIS = { latitude: 48.86, longitude: 2.35 };
const DEGREES_PER_DP_AT_ZOOM_7 = 360 / (256 * 2 ** 7);

function openMap(camera) {
    const getCamera = renderMap(LocationMap, camera);
    const layout = { width: 360, height: 400 };
    fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout } });
    return getCamera;
}

function fireGesture(testId, events) {
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function listTileUris() {
    return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
}

it('loads tiles from the APK assets', () => {
    openMap({ ...ANKARA, zoom: 7 });

    expect(listTileUris()).toContain('asset:/tiles/7/75/48.png');
});

it('scales up a world tile outside the detailed region', () => {
    openMap({ ...PARIS, zoom: 6 });

    expect(listTileUris()).toEqual(['asset:/tiles/4/7/5.png', 'asset:/tiles/4/8/5.png']);
});

it('moves the centre west on a drag to the right', () => {
    const getCamera = openMap({ ...ANKARA, zoom: 7 });

    fireGesture('mapPan', [{ translationX: 0 }, { translationX: 0 }, { translationX: 100 }]);

    expect(getCamera().longitude).toBeCloseTo(ANKARA.longitude - 100 * DEGREES_PER_DP_AT_ZOOM_7);
});

it('zooms in one level on a pinch that doubles the scale', () => {
    const getCamera = openMap({ ...ANKARA, zoom: 7 });

    fireGesture('mapPinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    expect(getCamera().zoom).toBe(8);
});

it('centres on a tapped point', () => {
    const getCamera = openMap({ ...ANKARA, zoom: 7 });

    fireGesture('mapTap', [{ state: State.ACTIVE, x: 280, y: 200 }]);

    expect(getCamera().longitude).toBeCloseTo(ANKARA.longitude + 100 * DEGREES_PER_DP_AT_ZOOM_7);
});

it('zooms out one level with the button', () => {
    const getCamera = openMap({ ...ANKARA, zoom: 7 });

    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

    expect(getCamera().zoom).toBe(6);
});

it('disables Zoom in at the highest zoom', () => {
    openMap({ ...ANKARA, zoom: 10 });

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
});
