import { pairs, range } from 'd3-array';

import { computeDistanceM, type LatLon } from '../../src/domain/geo/geometry';

/** Inserts evenly spaced positions so that no segment is longer than `maxSpacingM`. */
export function densifyPolyline(positions: readonly LatLon[], maxSpacingM: number): LatLon[] {
    const segments = pairs(positions).flatMap(([from, to]) => {
        const stepCount = Math.ceil(computeDistanceM(from, to) / maxSpacingM);
        return range(stepCount).map((step) => ({
            lat: from.lat + ((to.lat - from.lat) * step) / stepCount,
            lon: from.lon + ((to.lon - from.lon) * step) / stepCount,
        }));
    });
    return [...segments, ...positions.slice(-1)];
}

/** Five decimal places are about 1 m. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
    return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}
