import type { Difficulty } from '../network/types';
import { hasWinterConditions } from '../routing/routeWarnings';
import type { RouteTotals } from '../routing/types';
import type { HikeIdea } from './hikeIdea';

/** Lists show hikes in ascending order of these ranks. */
export const RANKS_BY_STATUS = { open: 0, winterHazard: 1, winterMountaineering: 2, closed: 3 };

type IdeaStatus = keyof typeof RANKS_BY_STATUS;
export type SeasonStatus = Exclude<IdeaStatus, 'closed'>;

/** The lowest summer grade with steep or rocky sections. */
const MIN_MOUNTAINEERING_DIFFICULTY: Difficulty = 3;
/** Above the dwarf pine, even an easy summer trail crosses open slopes. */
const MIN_MOUNTAINEERING_ELEVATION_M = 1900;

/** Returns `open` unless planning mode gives its winter conditions warning for `totals`. */
export function getSeasonStatus(totals: RouteTotals, tripDate: string): SeasonStatus {
    if (!hasWinterConditions(totals, tripDate)) {
        return 'open';
    }
    const isMountaineering =
        totals.difficulty >= MIN_MOUNTAINEERING_DIFFICULTY ||
        totals.maxElevationM >= MIN_MOUNTAINEERING_ELEVATION_M;
    return isMountaineering ? 'winterMountaineering' : 'winterHazard';
}

export function getIdeaStatus({ route, options, closedSections }: HikeIdea): IdeaStatus {
    return closedSections.length > 0 ? 'closed' : getSeasonStatus(route.totals, options.tripDate);
}
