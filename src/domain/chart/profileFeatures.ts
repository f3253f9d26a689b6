import type { Traversal } from '../network/traversal';
import { getRouteGeometry, type RouteVertex } from '../profile/routeGeometry';

export interface DistanceRange {
    fromDistanceM: number;
    toDistanceM: number;
}

export interface TerrainRange extends DistanceRange {
    hasChains: boolean;
}

/** Of several equally high vertices, prefers the first at the end of a step, which has a name. */
export function findHighestVertex(steps: readonly Traversal[]): RouteVertex {
    const vertices = getRouteGeometry(steps);
    let highest = vertices[0];
    let isHighestNamed = true;
    for (let index = 1; index < vertices.length; index++) {
        const vertex = vertices[index];
        const isNamed = vertices[index + 1]?.stepIndex !== vertex.stepIndex;
        const winsTie = vertex.elevationM === highest.elevationM && isNamed && !isHighestNamed;
        if (vertex.elevationM > highest.elevationM || winsTie) {
            highest = vertex;
            isHighestNamed = isNamed;
        }
    }
    return highest;
}

/** Divides the route into alternating ranges of sections with and without chains. */
export function splitByChains(steps: readonly Traversal[]): TerrainRange[] {
    const ranges: TerrainRange[] = [];
    for (const { section } of steps) {
        const lastRange = ranges.at(-1);
        const fromDistanceM = lastRange?.toDistanceM ?? 0;
        const toDistanceM = fromDistanceM + section.distanceM;
        if (lastRange?.hasChains === section.hasChains) {
            lastRange.toDistanceM = toDistanceM;
        } else {
            ranges.push({ fromDistanceM, toDistanceM, hasChains: section.hasChains });
        }
    }
    return ranges;
}
