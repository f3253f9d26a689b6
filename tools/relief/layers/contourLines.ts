import { extent, range } from 'd3-array';
import { contours } from 'd3-contour';

import { createRaster, getPixelValue, type Raster } from '../raster/raster';
import type { PixelPath } from '../vector/drawing';

/** Tracing every second pixel is four times faster, and a blurred surface has no finer detail. */
const SAMPLE_STEP_PX = 2;

/** Rings with fewer vertices are noise of the elevation model. */
const MIN_VERTEX_COUNT = 10;

export interface ContourLine {
    elevationM: number;
    /** A closed ring. A line that leaves the raster is closed along the raster's edge. */
    path: PixelPath;
}

function subsampleRaster(raster: Raster): Raster {
    const width = Math.floor(raster.width / SAMPLE_STEP_PX);
    const height = Math.floor(raster.height / SAMPLE_STEP_PX);
    return createRaster({ width, height }, (index) =>
        getPixelValue(
            raster,
            (index % width) * SAMPLE_STEP_PX,
            Math.floor(index / width) * SAMPLE_STEP_PX,
        ),
    );
}

/** Sample `i` has the coordinate `i + 0.5`, both in d3-contour and on a canvas. */
function convertToPixels(sampleCoordinate: number): number {
    return (sampleCoordinate - 0.5) * SAMPLE_STEP_PX + 0.5;
}

/** Returns the contours of `elevation` at every multiple of `intervalM`. */
export function traceContourLines(elevation: Raster, intervalM: number): ContourLine[] {
    const { width, height, data } = subsampleRaster(elevation);
    const [minElevationM = 0, maxElevationM = 0] = extent(data);
    const firstElevationM = (Math.floor(minElevationM / intervalM) + 1) * intervalM;
    const generateContours = contours()
        .size([width, height])
        .thresholds(range(firstElevationM, maxElevationM, intervalM));

    return generateContours(Array.from(data)).flatMap(({ value, coordinates }) =>
        coordinates
            .flat()
            .filter((ring) => ring.length >= MIN_VERTEX_COUNT)
            .map((ring) => ({
                elevationM: value,
                path: ring.map(([x, y]) => ({ x: convertToPixels(x), y: convertToPixels(y) })),
            })),
    );
}
