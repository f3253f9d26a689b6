import { cross, extent, range } from 'd3-array';

import {
    type GeoBounds,
    type LatLon,
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
} from '../../src/domain/geo/geometry';
import {
    RELIEF_BOUNDS,
    RELIEF_FULL_COVERAGE_ZOOM,
    RELIEF_MAX_ZOOM,
    RELIEF_MIN_ZOOM,
} from '../../src/domain/relief/coverage';
import {
    formatTilePath,
    listTilesInBounds,
    type TileCoordinates,
} from '../../src/domain/relief/tiles';
import { createElevationSampler } from '../trail-data/sources/elevationModel';
import { toLatLon } from '../trail-data/sources/geoJson';
import type { ReliefSources } from './sources';

const MOUNTAIN_TRAIL_MIN_ELEVATION_M = 1000;
const TRAIL_BUFFER_M = 150;

/**
 * The map view enlarges a lower zoom level where a tile is missing, so margins at two levels
 * fill the screen around `RELIEF_BOUNDS` at every zoom.
 */
const BLANK_MARGINS = [
    { zoom: 9, tileCount: 3 },
    { zoom: 11, tileCount: 1 },
];

export function listFullCoverageTiles(): TileCoordinates[] {
    return range(RELIEF_MIN_ZOOM, RELIEF_FULL_COVERAGE_ZOOM + 1).flatMap((zoom) =>
        listTilesInBounds(RELIEF_BOUNDS, zoom),
    );
}

function bufferPosition({ lat, lon }: LatLon): GeoBounds {
    const latBuffer = TRAIL_BUFFER_M / METERS_PER_DEGREE_LAT;
    const lonBuffer = TRAIL_BUFFER_M / METERS_PER_DEGREE_LON;
    return {
        south: lat - latBuffer,
        west: lon - lonBuffer,
        north: lat + latBuffer,
        east: lon + lonBuffer,
    };
}

/** Returns the tiles of `RELIEF_MAX_ZOOM` that lie near a trail in the mountains. */
export function listMountainTrailTiles({
    features,
    elevationGrid,
}: ReliefSources): TileCoordinates[] {
    const getElevationM = createElevationSampler(elevationGrid);
    const tiles = features
        .findShapes('trail', RELIEF_BOUNDS)
        .flat(2)
        .map(toLatLon)
        .filter((position) => getElevationM(position) >= MOUNTAIN_TRAIL_MIN_ELEVATION_M)
        .flatMap((position) => listTilesInBounds(bufferPosition(position), RELIEF_MAX_ZOOM));
    return [...new Map(tiles.map((tile) => [formatTilePath(tile), tile])).values()];
}

/** Returns the tiles around `RELIEF_BOUNDS` that hold only the background colour. */
export function listBlankTiles(): TileCoordinates[] {
    return BLANK_MARGINS.flatMap(({ zoom, tileCount }) => {
        const coveredTiles = listTilesInBounds(RELIEF_BOUNDS, zoom);
        const [minX = 0, maxX = 0] = extent(coveredTiles, (tile) => tile.x);
        const [minY = 0, maxY = 0] = extent(coveredTiles, (tile) => tile.y);
        return cross(
            range(minX - tileCount, maxX + tileCount + 1),
            range(minY - tileCount, maxY + tileCount + 1),
            (x, y) => ({ z: zoom, x, y }),
        ).filter(({ x, y }) => x < minX || x > maxX || y < minY || y > maxY);
    });
}
