import { createSelector } from '@reduxjs/toolkit';

import { findSection } from '../../../domain/network/lookup';
import type { Section } from '../../../domain/network/types';
import { getRoutePosition } from '../../../domain/profile/routePosition';
import { selectDisplayedRoute, selectWalkedDistanceM } from '../../../store/displayedRoute';
import { selectSelectedFeature } from '../../../store/map/mapSlice';
import { selectNetwork } from '../../../store/selectNetwork';
import type { RootState } from '../../../store/types';

/** The grey line is mounted again for each change, so it ignores the jitter of a resting hiker. */
const WALKED_DISTANCE_STEP_M = 10;

export function selectRoundedWalkedDistanceM(state: RootState): number {
    const distanceM = selectWalkedDistanceM(state) ?? 0;
    return Math.round(distanceM / WALKED_DISTANCE_STEP_M) * WALKED_DISTANCE_STEP_M;
}

/** The step being walked; 0 outside a hike. */
export const selectCurrentStepIndex = createSelector(
    [selectDisplayedRoute, selectRoundedWalkedDistanceM],
    (route, distanceM) =>
        route?.steps.length && distanceM > 0
            ? getRoutePosition(route.steps, distanceM).stepIndex
            : 0,
);

export function selectSelectedPointId(state: RootState): string | undefined {
    const feature = selectSelectedFeature(state);
    return feature?.type === 'point' ? feature.pointId : undefined;
}

export function selectSelectedSection(state: RootState): Section | undefined {
    const feature = selectSelectedFeature(state);
    return feature?.type === 'section'
        ? findSection(selectNetwork(state), feature.sectionId)
        : undefined;
}
