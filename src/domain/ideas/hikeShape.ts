import type { Traversal } from '../network/traversal';
import type { Section } from '../network/types';

export type HikeShape = 'loop' | 'outAndBack' | 'pointToPoint';

const MAX_LOOP_RETRACED_FRACTION = 0.6;

/** The fraction of the distance that lies on sections walked twice: 1 for a pure out-and-back. */
export function computeRetracedFraction(path: readonly Traversal[]): number {
    const visitedSections = new Set<Section>();
    let totalDistanceM = 0;
    let repeatedDistanceM = 0;
    for (const { section } of path) {
        totalDistanceM += section.distanceM;
        repeatedDistanceM += visitedSections.has(section) ? section.distanceM : 0;
        visitedSections.add(section);
    }
    return (2 * repeatedDistanceM) / totalDistanceM;
}

/** `path` must not be empty. */
export function getHikeShape(path: readonly Traversal[]): HikeShape {
    if (path[0].fromPointId !== path[path.length - 1].toPointId) {
        return 'pointToPoint';
    }
    return computeRetracedFraction(path) <= MAX_LOOP_RETRACED_FRACTION ? 'loop' : 'outAndBack';
}
