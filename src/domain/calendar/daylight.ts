import { getTimes } from 'suncalc';

import type { LatLon } from '../geo/geometry';
import { getTatraEpochMs, MINUTE_MS } from './tatraTime';

/** Sun times anywhere in the range are within about two minutes of those at its centre. */
const TATRA_CENTER: LatLon = { lat: 49.2, lon: 20 };

/** Epoch milliseconds, rounded to the minute. */
export interface Daylight {
    sunriseMs: number;
    sunsetMs: number;
}

function roundToMinute(time: Date): number {
    return Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Returns sunrise and sunset over a flat horizon on a `YYYY-MM-DD` date. */
export function computeDaylight(date: string): Daylight {
    const noon = new Date(getTatraEpochMs(date, '12:00'));
    const { sunrise, sunset } = getTimes(noon, TATRA_CENTER.lat, TATRA_CENTER.lon);
    if (!sunrise || !sunset) {
        throw new Error(`date "${date}" has no sunrise or sunset`);
    }
    return { sunriseMs: roundToMinute(sunrise), sunsetMs: roundToMinute(sunset) };
}
