import { computeBearingDeg, computeDistanceM, type LatLon } from './geometry';

const COMPASS_DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** A straight line between two positions. */
export interface Displacement {
    distanceM: number;
    direction: CompassDirection;
}

export function computeDisplacement(from: LatLon, to: LatLon): Displacement {
    const sectorCount = COMPASS_DIRECTIONS.length;
    const sectorIndex = Math.round((computeBearingDeg(from, to) / 360) * sectorCount) % sectorCount;
    return { distanceM: computeDistanceM(from, to), direction: COMPASS_DIRECTIONS[sectorIndex] };
}
