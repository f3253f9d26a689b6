import type { LocationAccess, LocationFix } from '../../domain/location/locationFix';
import type { Unsubscribe } from '../subscription';

export interface LocationListener {
    onFix(fix: LocationFix): void;
    /** No fix follows an error. */
    onError(): void;
}

/** Foreground location. */
export interface LocationService {
    /** Never prompts. */
    checkAccess(): Promise<LocationAccess>;
    /** Prompts if the system still allows that. */
    requestAccess(): Promise<LocationAccess>;
    /** Never prompts. Fixes also arrive while the phone is at rest, and the first may be old. */
    subscribe(listener: LocationListener): Unsubscribe;
    /** Opens the system settings as near as possible to the switch for location services. */
    openServiceSettings(): Promise<unknown>;
}
