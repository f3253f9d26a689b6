import { MINUTE_MS } from '../../domain/calendar/tatraTime';
import type { LocationFix } from '../../domain/location/locationFix';
import { getLocationStatus, type LocationStatus } from '../../domain/location/locationStatus';
import { selectNowMs } from '../environment/environmentSlice';
import type { RootState } from '../types';
import { selectLocationAccess, selectLocationFix } from './locationSlice';

export function selectLocationStatus(state: RootState): LocationStatus {
    const access = selectLocationAccess(state);
    return access
        ? getLocationStatus(access, selectLocationFix(state), selectNowMs(state))
        : 'waiting';
}

/** The latest fix if it is recent, accurate and in the Tatras. */
export function selectCurrentFix(state: RootState): LocationFix | null {
    return selectLocationStatus(state) === 'current' ? selectLocationFix(state) : null;
}

/** In whole minutes; 0 without a fix. */
export function selectFixAgeMin(state: RootState): number {
    const fix = selectLocationFix(state);
    return fix ? Math.max(0, Math.floor((selectNowMs(state) - fix.timestampMs) / MINUTE_MS)) : 0;
}
