import { group } from 'd3-array';

import { type GeoBounds, type LatLon, METERS_PER_DEGREE_LON } from '../../src/domain/geo/geometry';
import {
    type PixelPoint,
    projectToPixels,
    TILE_SIZE_PX,
    unprojectFromPixels,
} from '../../src/domain/geo/webMercator';
import { type Size, unprojectBox } from '../../src/domain/map/camera';
import type { TileCoordinates } from '../../src/domain/relief/tiles';

const TILES_PER_SIDE = 4;

/** Exceeds the support of the widest blur, so that adjacent metatiles agree along their edge. */
const MARGIN_PX = 64;

/** A block of tiles that is rendered as one image. `width` and `height` include the margin. */
export interface Metatile extends Size {
    zoom: number;
    tiles: TileCoordinates[];
    /** The Web Mercator pixel of the image's top left corner. */
    origin: PixelPoint;
    /** Constant for a zoom level: a value that varied with latitude would cause seams. */
    metersPerPixel: number;
}

/** Returns the smallest metatile that contains `tiles`, which share one zoom level. */
export function createMetatile(tiles: TileCoordinates[]): Metatile {
    const zoom = tiles[0].z;
    const columns = tiles.map((tile) => tile.x);
    const rows = tiles.map((tile) => tile.y);
    const origin = {
        x: Math.min(...columns) * TILE_SIZE_PX - MARGIN_PX,
        y: Math.min(...rows) * TILE_SIZE_PX - MARGIN_PX,
    };
    return {
        zoom,
        tiles,
        origin,
        width: (Math.max(...columns) + 1) * TILE_SIZE_PX + MARGIN_PX - origin.x,
        height: (Math.max(...rows) + 1) * TILE_SIZE_PX + MARGIN_PX - origin.y,
        metersPerPixel: (360 * METERS_PER_DEGREE_LON) / (TILE_SIZE_PX * 2 ** zoom),
    };
}

export function groupIntoMetatiles(tiles: TileCoordinates[]): Metatile[] {
    const blocks = group(tiles, ({ z, x, y }) =>
        [z, Math.floor(x / TILES_PER_SIDE), Math.floor(y / TILES_PER_SIDE)].join(),
    );
    return [...blocks.values()].map(createMetatile);
}

export function projectToMetatile(position: LatLon, { zoom, origin }: Metatile): PixelPoint {
    const { x, y } = projectToPixels(position, zoom);
    return { x: x - origin.x, y: y - origin.y };
}

export function unprojectFromMetatile({ x, y }: PixelPoint, { zoom, origin }: Metatile): LatLon {
    return unprojectFromPixels({ x: origin.x + x, y: origin.y + y }, zoom);
}

/** Returns the top left corner of `tile` in the metatile's image. */
export function getTileOffset(tile: TileCoordinates, { origin }: Metatile): PixelPoint {
    return { x: tile.x * TILE_SIZE_PX - origin.x, y: tile.y * TILE_SIZE_PX - origin.y };
}

export function getMetatileBounds({ origin, width, height, zoom }: Metatile): GeoBounds {
    const { x: left, y: top } = origin;
    return unprojectBox({ left, top, right: left + width, bottom: top + height }, zoom);
}
