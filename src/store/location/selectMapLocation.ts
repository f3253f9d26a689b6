import { createSelector } from '@reduxjs/toolkit';

import { isFixStale } from '../../domain/location/locationStatus';
import type { MapLocation } from '../../domain/map/locationMarker';
import { selectNowMs } from '../environment/environmentSlice';
import type { RootState } from '../types';
import { selectLocationFix } from './locationSlice';

function selectIsFixStale(state: RootState): boolean {
    const fix = selectLocationFix(state);
    return fix !== null && isFixStale(fix, selectNowMs(state));
}

/** The location dot, or null while there is no fix. A clock tick keeps its identity. */
export const selectMapLocation = createSelector(
    [selectLocationFix, selectIsFixStale],
    (fix, isStale): MapLocation | null => fix && { ...fix, isStale },
);
