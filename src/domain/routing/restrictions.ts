import { isSectionClosed } from '../network/closure';
import { isTraversalAllowed, type Traversal } from '../network/traversal';
import type { Difficulty } from '../network/types';

/** The rules that exclude traversals from a search. `RoutingOptions` is assignable to it. */
export interface Restrictions {
    /** Set only to measure the detour that one-way sections cause. */
    isOneWayIgnored?: boolean;
    /** Closures are ignored when absent. */
    tripDate?: string;
    maxDifficulty?: Difficulty;
    avoidedSectionIds?: readonly string[];
}

export function hasUserConstraint({
    maxDifficulty,
    avoidedSectionIds = [],
}: Restrictions): boolean {
    return maxDifficulty !== undefined || avoidedSectionIds.length > 0;
}

export function createTraversalFilter({
    isOneWayIgnored = false,
    tripDate,
    maxDifficulty,
    avoidedSectionIds,
}: Restrictions): (traversal: Traversal) => boolean {
    const avoidedIds = new Set(avoidedSectionIds);
    return (traversal) =>
        (isOneWayIgnored || isTraversalAllowed(traversal)) &&
        (tripDate === undefined || !isSectionClosed(traversal.section, tripDate)) &&
        (maxDifficulty === undefined || traversal.section.difficulty <= maxDifficulty) &&
        !avoidedIds.has(traversal.section.id);
}
