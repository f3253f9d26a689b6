import { createSelector } from '@reduxjs/toolkit';

import { resolveTripDate } from '../../domain/calendar/tripDate';
import { computeDaylightBudgetMin } from '../../domain/ideas/ideaDaylight';
import { findNearestStartPoint } from '../../domain/ideas/startPoints';
import { selectToday } from '../environment/environmentSlice';
import { selectCurrentFix } from '../location/locationSelectors';
import { selectTripDate } from '../planning/routeSelectors';
import { selectNetwork } from '../selectNetwork';
import { selectPacePercent } from '../settings/settingsSlice';
import type { RootState } from '../types';
import type { IdeaQuery } from './findIdeas';
import {
    selectChosenIdeaDate,
    selectClassicFilter,
    selectIdeaCategory,
    selectSuggestionCriteria,
} from './ideasSlice';

export function selectIdeaDate(state: RootState): string {
    const tripDate = selectChosenIdeaDate(state) ?? selectTripDate(state);
    return resolveTripDate(tripDate, selectToday(state));
}

export const selectIdeaQuery = createSelector(
    [
        selectIdeaCategory,
        selectClassicFilter,
        selectSuggestionCriteria,
        selectIdeaDate,
        selectPacePercent,
    ],
    (category, filter, criteria, tripDate, pacePercent): IdeaQuery => ({
        category,
        filter,
        criteria,
        tripDate,
        pacePercent,
    }),
);

/** The walking time that daylight allows. Undefined when the user's budget is within it. */
export const selectDaylightLimitMin = createSelector(
    [selectIdeaDate, selectSuggestionCriteria],
    (tripDate, { budgetHours }) => {
        const daylightBudgetMin = computeDaylightBudgetMin(tripDate);
        return daylightBudgetMin < 60 * budgetHours ? daylightBudgetMin : undefined;
    },
);

/** Undefined without a current fix. */
export const selectNearestStartPointId = createSelector(
    [selectNetwork, selectCurrentFix],
    (network, fix) => (fix ? findNearestStartPoint(network, fix)?.id : undefined),
);
