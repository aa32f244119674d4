import { fireEvent, screen } from '@testing-library/react-native';
import MapView, { LocalTile } from 'react-native-maps';

import { renderMap } from '../../test/support/renderMap';
import { LocationMap } from './LocationMap.ios';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { MainBundleDir: '/Kalfa.app' } } }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const ANKARA = { latitude: 39.93, longitude: 32.86 };
const IZMIR = { latitude: 38.42, longitude: 27.14 };
const PARIS = { latitude: 48.86, longitude: 2.35 };

function openMap() {
    const getCamera = renderMap(LocationMap, { ...ANKARA, zoom: 7 });
    const mapView = screen.UNSAFE_getByType(MapView);
    fireEvent(screen.getByLabelText('Map'), 'mapReady');
    const animateToRegion = jest.spyOn(mapView.instance, 'animateToRegion').mockImplementation();
    const { longitudeDelta } = mapView.props.initialRegion;
    const endGestureAt = (location) =>
        fireEvent(mapView, 'regionChangeComplete', { ...location, longitudeDelta });
    return { getCamera, animateToRegion, longitudeDelta, endGestureAt };
}

it('gives LocalTile an absolute path in the app bundle and the tile size', () => {
    openMap();

    expect(screen.UNSAFE_getByType(LocalTile).props).toEqual({
        pathTemplate: '/Kalfa.app/tiles/{z}/{x}/{y}.png',
        tileSize: 512,
    });
});

it('reports the camera at which a gesture ends', () => {
    const { getCamera, endGestureAt } = openMap();

    endGestureAt(IZMIR);

    expect(getCamera()).toEqual({ ...IZMIR, zoom: 7 });
});

it('does not send a reported region back to the map', () => {
    const { animateToRegion, endGestureAt } = openMap();

    endGestureAt(IZMIR);

    expect(animateToRegion).not.toHaveBeenCalled();
});

it('halves the region on Zoom in', () => {
    const { animateToRegion, longitudeDelta } = openMap();

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(animateToRegion.mock.calls[0][0].longitudeDelta).toBe(longitudeDelta / 2);
});

it('zooms out when a gesture ends where the zoom has no tiles', () => {
    const { animateToRegion, longitudeDelta, endGestureAt } = openMap();

    endGestureAt(PARIS);

    expect(animateToRegion.mock.calls[0][0].longitudeDelta).toBe(longitudeDelta * 2 ** 4);
});
