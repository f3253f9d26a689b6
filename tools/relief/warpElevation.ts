import { range } from 'd3-array';

import { DECIMETERS_PER_METER, type ElevationGrid } from '../trail-data/sources/elevationModel';
import { type Metatile, unprojectFromMetatile } from './metatile';
import { createRaster, type Raster } from './raster/raster';
import { resampleGrid } from './raster/resample';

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
    const decimeters = resampleGrid(grid, columns, rows);
    return createRaster(metatile, (index) => decimeters.data[index] / DECIMETERS_PER_METER);
}
