import { getMetersPerPoint, type Camera } from './camera';

const ROUND_MULTIPLES = [5, 2, 1];

export interface ScaleBar {
    /** Such as "500 m" or "2 km". */
    text: string;
    width: number;
}

/** Returns the longest round distance that fits into `maxWidth`. */
export function computeScaleBar({ center, zoom }: Camera, maxWidth: number): ScaleBar {
    const metersPerPoint = getMetersPerPoint(center.lat, zoom);
    const maxDistanceM = maxWidth * metersPerPoint;
    const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
    const multiple = ROUND_MULTIPLES.find((value) => value * magnitudeM <= maxDistanceM) ?? 1;
    const distanceM = multiple * magnitudeM;
    const text = distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`;
    return { text, width: distanceM / metersPerPoint };
}
