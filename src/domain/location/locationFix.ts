import type { LatLon } from '../geo/geometry';

export interface LocationFix extends LatLon {
    /** The radius of uncertainty. */
    accuracyM: number;
    /** Above sea level. Null when the receiver reports none. */
    altitudeM: number | null;
    timestampMs: number;
}

/** What the system allows. Fixes are delivered only for `approximate` and `precise`. */
export type LocationAccess = 'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'precise';

export function isAccessGranted(access: LocationAccess): boolean {
    return access === 'approximate' || access === 'precise';
}
