// Renders the bundled map tiles into src/assets/tiles/. Usage: npm run tiles
import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {
    getTilePath,
    getTileRange,
    listTilesInRange,
    MAX_TILE_ZOOM,
    TILE_IMAGE_SIZE_PX,
} from '../../src/domain/mapTiles';
import { drawZoomLevel } from './drawZoomLevel';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/tiles');
const PNG_OPTIONS = { colours: 16, dither: 0, compressionLevel: 9, effort: 10 };

/** Draws `zoom` as one image and cuts it up, so that labels continue across tile edges. */
async function renderZoomLevel(zoom) {
    const range = getTileRange(zoom);
    const svg = Buffer.from(await drawZoomLevel(zoom, range));
    const { data, info } = await sharp(svg, { unlimited: true })
        .removeAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    fs.rmSync(path.join(OUTPUT_DIRECTORY, String(zoom)), { recursive: true, force: true });
    const tiles = listTilesInRange(zoom, range);
    let byteCount = 0;
    for (const tile of tiles) {
        const filePath = path.join(OUTPUT_DIRECTORY, getTilePath(tile));
        fs.mkdirSync(path.dirname(filePath), { recursive: true });
        const { size } = await sharp(data, { raw: info })
            .extract({
                left: (tile.x - range.minX) * TILE_IMAGE_SIZE_PX,
                top: (tile.y - range.minY) * TILE_IMAGE_SIZE_PX,
                width: TILE_IMAGE_SIZE_PX,
                height: TILE_IMAGE_SIZE_PX,
            })
            .png(PNG_OPTIONS)
            .toFile(filePath);
        byteCount += size;
    }
    console.log(`zoom ${zoom}: ${tiles.length} tiles, ${byteCount} bytes`);
    return byteCount;
}

async function renderTiles() {
    let byteCount = 0;
    for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom += 1) {
        byteCount += await renderZoomLevel(zoom);
    }
    console.log(`total: ${byteCount} bytes`);
}

renderTiles();
