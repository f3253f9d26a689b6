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

export function createTraversalFilter({
    isOneWayIgnored,
    tripDate,
    maxDifficulty,
    avoidedSectionIds,
}: Restrictions): (traversal: Traversal) => boolean {
    const avoidedIds = avoidedSectionIds?.length ? new Set(avoidedSectionIds) : undefined;
    return (traversal) => {
        const { section } = traversal;
        const isExcluded =
            (section.isOneWay && !isOneWayIgnored && !isTraversalAllowed(traversal)) ||
            (section.seasonalClosure && tripDate && isSectionClosed(section, tripDate)) ||
            (maxDifficulty && section.difficulty > maxDifficulty) ||
            avoidedIds?.has(section.id);
        return !isExcluded;
    };
}
