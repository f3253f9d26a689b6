import { fromFile } from 'geotiff';

import type { LatLon } from '../../../src/domain/geo/geometry';
import { lerp } from '../../../src/domain/interpolation';

export const DECIMETERS_PER_METER = 10;

export interface ElevationGrid {
    /** Elevations in decimetres, row by row from the north-west. */
    samples: Uint16Array;
    width: number;
    height: number;
    /** The position of the first sample. */
    origin: LatLon;
    /** Degrees from one row (`lat`, negative) and one column (`lon`) to the next. */
    step: LatLon;
}

/** Returns metres. */
export type ElevationSampler = (position: LatLon) => number;

export async function readElevationGrid(filePath: string): Promise<ElevationGrid> {
    const tiff = await fromFile(filePath);
    const image = await tiff.getImage();
    const samples = await image.readRasters({ interleave: true });
    await tiff.close();
    if (!(samples instanceof Uint16Array) || image.getSamplesPerPixel() !== 1) {
        throw new Error(`${filePath} must have one UInt16 band of decimetres`);
    }
    const [west, north] = image.getOrigin();
    const [lonStep, latStep] = image.getResolution();
    return {
        samples,
        width: image.getWidth(),
        height: image.getHeight(),
        origin: { lat: north + latStep / 2, lon: west + lonStep / 2 },
        step: { lat: latStep, lon: lonStep },
    };
}

/** Interpolates bilinearly. */
export function createElevationSampler(grid: ElevationGrid): ElevationSampler {
    const { samples, width, height, origin, step } = grid;
    return ({ lat, lon }) => {
        const x = (lon - origin.lon) / step.lon;
        const y = (lat - origin.lat) / step.lat;
        if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
            throw new Error(`Position ${lat},${lon} is outside the elevation grid`);
        }
        const sampleRow = (row: number): number => {
            const index = row * width + Math.floor(x);
            return lerp(samples[index], samples[index + 1], x % 1);
        };
        const [north, south] = [sampleRow(Math.floor(y)), sampleRow(Math.floor(y) + 1)];
        return lerp(north, south, y % 1) / DECIMETERS_PER_METER;
    };
}
