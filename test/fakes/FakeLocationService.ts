import type { LocationAccess, LocationFix } from '../../src/domain/location/locationFix';
import type {
    LocationListener,
    LocationService,
} from '../../src/services/location/locationService';

export class FakeLocationService implements LocationService {
    access: LocationAccess = 'undetermined';
    /** The user's answer to the permission prompt. */
    promptAnswer: LocationAccess = 'precise';
    requestCount = 0;
    readonly listeners = new Set<LocationListener>();
    readonly openServiceSettings = jest.fn().mockResolvedValue(undefined);

    async checkAccess() {
        return this.access;
    }

    async requestAccess() {
        this.requestCount++;
        if (this.access === 'undetermined') {
            this.access = this.promptAnswer;
        }
        return this.access;
    }

    subscribe(listener: LocationListener) {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    emitFix(fix: LocationFix) {
        this.listeners.forEach((listener) => listener.onFix(fix));
    }

    emitError() {
        this.listeners.forEach((listener) => listener.onError());
    }
}
