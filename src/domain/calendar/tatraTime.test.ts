import { range } from 'd3-array';

import { getTatraDate, getTatraEpochMs, getTatraTime, HOUR_MS } from './tatraTime';

describe('getTatraDate and getTatraTime', () => {
    it('starts the day at midnight in the Tatras', () => {
        expect(getTatraDate(Date.parse('2027-05-31T21:59:00Z'))).toBe('2027-05-31');
        expect(getTatraDate(Date.parse('2027-05-31T22:00:00Z'))).toBe('2027-06-01');
    });

    it('equals the Europe/Warsaw zone at every hour around the clock changes of 12 years', () => {
        const zoneFormat = new Intl.DateTimeFormat('sv-SE', {
            timeZone: 'Europe/Warsaw',
            dateStyle: 'short',
            timeStyle: 'short',
        });
        const timesMs = range(2026, 2038).flatMap((year) => [
            ...range(Date.UTC(year, 2, 24), Date.UTC(year, 3, 2), HOUR_MS),
            ...range(Date.UTC(year, 9, 24), Date.UTC(year, 10, 2), HOUR_MS),
        ]);
        expect(timesMs.map((timeMs) => `${getTatraDate(timeMs)} ${getTatraTime(timeMs)}`)).toEqual(
            timesMs.map((timeMs) => zoneFormat.format(timeMs)),
        );
    });
});

describe('getTatraEpochMs', () => {
    it.each([
        ['2027-01-08', '08:00', '2027-01-08T07:00Z'],
        ['2027-07-15', '00:30', '2027-07-14T22:30Z'],
        ['2027-03-28', '01:59', '2027-03-28T00:59Z'],
        ['2027-03-28', '03:00', '2027-03-28T01:00Z'],
        ['2027-10-31', '01:59', '2027-10-30T23:59Z'],
        ['2027-10-31', '03:00', '2027-10-31T02:00Z'],
    ])('converts %s %s to %s', (date, time, expected) => {
        expect(getTatraEpochMs(date, time)).toBe(Date.parse(expected));
    });

    it('moves the time skipped in March one hour later', () => {
        expect(getTatraTime(getTatraEpochMs('2027-03-28', '02:30'))).toBe('03:30');
    });

    it('takes the first occurrence of the time repeated in October', () => {
        expect(getTatraEpochMs('2027-10-31', '02:30')).toBe(Date.parse('2027-10-31T00:30Z'));
    });
});
