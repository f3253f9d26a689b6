import { DIFFICULTIES, type TrailNetwork } from '../network/types';
import { findPath } from './findPath';
import type { Restrictions } from './restrictions';
import type { RouteFailure, RoutingOptions } from './types';

/**
 * Finds the fewest options to lift for a leg that has no path. When either option suffices, it
 * names the avoided sections, so that the difficulty limit stays.
 */
export function diagnoseLegFailure(
    network: TrailNetwork,
    fromPointId: string,
    toPointId: string,
    { goal, maxDifficulty, avoidedSectionIds }: RoutingOptions,
): RouteFailure {
    const hasPath = (restrictions: Restrictions): boolean =>
        findPath(network, fromPointId, toPointId, { goal, ...restrictions }) !== undefined;

    if (!hasPath({})) {
        return { fromPointId, toPointId, blockingConstraints: [] };
    }
    if (hasPath({ maxDifficulty })) {
        return { fromPointId, toPointId, blockingConstraints: ['avoidedSections'] };
    }
    const canAvoidSections = hasPath({ avoidedSectionIds });
    const keptRestrictions = canAvoidSections ? { avoidedSectionIds } : {};
    return {
        fromPointId,
        toPointId,
        blockingConstraints: canAvoidSections
            ? ['maxDifficulty']
            : ['maxDifficulty', 'avoidedSections'],
        requiredDifficulty: DIFFICULTIES.find((difficulty) =>
            hasPath({ ...keptRestrictions, maxDifficulty: difficulty }),
        ),
    };
}
