import type { Traversal } from '../network/traversal';
import { getRouteGeometry, type RouteVertex } from '../profile/routeGeometry';

export interface DistanceRange {
    fromDistanceM: number;
    toDistanceM: number;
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

/** Consecutive sections with chains form one range. */
export function findChainedRanges(steps: readonly Traversal[]): DistanceRange[] {
    const ranges: DistanceRange[] = [];
    let fromDistanceM = 0;
    for (const { section } of steps) {
        const toDistanceM = fromDistanceM + section.distanceM;
        const lastRange = ranges.at(-1);
        if (section.hasChains && lastRange?.toDistanceM === fromDistanceM) {
            lastRange.toDistanceM = toDistanceM;
        } else if (section.hasChains) {
            ranges.push({ fromDistanceM, toDistanceM });
        }
        fromDistanceM = toDistanceM;
    }
    return ranges;
}
