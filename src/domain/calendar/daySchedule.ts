import { getPoint } from '../network/lookup';
import type { Point, TrailNetwork } from '../network/types';
import type { RouteStep } from '../routing/types';
import { computeDaylight, type Daylight } from './daylight';
import { getTatraEpochMs, getTatraTime, HOUR_MS, MINUTE_MS } from './tatraTime';

export const BREAK_ALLOWANCE_PERCENT = 20;
export const SUNSET_MARGIN_MS = HOUR_MS;

const START_TIME_INTERVAL_MS = 5 * MINUTE_MS;

export type DaylightAssessment =
    | { status: 'enoughDaylight' }
    | { status: 'startsBeforeSunrise' }
    /** Ends within `SUNSET_MARGIN_MS` of sunset or later. `latestStartTime` (`HH:MM`) avoids it. */
    | { status: 'endsLate'; isAfterSunset: boolean; latestStartTime: string }
    /** Ends late even with a start at sunrise. `huts` are those on the route, in walking order. */
    | { status: 'exceedsDaylight'; huts: Point[] };

/** All times are epoch milliseconds, and include the break allowance. */
export interface DaySchedule extends Daylight {
    startMs: number;
    /** The arrival at the end of each step. */
    arrivalTimesMs: number[];
    endMs: number;
    assessment: DaylightAssessment;
}

/** Adds `walkingTimeMin` and its break allowance to `startMs`, in whole minutes. */
export function computeArrivalMs(startMs: number, walkingTimeMin: number): number {
    const elapsedMin = Math.round((walkingTimeMin * (100 + BREAK_ALLOWANCE_PERCENT)) / 100);
    return startMs + elapsedMin * MINUTE_MS;
}

function findHuts(network: TrailNetwork, steps: readonly RouteStep[]): Point[] {
    const points = new Set(steps.map((step) => getPoint(network, step.toPointId)));
    return [...points].filter((point) => point.type === 'hut');
}

function assessDaylight(
    network: TrailNetwork,
    steps: readonly RouteStep[],
    { startMs, endMs, sunriseMs, sunsetMs }: Omit<DaySchedule, 'assessment'>,
): DaylightAssessment {
    const latestEndMs = sunsetMs - SUNSET_MARGIN_MS - MINUTE_MS;
    if (endMs <= latestEndMs) {
        return { status: startMs < sunriseMs ? 'startsBeforeSunrise' : 'enoughDaylight' };
    }
    const latestStartMs = latestEndMs - (endMs - startMs);
    if (latestStartMs < sunriseMs) {
        return { status: 'exceedsDaylight', huts: findHuts(network, steps) };
    }
    const roundedStartMs = latestStartMs - (latestStartMs % START_TIME_INTERVAL_MS);
    return {
        status: 'endsLate',
        isAfterSunset: endMs > sunsetMs,
        latestStartTime: getTatraTime(Math.max(roundedStartMs, sunriseMs)),
    };
}

/** `tripDate` is `YYYY-MM-DD` and `startTime` is `HH:MM`, both in Tatra time. */
export function computeDaySchedule(
    network: TrailNetwork,
    steps: readonly RouteStep[],
    tripDate: string,
    startTime: string,
): DaySchedule {
    const startMs = getTatraEpochMs(tripDate, startTime);
    const arrivalTimesMs = steps.map((step) =>
        computeArrivalMs(startMs, step.startTimeMin + step.timeMin),
    );
    const endMs = arrivalTimesMs.at(-1) ?? startMs;
    const times = { ...computeDaylight(tripDate), startMs, arrivalTimesMs, endMs };
    return { ...times, assessment: assessDaylight(network, steps, times) };
}
