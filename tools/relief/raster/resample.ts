import { range, sum } from 'd3-array';

import { clamp } from '../../../src/domain/interpolation';
import type { Size } from '../../../src/domain/map/camera';
import type { Raster } from './raster';

const KERNEL_RADIUS = 2;

/** Returns the weight of a sample at `distance`, which is between 0 and `KERNEL_RADIUS`. */
function computeCatmullRomWeight(distance: number): number {
    return distance < 1
        ? 1.5 * distance ** 3 - 2.5 * distance ** 2 + 1
        : -0.5 * distance ** 3 + 2.5 * distance ** 2 - 4 * distance + 2;
}

interface Tap {
    index: number;
    weight: number;
}

/** Widens the kernel when `positions` are further apart than the samples, to prevent aliasing. */
function computeTaps(positions: number[], sampleCount: number): Tap[][] {
    return positions.map((position, positionIndex) => {
        const neighbor = positions[positionIndex + 1] ?? positions[positionIndex - 1];
        const scale = Math.max(1, Math.abs(neighbor - position));
        const radius = KERNEL_RADIUS * scale;
        const indexes = range(Math.ceil(position - radius), Math.floor(position + radius) + 1);
        const weights = indexes.map((index) =>
            computeCatmullRomWeight(Math.abs(index - position) / scale),
        );
        const totalWeight = sum(weights);
        return indexes.map((index, tapIndex) => ({
            index: clamp(index, 0, sampleCount - 1),
            weight: weights[tapIndex] / totalWeight,
        }));
    });
}

/**
 * Samples `source` at every combination of the fractional `columns` and `rows`.
 * Positions outside `source` take the value of its nearest edge.
 */
export function resampleGrid(
    source: Size & { samples: ArrayLike<number> },
    columns: number[],
    rows: number[],
): Raster {
    const columnTaps = computeTaps(columns, source.width);
    const rowTaps = computeTaps(rows, source.height);
    const usedColumns = [...new Set(columnTaps.flat().map((tap) => tap.index))];
    const data = new Float32Array(columns.length * rows.length);
    const interpolatedRow = new Float64Array(source.width);

    rowTaps.forEach((taps, row) => {
        interpolatedRow.fill(0);
        for (const { index, weight } of taps) {
            for (const column of usedColumns) {
                interpolatedRow[column] += source.samples[index * source.width + column] * weight;
            }
        }
        for (let column = 0; column < columns.length; column++) {
            let value = 0;
            for (const { index, weight } of columnTaps[column]) {
                value += interpolatedRow[index] * weight;
            }
            data[row * columns.length + column] = value;
        }
    });
    return { width: columns.length, height: rows.length, data };
}
