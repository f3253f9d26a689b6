import { computeCumulativeDistancesM, type LatLon } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import { getTraversalGeometry, type Traversal } from '../network/traversal';
import { estimateWalkingTimeMin } from '../network/walkingTime';

/** `distanceM`, `timeMin` and `ascentM` are counted from the start of the route. */
export interface RouteVertex extends LatLon {
    elevationM: number;
    distanceM: number;
    timeMin: number;
    ascentM: number;
    /** A vertex between two steps belongs to the step that ends there. */
    stepIndex: number;
}

type RouteProgress = Pick<RouteVertex, 'distanceM' | 'timeMin' | 'ascentM'>;

/** Measures each vertex from the start of the step, on the geometry alone. */
function measureStep(step: Traversal, stepIndex: number): RouteVertex[] {
    const geometry = getTraversalGeometry(step);
    const distancesM = computeCumulativeDistancesM(geometry);
    let ascentM = 0;
    let descentM = 0;
    return geometry.map((vertex, index) => {
        const elevationM = vertex[2];
        const riseM = index === 0 ? 0 : elevationM - geometry[index - 1][2];
        ascentM += riseM > 0 ? riseM : 0;
        descentM += riseM < 0 ? -riseM : 0;
        const distanceM = distancesM[index];
        const timeMin = estimateWalkingTimeMin(distanceM, ascentM, descentM);
        return {
            lat: vertex[0],
            lon: vertex[1],
            elevationM,
            distanceM,
            timeMin,
            ascentM,
            stepIndex,
        };
    });
}

/** Scales the measured figures, so that the last vertex adds exactly the step's own to `start`. */
function createStepVertices(
    step: Traversal,
    stepIndex: number,
    start: RouteProgress,
): RouteVertex[] {
    const vertices = measureStep(step, stepIndex);
    const measured = { ...vertices[vertices.length - 1] };
    vertices.forEach((vertex, index) => {
        const distanceFraction =
            measured.distanceM > 0
                ? vertex.distanceM / measured.distanceM
                : index / (vertices.length - 1);
        const timeFraction =
            measured.timeMin > 0 ? vertex.timeMin / measured.timeMin : distanceFraction;
        const ascentFraction =
            measured.ascentM > 0 ? vertex.ascentM / measured.ascentM : distanceFraction;
        vertex.distanceM = start.distanceM + distanceFraction * step.section.distanceM;
        vertex.timeMin = start.timeMin + timeFraction * step.timeMin;
        vertex.ascentM = start.ascentM + ascentFraction * step.ascentM;
    });
    return vertices;
}

/**
 * Returns the vertices of `steps` in walking order, with each junction once. The figures at the
 * end of every step equal those of the listing. The result is cached for the `steps` array.
 */
export const getRouteGeometry = memoizeByObject(
    (steps: readonly Traversal[]): readonly RouteVertex[] => {
        const vertices: RouteVertex[] = [];
        steps.forEach((step, stepIndex) => {
            const start = vertices.at(-1) ?? { distanceM: 0, timeMin: 0, ascentM: 0 };
            const stepVertices = createStepVertices(step, stepIndex, start);
            vertices.push(...(stepIndex === 0 ? stepVertices : stepVertices.slice(1)));
        });
        return vertices;
    },
);
