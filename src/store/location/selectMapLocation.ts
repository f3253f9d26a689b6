import type { MapLocation } from '../../domain/map/locationMarker';
import type { RootState } from '../types';

/** The location dot, or null while there is no fix. */
export function selectMapLocation(_state: RootState): MapLocation | null {
    return null;
}
