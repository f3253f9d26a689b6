import { least } from 'd3-array';

import { computeDisplacement, type Displacement } from '../geo/compass';
import { computeDistanceM, type LatLon } from '../geo/geometry';
import type { LocationFix } from '../location/locationFix';
import { isFixInTatras, MAX_USABLE_ACCURACY_M } from '../location/locationStatus';
import { findNearestTrail, type NearestTrail } from '../location/nearestTrail';
import { getPoint } from '../network/lookup';
import { findNearestPoint, findNearestTrailPoint } from '../network/nearestPoint';
import type { Country, Point, TrailNetwork } from '../network/types';

const ON_TRAIL_DISTANCE_M = 30;
/** Within this distance, a trail is the best evidence of the country. */
const NEAR_TRAIL_DISTANCE_M = 150;
/** Within this distance a signposted point is named, even if a minor crag is nearer. */
const PREFERRED_TRAIL_POINT_DISTANCE_M = 500;

/** What a caller can tell rescuers, besides the coordinates. */
export interface PositionReport {
    /** From the trail data on a trail, where that is more exact than satellite altitude. */
    elevationM: number | null;
    /** `displacement` leads from `point` to the fix. Undefined outside the Tatras. */
    landmark?: { point: Point; displacement: Displacement };
    /** An estimate, because the app has no border line. Undefined outside the Tatras. */
    country?: Country;
}

function findLandmark(network: TrailNetwork, position: LatLon): Point | undefined {
    const trailPoint = findNearestTrailPoint(network, position);
    return trailPoint && trailPoint.distanceM <= PREFERRED_TRAIL_POINT_DISTANCE_M
        ? trailPoint.point
        : findNearestPoint(network, position, () => true)?.point;
}

/** Below a border ridge the nearest point may lie beyond it, so a trail's own ends come first. */
function estimateCountry(
    network: TrailNetwork,
    position: LatLon,
    trail: NearestTrail | undefined,
): Country | undefined {
    const endIds = trail ? [trail.section.fromPointId, trail.section.toPointId] : [];
    const inlandEnds = endIds
        .map((id) => getPoint(network, id))
        .filter((point) => !point.isOnBorder);
    const reference =
        least(inlandEnds, (point) => computeDistanceM(point, position)) ??
        findNearestPoint(network, position, (point) => !point.isOnBorder)?.point;
    return reference?.country;
}

export function createPositionReport(network: TrailNetwork, fix: LocationFix): PositionReport {
    if (!isFixInTatras(fix)) {
        return { elevationM: fix.altitudeM };
    }
    const trail = findNearestTrail(network, fix, NEAR_TRAIL_DISTANCE_M);
    const isOnTrail =
        trail !== undefined &&
        trail.displacement.distanceM <= ON_TRAIL_DISTANCE_M &&
        fix.accuracyM <= MAX_USABLE_ACCURACY_M;
    const point = findLandmark(network, fix);
    return {
        elevationM: isOnTrail ? trail.elevationM : fix.altitudeM,
        landmark: point && { point, displacement: computeDisplacement(point, fix) },
        country: estimateCountry(network, fix, trail),
    };
}

/** Returns decimal degrees to about a metre, such as `["49.17955° N", "20.08806° E"]`. */
export function formatCoordinates({ lat, lon }: LatLon): [string, string] {
    return [
        `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`,
        `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`,
    ];
}
