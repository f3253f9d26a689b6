import { createSelector } from '@reduxjs/toolkit';

import type { DaySchedule } from '../../domain/calendar/daySchedule';
import { formatRouteName } from '../../domain/itinerary/routeName';
import { listRoutePoints, type RoutePoint } from '../../domain/itinerary/routePoints';
import type { ComputedRoute } from '../../domain/routing/types';
import { selectDisplayedRoute, selectWalkedDistanceM } from '../displayedRoute';
import { selectPlannedSchedule, selectTripDate } from '../planning/routeSelectors';
import { selectNetwork } from '../selectNetwork';
import { selectLanguage } from '../settings/language';
import { selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';

/** The displayed route as Route detail lists it and as it is shared. */
export interface Itinerary extends Pick<ComputedRoute, 'steps' | 'totals'> {
    name: string;
    /** One more than `steps`: step `i` leads from point `i` to point `i + 1`. */
    points: RoutePoint[];
    tripDate: string;
    schedule: DaySchedule | null;
    pacePercent: number;
}

/** Once the hike has started, the planned start time no longer gives the arrival times. */
function selectSchedule(state: RootState): DaySchedule | null {
    return selectWalkedDistanceM(state) !== null ? null : selectPlannedSchedule(state);
}

export const selectItinerary = createSelector(
    [
        selectNetwork,
        selectDisplayedRoute,
        selectLanguage,
        selectTripDate,
        selectSchedule,
        selectPacePercent,
    ],
    (network, route, language, tripDate, schedule, pacePercent): Itinerary | null => {
        if (!route) {
            return null;
        }
        const { steps, totals } = route;
        const points = listRoutePoints(network, steps);
        const waypoints = points.flatMap(({ point, waypointNumber }) =>
            waypointNumber ? point : [],
        );
        const name = formatRouteName(waypoints, language);
        return { name, steps, totals, points, tripDate, schedule, pacePercent };
    },
);
