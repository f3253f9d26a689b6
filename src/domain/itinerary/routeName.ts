import { greatest } from 'd3-array';

import type { Language } from '../language';
import { getPointName } from '../network/pointName';
import type { Point } from '../network/types';

/** Names a route by its two ends, with the highest waypoint between them, such as "A – B – A". */
export function formatRouteName(waypoints: readonly Point[], language: Language): string {
    const highestInnerWaypoint = greatest(waypoints.slice(1, -1), (point) => point.elevationM);
    return [waypoints[0], highestInnerWaypoint, waypoints.at(-1)]
        .flatMap((point) => (point ? getPointName(point, language) : []))
        .join(' – ');
}
