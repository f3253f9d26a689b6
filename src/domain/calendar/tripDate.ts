import { DAY_MS } from './tatraTime';

// Every date is a `YYYY-MM-DD` string, so string order is chronological order.

/** Inclusive `MM-DD` days. The period wraps over New Year when `from` is later than `to`. */
export interface AnnualPeriod {
    from: string;
    to: string;
}

const WINTER_SEASON: AnnualPeriod = { from: '11-01', to: '05-31' };

/** A `storedDate` that is absent or in the past counts as `today`. */
export function resolveTripDate(storedDate: string | undefined, today: string): string {
    return storedDate !== undefined && storedDate > today ? storedDate : today;
}

export function addDays(date: string, dayCount: number): string {
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
    return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function isWithinAnnualPeriod(date: string, { from, to }: AnnualPeriod): boolean {
    const monthDay = date.slice(5);
    return from <= to ? monthDay >= from && monthDay <= to : monthDay >= from || monthDay <= to;
}

export function isWinterSeason(date: string): boolean {
    return isWithinAnnualPeriod(date, WINTER_SEASON);
}
