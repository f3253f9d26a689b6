import { computeDaylight } from '../calendar/daylight';
import {
    BREAK_ALLOWANCE_PERCENT,
    computeArrivalMs,
    findLatestStartTime,
    SUNSET_MARGIN_MS,
} from '../calendar/daySchedule';
import { getTatraEpochMs, MINUTE_MS } from '../calendar/tatraTime';

export type DaylightStatus =
    /** `latestStartTime` is `HH:MM` in Tatra time. */
    | { kind: 'startBy'; latestStartTime: string }
    /** The latest start has passed. */
    | { kind: 'tooLate' }
    /** The latest start is before sunrise. */
    | { kind: 'tooLong' };

/** Returns the longest walking time that gives no daylight warning with a start at sunrise. */
export function computeDaylightBudgetMin(tripDate: string): number {
    const { sunriseMs, sunsetMs } = computeDaylight(tripDate);
    const elapsedMin = (sunsetMs - SUNSET_MARGIN_MS - sunriseMs) / MINUTE_MS - 1;
    return Math.floor((100 * elapsedMin) / (100 + BREAK_ALLOWANCE_PERCENT));
}

/** Applies planning mode's break allowance and sunset margin to `walkingTimeMin`. */
export function getDaylightStatus(
    walkingTimeMin: number,
    tripDate: string,
    nowMs: number,
): DaylightStatus {
    const durationMs = computeArrivalMs(0, walkingTimeMin);
    const latestStartTime = findLatestStartTime(computeDaylight(tripDate), durationMs);
    if (latestStartTime === undefined) {
        return { kind: 'tooLong' };
    }
    const hasPassed = nowMs > getTatraEpochMs(tripDate, latestStartTime);
    return hasPassed ? { kind: 'tooLate' } : { kind: 'startBy', latestStartTime };
}
