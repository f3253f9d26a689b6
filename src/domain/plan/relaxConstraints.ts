import type { TrailNetwork } from '../network/types';
import { computeRoute } from '../routing/computeRoute';
import { findPath } from '../routing/findPath';
import type { RouteFailure, RoutingOptions } from '../routing/types';

/** Returns the avoided sections, oldest first, that the failed leg can still do without. */
function listAvoidableSectionIds(
    network: TrailNetwork,
    { fromPointId, toPointId }: RouteFailure,
    { goal, maxDifficulty, avoidedSectionIds = [] }: RoutingOptions,
): string[] {
    const keptIds: string[] = [];
    for (const sectionId of avoidedSectionIds) {
        const pathOptions = { goal, maxDifficulty, avoidedSectionIds: [...keptIds, sectionId] };
        if (findPath(network, fromPointId, toPointId, pathOptions)) {
            keptIds.push(sectionId);
        }
    }
    return keptIds;
}

/**
 * Raises `maxDifficulty` and shortens `avoidedSectionIds` only as far as the legs require.
 * Returns null when a leg has no path under any options.
 */
export function relaxConstraints(
    network: TrailNetwork,
    pointIds: readonly string[],
    options: RoutingOptions,
): RoutingOptions | null {
    const result = computeRoute(network, pointIds, options);
    if (result.status === 'found') {
        return options;
    }
    const { failure } = result;
    if (failure.blockingConstraints.length === 0) {
        return null;
    }
    const maxDifficulty = failure.requiredDifficulty ?? options.maxDifficulty;
    const avoidedSectionIds = listAvoidableSectionIds(network, failure, {
        ...options,
        maxDifficulty,
    });
    return relaxConstraints(network, pointIds, { ...options, maxDifficulty, avoidedSectionIds });
}
