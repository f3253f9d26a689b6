import { loadImage } from '@napi-rs/canvas';
import { cross, range } from 'd3-array';

import type { LatLon } from '../../src/domain/geo/geometry';
import { projectToPixels, TILE_SIZE_PX } from '../../src/domain/geo/webMercator';
import { encodeTiles } from './encodeTiles';
import { groupIntoMetatiles } from './metatile';
import { renderMetatile } from './renderMetatile';
import type { ReliefSources } from './sources';
import { createContext } from './vector/drawing';

const CROP_TILES_PER_SIDE = 4;

export interface Crop extends LatLon {
    zoom: number;
}

/** Returns a PNG of the tiles around `crop`, decoded from the JPEG that the archive would hold. */
export async function renderCrop(sources: ReliefSources, crop: Crop): Promise<Buffer> {
    const center = projectToPixels(crop, crop.zoom);
    const minX = Math.round(center.x / TILE_SIZE_PX - CROP_TILES_PER_SIDE / 2);
    const minY = Math.round(center.y / TILE_SIZE_PX - CROP_TILES_PER_SIDE / 2);
    const offsets = range(CROP_TILES_PER_SIDE);
    const tiles = cross(offsets, offsets, (x, y) => ({ z: crop.zoom, x: minX + x, y: minY + y }));

    const sizePx = CROP_TILES_PER_SIDE * TILE_SIZE_PX;
    const context = createContext({ width: sizePx, height: sizePx });
    for (const metatile of groupIntoMetatiles(tiles)) {
        for (const { x, y, jpeg } of encodeTiles(renderMetatile(sources, metatile), metatile)) {
            const image = await loadImage(jpeg);
            context.drawImage(image, (x - minX) * TILE_SIZE_PX, (y - minY) * TILE_SIZE_PX);
        }
    }
    return context.canvas.encode('png');
}
