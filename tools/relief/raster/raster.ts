import { blur2 } from 'd3-array';

import type { Size } from '../../../src/domain/map/camera';

/** One value for each pixel, in row-major order. */
export interface Raster extends Size {
    data: Float32Array;
}

export type PixelFunction = (pixelIndex: number) => number;

export function createRaster({ width, height }: Size, getValue: PixelFunction): Raster {
    const data = new Float32Array(width * height);
    for (let index = 0; index < data.length; index++) {
        data[index] = getValue(index);
    }
    return { width, height, data };
}

/** Returns the value of the pixel that contains the position (`x`, `y`). */
export function getPixelValue(raster: Raster, x: number, y: number): number {
    return raster.data[Math.floor(y) * raster.width + Math.floor(x)];
}

/** Returns a copy of `raster` blurred with the standard deviation `sigmaPx`. */
export function blurRaster(raster: Raster, sigmaPx: number): Raster {
    const blurred = { ...raster, data: raster.data.slice() };
    blur2(blurred, computeBoxRadius(sigmaPx));
    return blurred;
}

/**
 * `blur2` applies three box filters whose outer taps are weighted by the fractional part of the
 * radius. Returns the radius at which their combined variance is `sigmaPx` squared.
 */
function computeBoxRadius(sigmaPx: number): number {
    const variance = sigmaPx ** 2;
    const radius = Math.floor((Math.sqrt(1 + 4 * variance) - 1) / 2);
    const excessVariance = variance - radius * (radius + 1);
    return radius + ((2 * radius + 1) * excessVariance) / (6 * (radius + 1) ** 2 - 2 * variance);
}

/** The rise per metre toward the east and toward the south. */
export interface Gradient {
    east: Float32Array;
    south: Float32Array;
}

/** Uses central differences. The gradient of the outermost pixels is zero. */
export function computeGradient({ width, height, data }: Raster, metersPerPixel: number): Gradient {
    const east = new Float32Array(data.length);
    const south = new Float32Array(data.length);
    for (let row = 1; row < height - 1; row++) {
        for (let column = 1; column < width - 1; column++) {
            const index = row * width + column;
            east[index] = (data[index + 1] - data[index - 1]) / (2 * metersPerPixel);
            south[index] = (data[index + width] - data[index - width]) / (2 * metersPerPixel);
        }
    }
    return { east, south };
}

/** Returns the rise per metre in the steepest direction. */
export function computeSlope(elevation: Raster, metersPerPixel: number): Raster {
    const { east, south } = computeGradient(elevation, metersPerPixel);
    return createRaster(elevation, (index) => Math.sqrt(east[index] ** 2 + south[index] ** 2));
}
