import { MIN_ZOOM, moveCamera, projectLocation, zoomCamera } from './mapCamera';

const CAMERA = { latitude: 41.0082, longitude: 28.9784, zoom: 9 };

it('projects İstanbul into tile 297, 191 at zoom 9', () => {
    const { x, y } = projectLocation(CAMERA, 9);

    expect([Math.floor(x), Math.floor(y)]).toEqual([297, 191]);
});

it('returns to the start after opposite moves', () => {
    const camera = moveCamera(moveCamera(CAMERA, 300, -500), -300, 500);

    expect(camera).toEqual({
        latitude: expect.closeTo(CAMERA.latitude, 8),
        longitude: expect.closeTo(CAMERA.longitude, 8),
        zoom: 9,
    });
});

it('wraps the longitude at the antimeridian', () => {
    const camera = moveCamera({ latitude: 0, longitude: 170, zoom: 2 }, 256, 0);

    expect(camera.longitude).toBeCloseTo(-100);
});

it('stops at the northern edge of the map', () => {
    expect(moveCamera({ ...CAMERA, zoom: 2 }, 0, -5000).latitude).toBe(85);
});

it.each([
    { zoomChange: 5, maxZoom: 10, expected: 10 },
    { zoomChange: -20, maxZoom: 10, expected: MIN_ZOOM },
    { zoomChange: -1, maxZoom: 6, expected: 8 },
    { zoomChange: 1, maxZoom: 6, expected: 9 },
])('zooms from 9 by $zoomChange to $expected with maxZoom=$maxZoom', (row) => {
    expect(zoomCamera(CAMERA, row.zoomChange, row.maxZoom).zoom).toBe(row.expected);
});
