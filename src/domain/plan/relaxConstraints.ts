import { pairs } from 'd3-array';

import type { TrailNetwork } from '../network/types';
import { findPath } from '../routing/findPath';
import { diagnoseLegFailure } from '../routing/routeFailure';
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
    const relaxedOptions = { ...options };
    for (const [fromPointId, toPointId] of pairs(pointIds)) {
        // Closures never block a leg, so they are ignored.
        if (findPath(network, fromPointId, toPointId, { ...relaxedOptions, tripDate: undefined })) {
            continue;
        }
        const failure = diagnoseLegFailure(network, fromPointId, toPointId, relaxedOptions);
        if (failure.blockingConstraints.length === 0) {
            return null;
        }
        relaxedOptions.maxDifficulty = failure.requiredDifficulty ?? relaxedOptions.maxDifficulty;
        relaxedOptions.avoidedSectionIds = listAvoidableSectionIds(
            network,
            failure,
            relaxedOptions,
        );
    }
    return relaxedOptions;
}
