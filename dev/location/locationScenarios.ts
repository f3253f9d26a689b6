import { MINUTE_MS } from '../../src/domain/calendar/tatraTime';
import type { LatLon } from '../../src/domain/geo/geometry';
import type { LocationAccess } from '../../src/domain/location/locationFix';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';

export interface LocationScenario {
    /** A request turns `undetermined` into `precise`. */
    access: LocationAccess;
    /** Null gives no fix. */
    position: LatLon | null;
    accuracyM: number;
    fixAgeMs: number;
}

const TRAIL_ABOVE_KUZNICE = { lat: 49.25181, lon: 20.00635 };
const KRAKOW = { lat: 50.0617, lon: 19.9373 };

export const DEFAULT_SCENARIO: LocationScenario = {
    access: 'precise',
    position: TRAIL_ABOVE_KUZNICE,
    accuracyM: 8,
    fixAgeMs: 0,
};

const SCENARIO_OVERRIDES: Record<string, Partial<LocationScenario>> = {
    granted: {},
    undetermined: { access: 'undetermined' },
    denied: { access: 'denied' },
    'services-off': { access: 'servicesOff' },
    approximate: { access: 'approximate', accuracyM: 2000 },
    waiting: { position: null },
    stale: { fixAgeMs: 12.5 * MINUTE_MS },
    inaccurate: { accuracyM: 180 },
    far: { position: KRAKOW },
};

function parsePosition(text: string): LatLon {
    const [lat, lon] = text.split(',').map(Number);
    return Number.isFinite(lat) && Number.isFinite(lon)
        ? { lat, lon }
        : getPoint(loadBundledNetwork(), text);
}

/**
 * Reads the URL parameters `location` (a scenario name) and `position` (`lat,lon` or a point id).
 * Returns null when both are absent.
 */
export function parseScenario(urlParameters: URLSearchParams): LocationScenario | null {
    const name = urlParameters.get('location');
    const position = urlParameters.get('position');
    if (!name && !position) {
        return null;
    }
    const overrides = SCENARIO_OVERRIDES[name ?? 'granted'];
    if (!overrides) {
        const names = Object.keys(SCENARIO_OVERRIDES).join(', ');
        throw new Error(`URL parameter "location" must be one of ${names}, but is "${name}"`);
    }
    return {
        ...DEFAULT_SCENARIO,
        ...overrides,
        ...(position && { position: parsePosition(position) }),
    };
}
