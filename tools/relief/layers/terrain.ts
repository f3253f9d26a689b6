import type { Metatile } from '../metatile';
import { blurRaster, computeSlope, createRaster, type Raster } from '../raster/raster';
import { computeLinearStep, computeSmoothStep } from '../raster/stepFunctions';
import { rasterizeAreas, type ShapeQuery } from '../vector/drawing';

const SLOPE_BLUR_M = 8;
const FOREST_EDGE_BLUR_PX = 0.5;

/** The rasters of a metatile that several layers read. */
export interface Terrain {
    metatile: Metatile;
    /** Metres above sea level. */
    elevation: Raster;
    /** Coverage from 0 to 1. */
    forest: Raster;
    /** Coverage from 0 to 1. */
    rock: Raster;
}

/** Rock is derived from the slope, because the mapped rock areas end at arbitrary edges. */
export function computeRockCoverage(slopeDeg: number, elevationM: number): number {
    const alpineBonusDeg = 12 * computeLinearStep(elevationM, 1700, 2300);
    return (
        computeSmoothStep(slopeDeg + alpineBonusDeg, 35, 52) *
        computeSmoothStep(elevationM, 1200, 1600)
    );
}

export function createTerrain(
    metatile: Metatile,
    elevation: Raster,
    findShapes: ShapeQuery,
): Terrain {
    const { metersPerPixel } = metatile;
    const forest = blurRaster(rasterizeAreas(metatile, findShapes('forest')), FOREST_EDGE_BLUR_PX);
    const slope = computeSlope(
        blurRaster(elevation, SLOPE_BLUR_M / metersPerPixel),
        metersPerPixel,
    );
    const rock = createRaster(metatile, (index) => {
        const slopeDeg = (Math.atan(slope.data[index]) * 180) / Math.PI;
        return computeRockCoverage(slopeDeg, elevation.data[index]) * (1 - forest.data[index]);
    });
    return { metatile, elevation, forest, rock };
}
