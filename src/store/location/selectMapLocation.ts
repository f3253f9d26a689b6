import { createSelector } from '@reduxjs/toolkit';

import { isFixStale } from '../../domain/location/locationStatus';
import type { MapLocation } from '../../domain/map/locationMarker';
import { selectNowMs } from '../environment/environmentSlice';
import { selectLocationFix } from './locationSlice';

/** The location dot, or null while there is no fix. */
export const selectMapLocation = createSelector(
    [selectLocationFix, selectNowMs],
    (fix, nowMs): MapLocation | null => fix && { ...fix, isStale: isFixStale(fix, nowMs) },
);
