import { range } from 'd3-array';

import { METERS_PER_DEGREE_LON } from '../../src/domain/geo/geometry';
import type { ElevationGrid } from './elevationGrid';
import { type Metatile, unprojectFromMetatile } from './metatile';
import type { Raster } from './raster/raster';
import { computeBSplineWeight, computeCatmullRomWeight, resampleGrid } from './raster/resample';

const MAX_CATMULL_ROM_MAGNIFICATION = 2;

/** Returns the elevation in metres at the centre of each pixel of `metatile`. */
export function warpElevation(grid: ElevationGrid, metatile: Metatile): Raster {
    // Web Mercator is separable: longitude depends only on x, and latitude only on y.
    const columns = range(metatile.width).map((x) => {
        const { lon } = unprojectFromMetatile({ x: x + 0.5, y: 0 }, metatile);
        return (lon - grid.origin.lon) / grid.step.lon;
    });
    const rows = range(metatile.height).map((y) => {
        const { lat } = unprojectFromMetatile({ x: 0, y: y + 0.5 }, metatile);
        return (lat - grid.origin.lat) / grid.step.lat;
    });
    const magnification = (grid.step.lon * METERS_PER_DEGREE_LON) / metatile.metersPerPixel;
    const kernel =
        magnification > MAX_CATMULL_ROM_MAGNIFICATION
            ? computeBSplineWeight
            : computeCatmullRomWeight;
    return resampleGrid(grid, columns, rows, kernel);
}
