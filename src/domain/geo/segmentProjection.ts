import { clamp } from '../interpolation';
import { METERS_PER_DEGREE_LAT, METERS_PER_DEGREE_LON, type LatLon } from './geometry';

export interface SegmentProjection {
    /** From the given position to the nearest position on the segment. */
    distanceM: number;
    /** Where that position lies: 0 at the start of the segment, 1 at its end. */
    fraction: number;
}

export function projectOntoSegment(position: LatLon, from: LatLon, to: LatLon): SegmentProjection {
    const segmentX = (to.lon - from.lon) * METERS_PER_DEGREE_LON;
    const segmentY = (to.lat - from.lat) * METERS_PER_DEGREE_LAT;
    const x = (position.lon - from.lon) * METERS_PER_DEGREE_LON;
    const y = (position.lat - from.lat) * METERS_PER_DEGREE_LAT;
    const squaredLength = segmentX * segmentX + segmentY * segmentY || 1;
    const fraction = clamp((x * segmentX + y * segmentY) / squaredLength, 0, 1);
    return { distanceM: Math.hypot(x - fraction * segmentX, y - fraction * segmentY), fraction };
}
