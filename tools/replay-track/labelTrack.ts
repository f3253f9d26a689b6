import { min, minIndex, pairs } from 'd3-array';

import { computeDistanceM, getVertexPosition, type LatLon } from '../../src/domain/geo/geometry';
import { projectOntoSegment } from '../../src/domain/geo/segmentProjection';
import type { LocationFix } from '../../src/domain/location/locationFix';
import { getPoint } from '../../src/domain/network/lookup';
import type { TrailNetwork } from '../../src/domain/network/types';
import type { ComputedRoute } from '../../src/domain/routing/types';

const VISIT_RADIUS_M = 60;
/** A hiker resting this close to a waypoint is on both of its legs. */
const WAYPOINT_RADIUS_M = 30;

export interface LabeledFix {
    fix: LocationFix;
    /** The legs that count as correct. */
    legIndexes: number[];
    deviationM: number;
}

/** Returns the index of the fix nearest to `waypoint` in the first visit from `startIndex` on. */
function findArrivalIndex(
    fixes: readonly LocationFix[],
    waypoint: LatLon & { id: string },
    startIndex: number,
): number {
    const distancesM = fixes.map((fix) => computeDistanceM(fix, waypoint));
    const entryIndex = distancesM.findIndex(
        (distanceM, index) => index >= startIndex && distanceM <= VISIT_RADIUS_M,
    );
    if (entryIndex === -1) {
        throw new Error(
            `The track does not come within ${VISIT_RADIUS_M} m of waypoint "${waypoint.id}"`,
        );
    }
    const exitIndex = distancesM.findIndex(
        (distanceM, index) => index > entryIndex && distanceM > VISIT_RADIUS_M,
    );
    return (
        entryIndex +
        minIndex(distancesM.slice(entryIndex, exitIndex === -1 ? undefined : exitIndex))
    );
}

/**
 * Gives the ground truth without the matcher: it sees the whole track, and starts a new leg at the
 * closest approach to each inner waypoint.
 */
export function labelTrack(
    network: TrailNetwork,
    route: ComputedRoute,
    fixes: readonly LocationFix[],
): LabeledFix[] {
    const innerWaypoints = route.pointIds.slice(1, -1).map((id) => getPoint(network, id));
    const arrivalIndexes: number[] = [];
    for (const waypoint of innerWaypoints) {
        arrivalIndexes.push(findArrivalIndex(fixes, waypoint, arrivalIndexes.at(-1) ?? 0));
    }
    const segments = route.steps.flatMap((step) =>
        pairs(step.section.geometry.map(getVertexPosition)),
    );

    return fixes.map((fix, fixIndex) => {
        const legIndex = arrivalIndexes.filter((arrivalIndex) => arrivalIndex < fixIndex).length;
        const isAtWaypoint = (waypoint: LatLon | undefined): boolean =>
            waypoint !== undefined && computeDistanceM(fix, waypoint) <= WAYPOINT_RADIUS_M;
        return {
            fix,
            legIndexes: [
                ...(isAtWaypoint(innerWaypoints[legIndex - 1]) ? [legIndex - 1] : []),
                legIndex,
                ...(isAtWaypoint(innerWaypoints[legIndex]) ? [legIndex + 1] : []),
            ],
            deviationM:
                min(segments, ([from, to]) => projectOntoSegment(fix, from, to).distanceM) ??
                Infinity,
        };
    });
}
