// Which tiles the app bundles, and which of them a camera shows. A tile is `{ zoom, x, y }`.
import { projectLocation, TILE_SIZE_DP } from './mapCamera';

export const TILE_IMAGE_SIZE_PX = 512;
export const WORLD_MAX_TILE_ZOOM = 4;
export const MAX_TILE_ZOOM = 9;

// Türkiye, the only region with tiles past WORLD_MAX_TILE_ZOOM.
const REGION_NORTH_WEST = { latitude: 42.2, longitude: 25.6 };
const REGION_SOUTH_EAST = { latitude: 35.8, longitude: 44.9 };

function getTileAt(location, zoom) {
    const { x, y } = projectLocation(location, zoom);
    return { zoom, x: Math.floor(x), y: Math.floor(y) };
}

/** Returns the inclusive `{ minX, minY, maxX, maxY }` of the bundled tiles at `zoom`. */
export function getTileRange(zoom) {
    if (zoom <= WORLD_MAX_TILE_ZOOM) {
        return { minX: 0, minY: 0, maxX: 2 ** zoom - 1, maxY: 2 ** zoom - 1 };
    }
    const first = getTileAt(REGION_NORTH_WEST, zoom);
    const last = getTileAt(REGION_SOUTH_EAST, zoom);
    // At its lowest zoom the region is smaller than a screen, so it gets a margin of one tile.
    const margin = zoom === WORLD_MAX_TILE_ZOOM + 1 ? 1 : 0;
    return {
        minX: first.x - margin,
        minY: first.y - margin,
        maxX: last.x + margin,
        maxY: last.y + margin,
    };
}

export function listTilesInRange(zoom, { minX, minY, maxX, maxY }) {
    const tiles = [];
    for (let y = minY; y <= maxY; y += 1) {
        for (let x = minX; x <= maxX; x += 1) {
            tiles.push({ zoom, x, y });
        }
    }
    return tiles;
}

/** A column index continues past the antimeridian. Returns it within the world. */
function wrapColumn({ zoom, x }) {
    return x - Math.floor(x / 2 ** zoom) * 2 ** zoom;
}

/** Returns the path of a tile's image, relative to the tile directory. */
export function getTilePath(tile) {
    return `${tile.zoom}/${wrapColumn(tile)}/${tile.y}.png`;
}

/** Returns `tile` if it is bundled, or else its nearest bundled ancestor. */
function findBundledTile(tile) {
    const { zoom, x, y } = tile;
    const { minX, minY, maxX, maxY } = getTileRange(zoom);
    const isInRegion = x >= minX && x <= maxX && y >= minY && y <= maxY;
    return zoom <= WORLD_MAX_TILE_ZOOM || isInRegion
        ? tile
        : findBundledTile({ zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) });
}

/** Returns the highest zoom that has a tile at `location`. */
export function getMaxTileZoom(location) {
    return findBundledTile(getTileAt(location, MAX_TILE_ZOOM)).zoom;
}

/**
 * Returns the tiles that cover a view of `width` × `height` dp, lowest zoom first. Each has a
 * unique `key`, and its `left`, `top` and `size` in the view.
 */
export function listVisibleTiles(camera, { width, height }) {
    const getTileSize = (tileZoom) => TILE_SIZE_DP * 2 ** (camera.zoom - tileZoom);
    const zoom = Math.min(Math.round(camera.zoom), MAX_TILE_ZOOM);
    const center = projectLocation(camera, zoom);
    const halfWidth = width / 2 / getTileSize(zoom);
    const halfHeight = height / 2 / getTileSize(zoom);
    const tiles = listTilesInRange(zoom, {
        minX: Math.floor(center.x - halfWidth),
        maxX: Math.floor(center.x + halfWidth),
        minY: Math.max(Math.floor(center.y - halfHeight), 0),
        maxY: Math.min(Math.floor(center.y + halfHeight), 2 ** zoom - 1),
    }).map(findBundledTile);
    const tilesByKey = new Map(tiles.map((tile) => [`${tile.zoom}/${tile.x}/${tile.y}`, tile]));
    return Array.from(tilesByKey, ([key, tile]) => {
        const origin = projectLocation(camera, tile.zoom);
        const size = getTileSize(tile.zoom);
        const left = width / 2 + (tile.x - origin.x) * size;
        const top = height / 2 + (tile.y - origin.y) * size;
        return { ...tile, key, left, top, size };
    }).sort((first, second) => first.zoom - second.zoom);
}
