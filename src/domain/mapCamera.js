// Web Mercator geometry. A camera is the `{ latitude, longitude, zoom }` at the centre of the map.

/** The side of a tile at its own zoom, in density-independent pixels. */
export const TILE_SIZE_DP = 256;
export const MIN_ZOOM = 2;

const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;
// Five decimals are about one metre.
const COORDINATE_DECIMAL_COUNT = 5;

function clampValue(value, min, max) {
    return Math.min(Math.max(value, min), max);
}

/** Returns the `{ x, y }` of a location in tiles at `zoom`, from the world's north-west corner. */
export function projectLocation({ latitude, longitude }, zoom) {
    const radians = clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
    return {
        x: (longitude / 360 + 0.5) * 2 ** zoom,
        y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * 2 ** zoom,
    };
}

/** Moves the centre by `offsetX` dp to the east and `offsetY` dp to the south. */
export function moveCamera(camera, offsetX, offsetY) {
    const { zoom } = camera;
    const center = projectLocation(camera, zoom);
    const x = (center.x + offsetX / TILE_SIZE_DP) / 2 ** zoom;
    const y = (center.y + offsetY / TILE_SIZE_DP) / 2 ** zoom;
    const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
    return {
        latitude: clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE),
        longitude: (x - Math.floor(x) - 0.5) * 360,
        zoom,
    };
}

/** A camera that is already past `maxZoom` can zoom out gradually, and cannot zoom in. */
export function zoomCamera(camera, zoomChange, maxZoom) {
    const upperLimit = Math.max(maxZoom, camera.zoom);
    return { ...camera, zoom: clampValue(camera.zoom + zoomChange, MIN_ZOOM, upperLimit) };
}

export function roundLocation({ latitude, longitude }) {
    return {
        latitude: Number(latitude.toFixed(COORDINATE_DECIMAL_COUNT)),
        longitude: Number(longitude.toFixed(COORDINATE_DECIMAL_COUNT)),
    };
}
