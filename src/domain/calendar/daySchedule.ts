import { sum } from 'd3-array';

import { getPoint } from '../network/lookup';
import type { Point, TrailNetwork } from '../network/types';
import type { RouteStep } from '../routing/types';
import { computeDaylight, type Daylight } from './daylight';
import { getTatraEpochMs, getTatraTime, HOUR_MS, MINUTE_MS } from './tatraTime';

export const BREAK_ALLOWANCE_PERCENT = 20;
export const SUNSET_MARGIN_MS = HOUR_MS;

const START_TIME_INTERVAL_MS = 5 * MINUTE_MS;

type DaylightAssessment =
    | { status: 'enoughDaylight' }
    | { status: 'startsBeforeSunrise' }
    /** Ends within `SUNSET_MARGIN_MS` of sunset or later. `latestStartTime` (`HH:MM`) avoids it. */
    | { status: 'endsLate'; isAfterSunset: boolean; latestStartTime: string }
    /** Ends late even with a start at sunrise. `huts` are those on the route, in walking order. */
    | { status: 'exceedsDaylight'; huts: Point[] };

/** All times are epoch milliseconds, and include the break allowance. */
export interface DaySchedule extends Daylight {
    startMs: number;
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

/** Returns the last end time that gives no daylight warning. */
export function getLatestEndMs(sunsetMs: number): number {
    return sunsetMs - SUNSET_MARGIN_MS - MINUTE_MS;
}

/**
 * Returns the latest `HH:MM` start at which `durationMs` ends over `SUNSET_MARGIN_MS` before sunset,
 * or undefined when that is before sunrise.
 */
export function findLatestStartTime(
    { sunriseMs, sunsetMs }: Daylight,
    durationMs: number,
): string | undefined {
    const latestStartMs = getLatestEndMs(sunsetMs) - durationMs;
    if (latestStartMs < sunriseMs) {
        return undefined;
    }
    const roundedStartMs = latestStartMs - (latestStartMs % START_TIME_INTERVAL_MS);
    return getTatraTime(Math.max(roundedStartMs, sunriseMs));
}

function assessDaylight(
    network: TrailNetwork,
    steps: readonly RouteStep[],
    times: Omit<DaySchedule, 'assessment'>,
): DaylightAssessment {
    const { startMs, endMs, sunriseMs, sunsetMs } = times;
    if (endMs <= getLatestEndMs(sunsetMs)) {
        return { status: startMs < sunriseMs ? 'startsBeforeSunrise' : 'enoughDaylight' };
    }
    const latestStartTime = findLatestStartTime(times, endMs - startMs);
    return latestStartTime
        ? { status: 'endsLate', isAfterSunset: endMs > sunsetMs, latestStartTime }
        : { status: 'exceedsDaylight', huts: findHuts(network, steps) };
}

/** `tripDate` is `YYYY-MM-DD` and `startTime` is `HH:MM`, both in Tatra time. */
export function computeDaySchedule(
    network: TrailNetwork,
    steps: readonly RouteStep[],
    tripDate: string,
    startTime: string,
): DaySchedule {
    const startMs = getTatraEpochMs(tripDate, startTime);
    const walkingTimeMin = sum(steps, (step) => step.timeMin);
    const endMs = computeArrivalMs(startMs, walkingTimeMin);
    const times = { ...computeDaylight(tripDate), startMs, endMs };
    return { ...times, assessment: assessDaylight(network, steps, times) };
}
