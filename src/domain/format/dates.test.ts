import { range } from 'd3-array';

import { formatClockTime, formatClosurePeriod, formatDate, formatMonthDay } from './dates';

describe('formatDate', () => {
    it.each([
        ['en', 'en-GB'],
        ['pl', 'pl-PL'],
        ['sk', 'sk-SK'],
    ] as const)('in %s equals the long date of %s in every month', (language, locale) => {
        const dates = range(12).map((monthIndex) => new Date(Date.UTC(2027, monthIndex, 8)));
        const localeFormat = new Intl.DateTimeFormat(locale, {
            dateStyle: 'long',
            timeZone: 'UTC',
        });
        expect(dates.map((date) => formatDate(date.toISOString().slice(0, 10), language))).toEqual(
            dates.map((date) => localeFormat.format(date).replace(/\s/g, ' ')),
        );
    });
});

describe('formatMonthDay', () => {
    it.each(['06-01', '2027-06-01'])('formats %s without a year', (date) => {
        expect(formatMonthDay(date, 'en')).toBe('1 June');
    });
});

describe('formatClosurePeriod', () => {
    it('gives the first and last closed days', () => {
        expect(formatClosurePeriod({ from: '11-01', to: '05-31' }, 'sk')).toBe(
            '1.\u00a0novembra – 31.\u00a0mája',
        );
    });
});

describe('formatClockTime', () => {
    it('uses Tatra time', () => {
        expect(formatClockTime(Date.parse('2027-07-15T05:05Z'), '2027-07-15')).toBe('07:05');
    });

    it('counts the days after the trip date', () => {
        expect(formatClockTime(Date.parse('2027-07-15T22:30Z'), '2027-07-15')).toBe('00:30 (+1)');
    });
});
