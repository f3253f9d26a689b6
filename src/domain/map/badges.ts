import { groups, range } from 'd3-array';

import { findPoint } from '../network/lookup';
import type { TrailNetwork } from '../network/types';
import { measureText } from './labelText';
import type { MapBadge } from './mapContent';

export const BADGE_FONT_SIZE = 13;
const BADGE_HEIGHT = 26;
const BADGE_PADDING = 7;
const MAX_NUMBER_COUNT = 3;

function formatBadgeText(waypointIndexes: readonly number[]): string {
    const numbers = waypointIndexes.slice(0, MAX_NUMBER_COUNT).map((index) => index + 1);
    return numbers.join('·') + (waypointIndexes.length > MAX_NUMBER_COUNT ? '…' : '');
}

/** A point that the route visits again gets one badge with its numbers, such as "1·3". */
export function createBadges(network: TrailNetwork, waypointIds: readonly string[]): MapBadge[] {
    const indexesByPointId = groups(range(waypointIds.length), (index) => waypointIds[index]);
    return indexesByPointId.flatMap(([pointId, indexes]) => {
        const point = findPoint(network, pointId);
        if (!point) {
            return [];
        }
        const text = formatBadgeText(indexes);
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
