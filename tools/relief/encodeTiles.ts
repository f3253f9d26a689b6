import type { Canvas } from '@napi-rs/canvas';

import { TILE_SIZE_PX } from '../../src/domain/geo/webMercator';
import { RELIEF_BACKGROUND_COLOR } from '../../src/domain/relief/coverage';
import type { TileCoordinates } from '../../src/domain/relief/tiles';
import { getTileOffset, type Metatile } from './metatile';
import { createContext } from './vector/drawing';
import { getZoomValue, type ZoomTable } from './zoomTable';

/** The low zoom levels have few tiles, so a higher quality there costs little. */
const JPEG_QUALITY: ZoomTable = [95, 95, 94, 91, 86, 80, 79];

const TILE_SIZE = { width: TILE_SIZE_PX, height: TILE_SIZE_PX };

export interface EncodedTile extends TileCoordinates {
    jpeg: Uint8Array;
}

/** Cuts the tiles of `metatile` out of its rendered `image`. */
export function encodeTiles(image: Canvas, metatile: Metatile): EncodedTile[] {
    const quality = getZoomValue(JPEG_QUALITY, metatile.zoom);
    const context = createContext(TILE_SIZE);
    return metatile.tiles.map((tile) => {
        const { x, y } = getTileOffset(tile, metatile);
        const pixels = image.getContext('2d').getImageData(x, y, TILE_SIZE_PX, TILE_SIZE_PX);
        context.putImageData(pixels, 0, 0);
        return { ...tile, jpeg: context.canvas.encodeSync('jpeg', quality) };
    });
}

export function encodeBlankTiles(tiles: TileCoordinates[]): EncodedTile[] {
    const context = createContext(TILE_SIZE);
    context.fillStyle = RELIEF_BACKGROUND_COLOR;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
    return tiles.map((tile) => ({
        ...tile,
        jpeg: context.canvas.encodeSync('jpeg', getZoomValue(JPEG_QUALITY, tile.z)),
    }));
}
