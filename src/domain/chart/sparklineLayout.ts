import type { Size } from '../map/camera';
import type { Traversal } from '../network/traversal';
import { getRouteGeometry } from '../profile/routeGeometry';
import { computeRouteTotals } from '../routing/routeTotals';
import { type ChartPaths, createChartLine, formatChartPaths } from './chartLine';

/** A sparkline has no axis, so a valley walk must not fill the height as a summit climb does. */
const MIN_ELEVATION_SPAN_M = 400;

/** Keeps the stroke inside the view. */
const INSET = 2;

const COLUMN_WIDTH = 4;

export function layOutSparkline(steps: readonly Traversal[], size: Size): ChartPaths | null {
    if (steps.length === 0 || size.width <= 2 * INSET) {
        return null;
    }
    const { distanceM, minElevationM, altitudeDifferenceM } = computeRouteTotals(steps);
    const scale = {
        plot: { left: INSET, top: INSET, right: size.width - INSET, bottom: size.height - INSET },
        totalDistanceM: distanceM,
        bottomElevationM: minElevationM,
        topElevationM: minElevationM + Math.max(altitudeDifferenceM, MIN_ELEVATION_SPAN_M),
    };
    const line = createChartLine(getRouteGeometry(steps), scale, COLUMN_WIDTH);
    return formatChartPaths(line, size.height);
}
