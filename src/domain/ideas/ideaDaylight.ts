import { computeDaylight } from '../calendar/daylight';
import { BREAK_ALLOWANCE_PERCENT, getLatestEndMs } from '../calendar/daySchedule';
import { MINUTE_MS } from '../calendar/tatraTime';

/** Returns the longest walking time that gives no daylight warning with a start at sunrise. */
export function computeDaylightBudgetMin(tripDate: string): number {
    const { sunriseMs, sunsetMs } = computeDaylight(tripDate);
    const elapsedMin = (getLatestEndMs(sunsetMs) - sunriseMs) / MINUTE_MS;
    return Math.floor((100 * elapsedMin) / (100 + BREAK_ALLOWANCE_PERCENT));
}
