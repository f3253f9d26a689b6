import { computeBearingDeg, type LatLon } from './geometry';

const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const SECTOR_DEG = 360 / COMPASS_DIRECTIONS.length;

/** Returns the direction in which `to` lies, seen from `from`. */
export function getCompassDirection(from: LatLon, to: LatLon): CompassDirection {
    const sectorIndex = Math.round(computeBearingDeg(from, to) / SECTOR_DEG);
    return COMPASS_DIRECTIONS[sectorIndex % COMPASS_DIRECTIONS.length];
}
