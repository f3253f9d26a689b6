import type { PixelPoint } from '../geo/webMercator';
import { clamp, lerp } from '../interpolation';
import type { Box } from '../map/box';

export interface ProfilePoint {
    distanceM: number;
    elevationM: number;
}

/** The values at the edges of `plot`. Its left edge is at distance 0. */
export interface ChartScale {
    plot: Box;
    totalDistanceM: number;
    bottomElevationM: number;
    topElevationM: number;
}

export function projectDistance(distanceM: number, { plot, totalDistanceM }: ChartScale): number {
    return lerp(plot.left, plot.right, distanceM / totalDistanceM);
}

export function projectElevation(elevationM: number, scale: ChartScale): number {
    const { plot, bottomElevationM, topElevationM } = scale;
    const fraction = (elevationM - bottomElevationM) / (topElevationM - bottomElevationM);
    return lerp(plot.bottom, plot.top, fraction);
}

export function projectProfilePoint(point: ProfilePoint, scale: ChartScale): PixelPoint {
    return {
        x: projectDistance(point.distanceM, scale),
        y: projectElevation(point.elevationM, scale),
    };
}

/** An `x` outside the plot gives the nearer end of the route. */
export function unprojectDistance(x: number, { plot, totalDistanceM }: ChartScale): number {
    const fraction = (x - plot.left) / (plot.right - plot.left);
    return clamp(fraction, 0, 1) * totalDistanceM;
}
