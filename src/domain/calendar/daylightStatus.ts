import { computeDaylight } from './daylight';
import { computeArrivalMs, findLatestStartTime } from './daySchedule';
import { getTatraEpochMs } from './tatraTime';

export type DaylightStatus =
    /** `latestStartTime` is `HH:MM` in Tatra time. */
    | { kind: 'startBy'; latestStartTime: string }
    /** The latest start has passed. */
    | { kind: 'tooLate' }
    /** The latest start is before sunrise. */
    | { kind: 'tooLong' };

/** Applies the break allowance and sunset margin to `walkingTimeMin`. */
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
