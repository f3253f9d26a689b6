import { formatRouteName } from '../itinerary/routeName';
import type { Language } from '../language';
import { findPoint } from '../network/lookup';
import type { TrailNetwork } from '../network/types';
import { MAX_ROUTE_NAME_LENGTH } from './savedRoute';

const LAST_WORD_PATTERN = /[\s–]+\S*$|.$/;

/** Names a route by its waypoints. A name over `MAX_ROUTE_NAME_LENGTH` is truncated at a word. */
export function createDefaultRouteName(
    network: TrailNetwork,
    pointIds: readonly string[],
    language: Language,
): string {
    const waypoints = pointIds.flatMap((pointId) => findPoint(network, pointId) ?? []);
    const name = formatRouteName(waypoints, language);
    return name.length <= MAX_ROUTE_NAME_LENGTH
        ? name
        : name.slice(0, MAX_ROUTE_NAME_LENGTH).replace(LAST_WORD_PATTERN, '…');
}
