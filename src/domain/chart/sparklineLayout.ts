import { computeCumulativeDistancesM } from '../geo/geometry';
import type { Size } from '../map/camera';
import { getTraversalGeometry, type Traversal } from '../network/traversal';
import { computeRouteTotals } from '../routing/routeTotals';
import { type ChartPaths, createChartLine, formatChartPaths } from './chartLine';
import type { ProfilePoint } from './chartScale';

/** A sparkline has no axis, so a valley walk must not fill the height as a summit climb does. */
const MIN_ELEVATION_SPAN_M = 400;

/** Keeps the stroke inside the view. */
const INSET = 2;

const COLUMN_WIDTH = 4;

/** Omits the times, ascents and positions of `getRouteGeometry`, which are most of its cost. */
function listProfilePoints(steps: readonly Traversal[]): ProfilePoint[] {
    const points: ProfilePoint[] = [];
    let stepStartM = 0;
    for (const step of steps) {
        const geometry = getTraversalGeometry(step);
        const offsetsM = computeCumulativeDistancesM(geometry);
        const lengthRatio = step.section.distanceM / (offsetsM[offsetsM.length - 1] || 1);
        for (let index = 0; index < geometry.length; index++) {
            const distanceM = stepStartM + lengthRatio * offsetsM[index];
            points.push({ distanceM, elevationM: geometry[index][2] });
        }
        stepStartM += step.section.distanceM;
    }
    return points;
}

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
    const line = createChartLine(listProfilePoints(steps), scale, COLUMN_WIDTH);
    return formatChartPaths(line, size.height);
}
