import { MINUTE_MS } from '../calendar/tatraTime';
import { isWithinBounds } from '../geo/geometry';
import { RELIEF_BOUNDS } from '../relief/coverage';
import type { LocationAccess, LocationFix } from './locationFix';

const MAX_FIX_AGE_MS = MINUTE_MS;
export const MAX_USABLE_ACCURACY_M = 50;
/** Both systems blur an approximate location to a radius above this. */
const MIN_APPROXIMATE_ACCURACY_M = 1000;

/** Only a `current` fix is matched to a route or used as the start of one. */
export type LocationStatus =
    | 'undetermined'
    | 'denied'
    | 'servicesOff'
    | 'approximate'
    | 'waiting'
    | 'stale'
    | 'outsideTatras'
    | 'inaccurate'
    | 'current';

export function isFixStale(fix: LocationFix, nowMs: number): boolean {
    return nowMs - fix.timestampMs > MAX_FIX_AGE_MS;
}

export function isFixInTatras(fix: LocationFix): boolean {
    return isWithinBounds(fix, RELIEF_BOUNDS);
}

export function getLocationStatus(
    access: LocationAccess,
    fix: LocationFix | null,
    nowMs: number,
): LocationStatus {
    if (access !== 'precise') {
        return access;
    }
    if (!fix) {
        return 'waiting';
    }
    if (isFixStale(fix, nowMs)) {
        return 'stale';
    }
    if (!isFixInTatras(fix)) {
        return 'outsideTatras';
    }
    if (fix.accuracyM >= MIN_APPROXIMATE_ACCURACY_M) {
        return 'approximate';
    }
    return fix.accuracyM > MAX_USABLE_ACCURACY_M ? 'inaccurate' : 'current';
}
