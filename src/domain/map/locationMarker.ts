import type { LatLon } from '../geo/geometry';
import { LOCATION_COLORS } from './mapColors';
import type { LocationMarker } from './mapContent';

const FILL_ALPHA_HEX = '24';
const STROKE_ALPHA_HEX = '66';

export interface MapLocation extends LatLon {
    accuracyM: number;
    isStale: boolean;
}

export function createLocationMarker({
    lat,
    lon,
    accuracyM,
    isStale,
}: MapLocation): LocationMarker {
    const name = isStale ? 'staleLocation' : 'location';
    const color = isStale ? LOCATION_COLORS.stale : LOCATION_COLORS.current;
    return {
        symbol: { id: name, name, position: { lat, lon } },
        accuracyCircle: {
            center: { lat, lon },
            radiusM: accuracyM,
            fillColor: color + FILL_ALPHA_HEX,
            strokeColor: color + STROKE_ALPHA_HEX,
        },
    };
}
