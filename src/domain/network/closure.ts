import { addDays, isWithinAnnualPeriod } from '../calendar/tripDate';
import type { Section } from './types';

const MAX_DAYS_PER_YEAR = 366;

/** `date` is `YYYY-MM-DD`. */
export function isSectionClosed({ seasonalClosure }: Section, date: string): boolean {
    return seasonalClosure !== undefined && isWithinAnnualPeriod(date, seasonalClosure);
}

/**
 * Returns the first date, `fromDate` included, on which all `sections` are open, or undefined when
 * their closures cover the whole year.
 */
export function findFirstOpenDate(
    sections: readonly Section[],
    fromDate: string,
): string | undefined {
    for (let dayCount = 0; dayCount < MAX_DAYS_PER_YEAR; dayCount++) {
        const date = addDays(fromDate, dayCount);
        if (!sections.some((section) => isSectionClosed(section, date))) {
            return date;
        }
    }
    return undefined;
}
