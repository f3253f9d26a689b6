import { createSelector } from '@reduxjs/toolkit';

import { createPositionReport } from '../../domain/emergency/positionReport';
import { findPoint } from '../../domain/network/lookup';
import type { Country } from '../../domain/network/types';
import { selectHikeGuidance } from '../hike/hikeSelectors';
import { selectLocationFix } from '../location/locationSlice';
import { selectWaypointIds } from '../planning/planningSlice';
import { selectNetwork } from '../selectNetwork';
import { selectLanguage } from '../settings/language';
import type { RootState } from '../types';

/** Uses the latest fix whatever its age or accuracy: the screen states both. */
export const selectPositionReport = createSelector(
    [selectNetwork, selectLocationFix],
    (network, fix) => fix && createPositionReport(network, fix),
);

/** The country whose rescue service is listed first: by the fix, the route, or the language. */
export function selectRescueCountry(state: RootState): Country {
    const routePointId =
        selectHikeGuidance(state)?.currentStep.fromPointId ?? selectWaypointIds(state).at(0);
    const routePoint = routePointId ? findPoint(selectNetwork(state), routePointId) : undefined;
    const languageCountry = selectLanguage(state) === 'sk' ? 'SK' : 'PL';
    return selectPositionReport(state)?.country ?? routePoint?.country ?? languageCountry;
}
