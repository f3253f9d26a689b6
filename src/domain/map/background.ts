import { isWithinBounds, type LatLon } from '../geo/geometry';
import { RELIEF_BOUNDS } from '../relief/coverage';
import type { MapMode } from './mapMode';

/** `relief` is bundled. `standard` and `satellite` are the map provider's tiles. */
export type MapBackground = 'relief' | 'standard' | 'satellite';

export function chooseBackground(
    mode: MapMode,
    isReliefInstalled: boolean,
    center: LatLon,
): MapBackground {
    if (mode === 'satellite') {
        return 'satellite';
    }
    const hasRelief = isReliefInstalled && isWithinBounds(center, RELIEF_BOUNDS);
    return mode === 'terrain' && hasRelief ? 'relief' : 'standard';
}

/** The map library reports no missing tile, so this is inferred from the connection. */
export function isBackgroundUnavailable(background: MapBackground, isOnline: boolean): boolean {
    return !isOnline && background !== 'relief';
}
