import type { LatLon } from '../geo/geometry';
import { findNearestPoint } from '../network/nearestPoint';
import { isTrailPoint } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';

export const POPULAR_START_POINT_IDS = [
    'kuznice',
    'kiry',
    'strbske-pleso',
    'palenica-bialczanska',
    'stary-smokovec',
    'chata-zverovka',
];

export function isStartPoint(network: TrailNetwork, { id, type }: Point): boolean {
    return (type === 'trailhead' || type === 'hut') && isTrailPoint(network, id);
}

/** Nearest in a straight line. */
export function findNearestStartPoint(network: TrailNetwork, position: LatLon): Point | undefined {
    return findNearestPoint(network, position, (point) => isStartPoint(network, point))?.point;
}
