import type { ComputedRoute } from '../domain/routing/types';
import { selectHikeDistanceM, selectHikeRoute } from './hike/hikeSelectors';
import { selectHike, selectIsHiking } from './hike/hikeSlice';
import { selectPlanSavedRouteId, selectWaypointIds } from './planning/planningSlice';
import { selectPlannedRoute } from './planning/routeSelectors';
import type { RootState } from './types';

/** The route that the map and Route detail show: that of the hike, or else the planned one. */
export function selectDisplayedRoute(state: RootState): ComputedRoute | null {
    return selectHikeRoute(state) ?? selectPlannedRoute(state);
}

/** The first id is `POSITION_WAYPOINT_ID` when the route starts between two points. */
export function selectDisplayedWaypointIds(state: RootState): readonly string[] {
    return selectHikeRoute(state)?.pointIds ?? selectWaypointIds(state);
}

export function selectDisplayedSavedRouteId(state: RootState): string | null {
    const hike = selectHike(state);
    return hike ? hike.savedRouteId : selectPlanSavedRouteId(state);
}

/** The hiker's distance along the displayed route, or null outside a hike. */
export function selectWalkedDistanceM(state: RootState): number | null {
    return selectIsHiking(state) ? selectHikeDistanceM(state) : null;
}
