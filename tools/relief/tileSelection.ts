import { cross, extent, range } from 'd3-array';

import type { LatLon } from '../../src/domain/geo/geometry';
import { TILE_SIZE_PX, unprojectFromPixels } from '../../src/domain/geo/webMercator';
import {
    RELIEF_BOUNDS,
    RELIEF_FULL_COVERAGE_ZOOM,
    RELIEF_MIN_ZOOM,
} from '../../src/domain/relief/coverage';
import {
    findTile,
    formatTilePath,
    listTilesInBounds,
    type TileCoordinates,
} from '../../src/domain/relief/tiles';
import { createElevationSampler } from '../trail-data/sources/elevationModel';
import { convertToLatLon } from '../trail-data/sources/geoJson';
import type { ReliefSources } from './sources';

const MOUNTAIN_TRAIL_MIN_ELEVATION_M = 1000;
const HIGH_GROUND_MIN_ELEVATION_M = 1300;

/**
 * The map view enlarges a lower zoom level where a tile is missing, so margins at two levels
 * fill the screen around `RELIEF_BOUNDS` up to zoom 14.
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

function getTileCenter({ z, x, y }: TileCoordinates): LatLon {
    return unprojectFromPixels({ x: (x + 0.5) * TILE_SIZE_PX, y: (y + 0.5) * TILE_SIZE_PX }, z);
}

function listChildTiles({ z, x, y }: TileCoordinates): TileCoordinates[] {
    return cross([0, 1], [0, 1], (column, row) => ({
        z: z + 1,
        x: 2 * x + column,
        y: 2 * y + row,
    }));
}

/**
 * Subdivides each tile of `RELIEF_FULL_COVERAGE_ZOOM` that a mountain trail crosses or whose centre
 * is high ground. Android's `doubleTileSize` uses the next zoom level only where all four children
 * of a tile exist.
 */
export function listMountainTiles(sources: ReliefSources): TileCoordinates[] {
    const getElevationM = createElevationSampler(sources.elevationGrid);
    const trailTiles = sources.features
        .findShapes('trail', RELIEF_BOUNDS)
        .flat(2)
        .map(convertToLatLon)
        .filter((position) => getElevationM(position) >= MOUNTAIN_TRAIL_MIN_ELEVATION_M)
        .map((position) => findTile(position, RELIEF_FULL_COVERAGE_ZOOM));
    const highGroundTiles = listTilesInBounds(RELIEF_BOUNDS, RELIEF_FULL_COVERAGE_ZOOM).filter(
        (tile) => getElevationM(getTileCenter(tile)) >= HIGH_GROUND_MIN_ELEVATION_M,
    );
    const tiles = [...trailTiles, ...highGroundTiles];
    const tileByPath = new Map(tiles.map((tile) => [formatTilePath(tile), tile]));
    return [...tileByPath.values()].flatMap(listChildTiles);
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
