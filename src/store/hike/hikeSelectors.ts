import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { computeDisplacement } from '../../domain/geo/compass';
import { computeGuidance, estimateArrival } from '../../domain/hike/hikeGuidance';
import { createHikeRoute } from '../../domain/hike/hikePath';
import { findOtherPass, getMatchedDistanceM, isOffRoute } from '../../domain/hike/hikeProgress';
import { findNearestProjection } from '../../domain/hike/routeProjection';
import { getRoutePosition } from '../../domain/profile/routePosition';
import { selectNowMs, selectToday } from '../environment/environmentSlice';
import { selectCurrentFix } from '../location/locationSelectors';
import { selectNetwork } from '../selectNetwork';
import { selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectFinishedAtMs, selectHike, selectHikeProgress } from './hikeSlice';

/** The default cache never evicts a result whose key is a number, and each fix gives a new one. */
const LAST_RESULT_CACHE = { memoize: lruMemoize };

/** Its sections never change, but their closures are those of today. */
export const selectHikeRoute = createSelector(
    [selectNetwork, (state: RootState) => selectHike(state)?.path, selectToday, selectPacePercent],
    (network, path, tripDate, pacePercent) =>
        path ? createHikeRoute(network, path, { tripDate, pacePercent }) : null,
);

/** 0 before the first fix, and the length of the route after the finish. */
export function selectHikeDistanceM(state: RootState): number {
    const route = selectHikeRoute(state);
    return route && selectFinishedAtMs(state) !== null
        ? route.totals.distanceM
        : getMatchedDistanceM(selectHikeProgress(state));
}

export const selectHikeGuidance = createSelector(
    [selectHikeRoute, selectHikeDistanceM],
    (route, distanceM) => route && computeGuidance(route, distanceM),
    LAST_RESULT_CACHE,
);

export const selectArrivalEstimate = createSelector(
    [selectNowMs, (state: RootState) => selectHikeGuidance(state)?.toFinish.timeMin ?? 0],
    estimateArrival,
    LAST_RESULT_CACHE,
);

/** Where the leg correction would move the hiker. Null when the route passes here only once. */
export const selectOtherPassOrder = createSelector(
    [selectHikeRoute, selectHikeProgress],
    (route, progress): 'earlier' | 'later' | null => {
        const otherPass = route && findOtherPass(route, progress);
        if (!otherPass || isOffRoute(progress)) {
            return null;
        }
        return otherPass.distanceM > getMatchedDistanceM(progress) ? 'later' : 'earlier';
    },
);

/** False without a current fix, since the hiker may have turned round in the meantime. */
export function selectIsWrongWay(state: RootState): boolean {
    return selectHikeProgress(state).isWrongWay && selectCurrentFix(state) !== null;
}

/** From the hiker to the nearest position on the route. Null unless the hiker is off it. */
export const selectDisplacementToRoute = createSelector(
    [
        selectHikeRoute,
        (state: RootState) =>
            isOffRoute(selectHikeProgress(state)) ? selectCurrentFix(state) : null,
    ],
    (route, fix) => {
        if (!route || !fix) {
            return null;
        }
        const { distanceM } = findNearestProjection(route.steps, fix);
        return computeDisplacement(fix, getRoutePosition(route.steps, distanceM));
    },
);
