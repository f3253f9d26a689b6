import { cross, range } from 'd3-array';

import type { GeoBounds } from '../geo/geometry';
import { projectToPixels, TILE_SIZE_PX } from '../geo/webMercator';

/** An XYZ tile address in Web Mercator. */
export interface TileCoordinates {
    z: number;
    x: number;
    y: number;
}

/** Returns the relative path under which react-native-maps reads `tile`. It has no extension. */
export function formatTilePath({ z, x, y }: TileCoordinates): string {
    return `${z}/${x}/${y}`;
}

/** Returns the tiles of zoom level `z` that intersect `bounds`, ordered by `x` and then `y`. */
export function listTilesInBounds(bounds: GeoBounds, z: number): TileCoordinates[] {
    const northWest = projectToPixels({ lat: bounds.north, lon: bounds.west }, z);
    const southEast = projectToPixels({ lat: bounds.south, lon: bounds.east }, z);
    return cross(
        listTileIndexes(northWest.x, southEast.x),
        listTileIndexes(northWest.y, southEast.y),
        (x, y) => ({ z, x, y }),
    );
}

function listTileIndexes(startPx: number, endPx: number): number[] {
    return range(Math.floor(startPx / TILE_SIZE_PX), Math.floor(endPx / TILE_SIZE_PX) + 1);
}
