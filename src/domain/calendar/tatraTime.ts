export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STANDARD_OFFSET_MS = HOUR_MS;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a 31-day month, when EU clocks change. */
function getClockChangeMs(year: number, monthIndex: number): number {
    const lastDayMs = Date.UTC(year, monthIndex, 31, 1);
    return lastDayMs - new Date(lastDayMs).getUTCDay() * DAY_MS;
}

/** The offset of Europe/Warsaw and Europe/Bratislava. Needs no `Intl` and no device time zone. */
function getUtcOffsetMs(epochMs: number): number {
    const year = new Date(epochMs).getUTCFullYear();
    const isSummerTime =
        epochMs >= getClockChangeMs(year, MARCH_INDEX) &&
        epochMs < getClockChangeMs(year, OCTOBER_INDEX);
    return isSummerTime ? SUMMER_OFFSET_MS : STANDARD_OFFSET_MS;
}

function formatTatraIsoString(epochMs: number): string {
    return new Date(epochMs + getUtcOffsetMs(epochMs)).toISOString();
}

/** Returns the `YYYY-MM-DD` date in the Tatras. */
export function getTatraDate(epochMs: number): string {
    return formatTatraIsoString(epochMs).slice(0, 10);
}

/** Returns the `HH:MM` wall-clock time in the Tatras. */
export function getTatraTime(epochMs: number): string {
    return formatTatraIsoString(epochMs).slice(11, 16);
}

/**
 * Converts a `YYYY-MM-DD` date and an `HH:MM` time in the Tatras to epoch milliseconds. The time
 * skipped in March moves one hour later; the time repeated in October is its first occurrence.
 */
export function getTatraEpochMs(date: string, time: string): number {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    return wallClockMs - getUtcOffsetMs(wallClockMs - SUMMER_OFFSET_MS);
}
