import { groups, range } from 'd3-array';

import { findPoint } from '../network/lookup';
import type { TrailNetwork } from '../network/types';
import { measureText } from './labelText';
import type { MapBadge } from './mapContent';

export const BADGE_FONT_SIZE = 13;
const BADGE_HEIGHT = 26;
const BADGE_PADDING = 7;

/** A point that the route visits again gets one badge with all its numbers, such as "1·3". */
export function createBadges(network: TrailNetwork, waypointIds: readonly string[]): MapBadge[] {
    const indexesByPointId = groups(range(waypointIds.length), (index) => waypointIds[index]);
    return indexesByPointId.flatMap(([pointId, indexes]) => {
        const point = findPoint(network, pointId);
        if (!point) {
            return [];
        }
        const text = indexes.map((index) => index + 1).join('·');
        const textWidth = Math.ceil(measureText(text, 'bold') * BADGE_FONT_SIZE);
        return {
            id: `badge:${pointId}:${text}`,
            pointId,
            position: point,
            text,
            isStart: indexes[0] === 0,
            width: Math.max(BADGE_HEIGHT, textWidth + 2 * BADGE_PADDING),
            height: BADGE_HEIGHT,
        };
    });
}
