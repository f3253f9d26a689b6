import type { ComputedRoute } from '../domain/routing/types';
import { selectWaypointIds } from './planning/planningSlice';
import { selectPlannedRoute } from './planning/routeSelectors';
import type { RootState } from './types';

/** The route that the map and Route detail show. */
export function selectDisplayedRoute(state: RootState): ComputedRoute | null {
    return selectPlannedRoute(state);
}

export function selectDisplayedWaypointIds(state: RootState): readonly string[] {
    return selectWaypointIds(state);
}

/** The hiker's distance along the displayed route, or null outside a hike. */
export function selectWalkedDistanceM(_state: RootState): number | null {
    return null;
}
