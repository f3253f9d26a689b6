import { cross, range } from 'd3-array';

import type { GeoBounds, LatLon } from '../geo/geometry';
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

/** Returns the tile of zoom level `z` that contains `position`. */
export function findTile(position: LatLon, z: number): TileCoordinates {
    const { x, y } = projectToPixels(position, z);
    return { z, x: Math.floor(x / TILE_SIZE_PX), y: Math.floor(y / TILE_SIZE_PX) };
}

/** Returns the tiles of zoom level `z` that intersect `bounds`, ordered by `x` and then `y`. */
export function listTilesInBounds(bounds: GeoBounds, z: number): TileCoordinates[] {
    const northWest = findTile({ lat: bounds.north, lon: bounds.west }, z);
    const southEast = findTile({ lat: bounds.south, lon: bounds.east }, z);
    return cross(
        range(northWest.x, southEast.x + 1),
        range(northWest.y, southEast.y + 1),
        (x, y) => ({ z, x, y }),
    );
}
