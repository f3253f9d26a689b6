import type { PixelPoint } from '../geo/webMercator';
import type { Traversal } from '../network/traversal';
import { getRoutePosition } from '../profile/routePosition';
import { type ChartScale, type ProfilePoint, projectProfilePoint } from './chartScale';
import type { DistanceRange } from './profileFeatures';

/** Keeps both ends, and the lowest and the highest sample of each `bucketLengthM` of distance. */
function decimateSamples(samples: readonly ProfilePoint[], bucketLengthM: number): ProfilePoint[] {
    const keptSamples = new Set([samples[0]]);
    let index = 0;
    while (index < samples.length) {
        const bucketEndM = samples[index].distanceM + bucketLengthM;
        let lowest = samples[index];
        let highest = samples[index];
        for (index++; index < samples.length && samples[index].distanceM < bucketEndM; index++) {
            const sample = samples[index];
            lowest = sample.elevationM < lowest.elevationM ? sample : lowest;
            highest = sample.elevationM > highest.elevationM ? sample : highest;
        }
        const isRising = lowest.distanceM < highest.distanceM;
        keptSamples.add(isRising ? lowest : highest).add(isRising ? highest : lowest);
    }
    return [...keptSamples.add(samples[samples.length - 1])];
}

/** Returns at most two points for each `columnWidth` pixels, the extremes included. */
export function createChartLine(
    samples: readonly ProfilePoint[],
    scale: ChartScale,
    columnWidth = 1,
): PixelPoint[] {
    const metersPerPixel = scale.totalDistanceM / (scale.plot.right - scale.plot.left);
    return decimateSamples(samples, columnWidth * metersPerPixel).map((sample) =>
        projectProfilePoint(sample, scale),
    );
}

export interface ChartPaths {
    linePath: string;
    /** The line, closed along `baselineY`. */
    areaPath: string;
}

/** Returns SVG path data. */
export function formatChartPaths(line: readonly PixelPoint[], baselineY: number): ChartPaths {
    const linePath = `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
    return { linePath, areaPath: `${linePath}V${baselineY}H${line[0].x.toFixed(1)}Z` };
}

export interface PlottedProfile {
    steps: readonly Traversal[];
    scale: ChartScale;
    line: PixelPoint[];
}

/** Returns the paths of the part of the line within `range`. */
export function formatRangePaths(
    { steps, scale, line }: PlottedProfile,
    range: DistanceRange,
): ChartPaths {
    const start = projectProfilePoint(getRoutePosition(steps, range.fromDistanceM), scale);
    const end = projectProfilePoint(getRoutePosition(steps, range.toDistanceM), scale);
    const innerPoints = line.filter(({ x }) => x > start.x && x < end.x);
    return formatChartPaths([start, ...innerPoints, end], scale.plot.bottom);
}
