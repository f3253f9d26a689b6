import { isOffRoute } from '../../domain/hike/hikeProgress';
import { selectWalkedDistanceM } from '../displayedRoute';
import { selectHikeProgress } from '../hike/hikeSlice';
import { selectCurrentFix } from '../location/locationSelectors';
import type { RootState } from '../types';

/** The hiker's distance along the route. Null until a fix has been matched to it. */
export function selectMatchedDistanceM(state: RootState): number | null {
    return selectHikeProgress(state).matchedAtMs === null ? null : selectWalkedDistanceM(state);
}

/** `lastKnown` while the hiker is off the route, or the fix is stale or inaccurate. */
export function selectPositionStatus(state: RootState): 'current' | 'lastKnown' {
    return selectCurrentFix(state) && !isOffRoute(selectHikeProgress(state))
        ? 'current'
        : 'lastKnown';
}
