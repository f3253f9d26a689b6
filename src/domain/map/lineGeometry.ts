import { bisectLeft } from 'd3-array';

import {
    computeCumulativeDistancesM,
    type LatLon,
    METERS_PER_DEGREE_LAT,
    METERS_PER_DEGREE_LON,
    type PlanarPoint,
    type Vertex,
} from '../geo/geometry';
import { clamp, lerp } from '../interpolation';
import { memoizeByObject } from '../memoizeByObject';

/** Limits the spike that an offset line forms at a hairpin, as a multiple of the offset. */
const MITER_LIMIT = 1.4;

/**
 * Keeps both ends, and each vertex that lies `minSpacingM` or more from the one kept before it.
 * Douglas-Peucker keeps fewer, but on the whole network it blocks an interpreter for many frames.
 */
export function simplifyVertices(
    vertices: readonly Vertex[],
    minSpacingM: number,
): readonly Vertex[] {
    if (minSpacingM === 0) {
        return vertices;
    }
    let lastKept = vertices[0];
    const keptVertices = [lastKept];
    for (let index = 1; index < vertices.length - 1; index++) {
        const vertex = vertices[index];
        const northM = (vertex[0] - lastKept[0]) * METERS_PER_DEGREE_LAT;
        const eastM = (vertex[1] - lastKept[1]) * METERS_PER_DEGREE_LON;
        if (northM * northM + eastM * eastM >= minSpacingM * minSpacingM) {
            keptVertices.push(vertex);
            lastKept = vertex;
        }
    }
    keptVertices.push(vertices[vertices.length - 1]);
    return keptVertices;
}

const getCumulativeDistancesM = memoizeByObject(computeCumulativeDistancesM);

/** Returns the position at `fraction` of the line's length. `fraction` is clamped to [0, 1]. */
export function interpolateLine(vertices: readonly Vertex[], fraction: number): LatLon {
    const distancesM = getCumulativeDistancesM(vertices);
    const distanceM = clamp(fraction, 0, 1) * distancesM[distancesM.length - 1];
    const index = bisectLeft(distancesM, distanceM, 1);
    const from = vertices[index - 1];
    const to = vertices[index];
    const ratio =
        (distanceM - distancesM[index - 1]) / (distancesM[index] - distancesM[index - 1] || 1);
    return { lat: lerp(from[0], to[0], ratio), lon: lerp(from[1], to[1], ratio) };
}

function computeDirection(from: Vertex, to: Vertex): PlanarPoint {
    const x = (to[1] - from[1]) * METERS_PER_DEGREE_LON;
    const y = (to[0] - from[0]) * METERS_PER_DEGREE_LAT;
    const length = Math.hypot(x, y) || 1;
    return { x: x / length, y: y / length };
}

/** Returns a parallel line, to the right of the walking direction for a positive `offsetM`. */
export function offsetVertices(vertices: readonly Vertex[], offsetM: number): Vertex[] {
    const directions = vertices.slice(1).map((to, index) => computeDirection(vertices[index], to));
    return vertices.map((vertex, index) => {
        const incoming = directions[index - 1] ?? directions[index];
        const outgoing = directions[index] ?? incoming;
        const x = incoming.x + outgoing.x;
        const y = incoming.y + outgoing.y;
        const length = Math.hypot(x, y) || 1;
        const scale = (offsetM * Math.min(2 / length, MITER_LIMIT)) / length;
        return [
            vertex[0] - (x * scale) / METERS_PER_DEGREE_LAT,
            vertex[1] + (y * scale) / METERS_PER_DEGREE_LON,
            vertex[2],
        ];
    });
}
