import { getTatraDate, getTatraTime } from '../calendar/tatraTime';
import { countDaysBetween } from '../calendar/tripDate';
import type { Language } from '../language';
import type { SeasonalClosure } from '../network/types';

/** Polish and Slovak names are in the genitive, as they follow a day number. */
const MONTH_NAMES: Record<Language, string[]> = {
    en: 'January February March April May June July August September October November December'.split(
        ' ',
    ),
    pl: 'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia'.split(
        ' ',
    ),
    sk: 'januára februára marca apríla mája júna júla augusta septembra októbra novembra decembra'.split(
        ' ',
    ),
};

const DAY_SUFFIXES: Record<Language, string> = { en: '', pl: '', sk: '.' };

/** Formats `MM-DD` or `YYYY-MM-DD` without the year, such as "1 June". */
export function formatMonthDay(date: string, language: Language): string {
    const [month, day] = date.split('-').slice(-2).map(Number);
    return `${day}${DAY_SUFFIXES[language]} ${MONTH_NAMES[language][month - 1]}`;
}

/** Formats `YYYY-MM-DD`, such as "1 June 2027". */
export function formatDate(date: string, language: Language): string {
    return `${formatMonthDay(date, language)} ${date.slice(0, 4)}`;
}

/** Returns the inclusive period, such as "1 November – 31 May". Neither date wraps. */
export function formatClosurePeriod({ from, to }: SeasonalClosure, language: Language): string {
    return [from, to]
        .map((date) => formatMonthDay(date, language).replace(' ', '\u00a0'))
        .join(' – ');
}

/** Returns 24-hour Tatra time, such as "07:05", or "07:05 (+1)" on the day after `tripDate`. */
export function formatClockTime(epochMs: number, tripDate?: string): string {
    const time = getTatraTime(epochMs);
    const dayCount = tripDate ? countDaysBetween(tripDate, getTatraDate(epochMs)) : 0;
    return dayCount > 0 ? `${time} (+${dayCount})` : time;
}
