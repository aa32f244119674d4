import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { MIN_ZOOM } from './mapCamera';
import {
    getMaxTileZoom,
    getTilePath,
    getTileRange,
    listTilesInRange,
    listVisibleTiles,
    MAX_TILE_ZOOM,
} from './mapTiles';

const TILE_DIRECTORY = path.resolve(__dirname, '../assets/tiles');
const TILE_PATHS = fs
    .readdirSync(TILE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.png'))
    .map((filePath) => filePath.replaceAll(path.sep, '/'));
const VIEW_SIZE = { width: 390, height: 600 };

const generateNumber = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const generateCamera = (latitudeRange, longitudeRange) =>
    fc.record({
        latitude: generateNumber(...latitudeRange),
        longitude: generateNumber(...longitudeRange),
        zoom: generateNumber(MIN_ZOOM, MAX_TILE_ZOOM + 1),
    });
const CAMERAS = fc.oneof(
    generateCamera([-85, 85], [-180, 180]),
    generateCamera([34, 44], [24, 47]),
);

it('bundles exactly the tiles of each zoom range', () => {
    const expectedPaths = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) =>
        listTilesInRange(zoom, getTileRange(zoom)).map(getTilePath),
    ).flat();

    expect([...TILE_PATHS].sort()).toEqual(expectedPaths.sort());
});

it('bundles under 3 MB of tiles', () => {
    const sizes = TILE_PATHS.map((filePath) => fs.statSync(`${TILE_DIRECTORY}/${filePath}`).size);

    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(3_000_000);
});

it('lists only bundled tiles for any camera', () => {
    fc.assert(
        fc.property(CAMERAS, (camera) => {
            const paths = listVisibleTiles(camera, VIEW_SIZE).map(getTilePath);
            expect(paths.filter((tilePath) => !TILE_PATHS.includes(tilePath))).toEqual([]);
        }),
    );
});

it('covers the full width of the view for any camera', () => {
    fc.assert(
        fc.property(CAMERAS, generateNumber(0, VIEW_SIZE.width), (camera, x) => {
            const y = VIEW_SIZE.height / 2;
            const isCovered = listVisibleTiles(camera, VIEW_SIZE).some(
                ({ left, top, size }) =>
                    x >= left && x <= left + size && y >= top && y <= top + size,
            );
            expect(isCovered).toBe(true);
        }),
    );
});

it.each([
    ['Edirne', 41.68, 26.56, 9],
    ['Hakkâri', 37.57, 43.74, 9],
    ['Paris', 48.86, 2.35, 4],
])('finds the highest tile zoom at %s', (_name, latitude, longitude, expected) => {
    expect(getMaxTileZoom({ latitude, longitude })).toBe(expected);
});
