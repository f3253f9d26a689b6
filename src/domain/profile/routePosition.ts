import { bisector } from 'd3-array';

import { lerp } from '../interpolation';
import type { Traversal } from '../network/traversal';
import { getRouteGeometry, type RouteVertex } from './routeGeometry';

/** Elevations are whole metres, so the gradient of one short segment would be mostly noise. */
const GRADIENT_WINDOW_M = 50;

export interface RoutePosition extends RouteVertex {
    /** Positive uphill in the walking direction. */
    gradientPercent: number;
}

const distanceBisector = bisector((vertex: RouteVertex) => vertex.distanceM);

function interpolateVertex(vertices: readonly RouteVertex[], distanceM: number): RouteVertex {
    const nextIndex = distanceBisector.left(vertices, distanceM, 0, vertices.length - 1);
    const next = vertices[nextIndex];
    if (nextIndex === 0 || distanceM >= next.distanceM) {
        return next;
    }
    const previous = vertices[nextIndex - 1];
    const fraction = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM);
    return {
        lat: lerp(previous.lat, next.lat, fraction),
        lon: lerp(previous.lon, next.lon, fraction),
        elevationM: lerp(previous.elevationM, next.elevationM, fraction),
        distanceM,
        timeMin: lerp(previous.timeMin, next.timeMin, fraction),
        ascentM: lerp(previous.ascentM, next.ascentM, fraction),
        stepIndex: next.stepIndex,
    };
}

/** `distanceM` is counted from the start of `steps`, and is clamped to the route. */
export function getRoutePosition(steps: readonly Traversal[], distanceM: number): RoutePosition {
    if (steps.length === 0) {
        throw new Error('steps must not be empty');
    }
    const vertices = getRouteGeometry(steps);
    const position = interpolateVertex(vertices, distanceM);
    const behind = interpolateVertex(vertices, position.distanceM - GRADIENT_WINDOW_M / 2);
    const ahead = interpolateVertex(vertices, position.distanceM + GRADIENT_WINDOW_M / 2);
    const gradient = (ahead.elevationM - behind.elevationM) / (ahead.distanceM - behind.distanceM);
    return { ...position, gradientPercent: gradient * 100 };
}
