import { createSelector } from '@reduxjs/toolkit';

import type { DaySchedule } from '../../domain/calendar/daySchedule';
import { formatRouteName } from '../../domain/itinerary/routeName';
import { listRoutePoints, type RoutePoint } from '../../domain/itinerary/routePoints';
import type { Language } from '../../domain/language';
import type { ComputedRoute } from '../../domain/routing/types';
import { i18n } from '../../i18n/i18n';
import {
    selectDisplayedRoute,
    selectDisplayedSavedRouteId,
    selectDisplayedWaypointIds,
} from '../displayedRoute';
import { selectIsHiking } from '../hike/hikeSlice';
import { selectPlannedSchedule, selectTripDate } from '../planning/routeSelectors';
import { selectSavedRouteById } from '../savedRoutes/savedRoutesSlice';
import { selectNetwork } from '../selectNetwork';
import { selectLanguage } from '../settings/language';
import { selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';

/** The displayed route as Route detail lists it and as it is shared. */
export interface Itinerary extends Pick<ComputedRoute, 'steps' | 'totals'> {
    name: string;
    /** One more than `steps`: step `i` leads from point `i` to point `i + 1`. */
    points: RoutePoint[];
    isHike: boolean;
    tripDate: string;
    schedule: DaySchedule | null;
    pacePercent: number;
}

function nameMidSectionPoint(routePoint: RoutePoint, language: Language): RoutePoint {
    if (!routePoint.isMidSection) {
        return routePoint;
    }
    const name = i18n.t('routeDetail.listing.midSection', { lng: language });
    return { ...routePoint, point: { ...routePoint.point, name } };
}

/** After a change of waypoints, the saved name could give a destination that is no longer true. */
function selectSavedName(state: RootState): string | undefined {
    const savedRoute = selectSavedRouteById(state, selectDisplayedSavedRouteId(state));
    const hasSameWaypoints =
        savedRoute?.pointIds.join() === selectDisplayedWaypointIds(state).join();
    return hasSameWaypoints ? savedRoute.name : undefined;
}

/** A hike suspends the plan, so its date is today and it has no schedule. */
const selectTiming = createSelector(
    [selectIsHiking, selectTripDate, selectPlannedSchedule, selectPacePercent],
    (isHike, tripDate, schedule, pacePercent) => ({ isHike, tripDate, schedule, pacePercent }),
);

export const selectItinerary = createSelector(
    [selectNetwork, selectDisplayedRoute, selectSavedName, selectLanguage, selectTiming],
    (network, route, savedName, language, timing): Itinerary | null => {
        if (!route) {
            return null;
        }
        const { steps, totals } = route;
        const points = listRoutePoints(network, steps).map((routePoint) =>
            nameMidSectionPoint(routePoint, language),
        );
        const waypoints = points.flatMap(({ point, waypointNumber }) =>
            waypointNumber ? point : [],
        );
        const name = savedName ?? formatRouteName(waypoints, language);
        return { name, steps, totals, points, ...timing };
    },
);
