import { pairs } from 'd3-array';

import { isTrailPoint } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { findPath } from '../routing/findPath';
import { MAX_WAYPOINT_COUNT } from '../routing/types';

export type WaypointError = 'tooManyPoints' | 'noTrail';

export function removeConsecutiveDuplicates(pointIds: readonly string[]): string[] {
    return pointIds.filter((pointId, index) => pointId !== pointIds[index - 1]);
}

export function isRoundTrip(pointIds: readonly string[]): boolean {
    return pointIds.length > 1 && pointIds[0] === pointIds.at(-1);
}

export function isProperPrefix(prefixIds: readonly string[], pointIds: readonly string[]): boolean {
    return (
        prefixIds.length < pointIds.length &&
        prefixIds.every((pointId, index) => pointId === pointIds[index])
    );
}

/** False when the waypoints read the same in both directions. */
export function isReversible(pointIds: readonly string[]): boolean {
    return pointIds.some((pointId, index) => pointId !== pointIds.at(-1 - index));
}

/**
 * Checks only the points and legs that an edit adds, so that a stored plan with a broken leg can
 * be repaired. Options are ignored: a leg that only an option blocks is valid.
 */
export function findWaypointError(
    network: TrailNetwork,
    previousIds: readonly string[],
    pointIds: readonly string[],
): WaypointError | null {
    if (pointIds.length > MAX_WAYPOINT_COUNT) {
        return 'tooManyPoints';
    }
    const offTrailIds = pointIds.filter((pointId) => !isTrailPoint(network, pointId));
    if (offTrailIds.some((pointId) => !previousIds.includes(pointId))) {
        return 'noTrail';
    }
    const previousLegKeys = new Set(pairs(previousIds).map((leg) => leg.join()));
    const isConnected = pairs(pointIds)
        .filter(
            (leg) =>
                !previousLegKeys.has(leg.join()) && !leg.some((id) => offTrailIds.includes(id)),
        )
        .every(([fromId, toId]) => findPath(network, fromId, toId, { goal: 'quickest' }));
    return isConnected ? null : 'noTrail';
}
