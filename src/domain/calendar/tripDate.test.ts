import { addDays, countDaysBetween, isWinterSeason, resolveTripDate } from './tripDate';

describe('resolveTripDate', () => {
    it('keeps a future date', () => {
        expect(resolveTripDate('2027-07-15', '2027-01-08')).toBe('2027-07-15');
    });

    it.each([undefined, '2026-07-15'])('returns today for %s', (storedDate) => {
        expect(resolveTripDate(storedDate, '2027-01-08')).toBe('2027-01-08');
    });
});

describe.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 2, '2028-03-01'],
    ['2027-03-29', -2, '2027-03-27'],
])('%s plus %i days is %s', (fromDate, dayCount, toDate) => {
    it('holds for addDays', () => {
        expect(addDays(fromDate, dayCount)).toBe(toDate);
    });

    it('holds for countDaysBetween', () => {
        expect(countDaysBetween(fromDate, toDate)).toBe(dayCount);
    });
});

describe('isWinterSeason', () => {
    it.each([
        ['2027-10-31', false],
        ['2027-11-01', true],
        ['2027-05-31', true],
        ['2027-06-01', false],
    ])('on %s is %s', (date, expected) => {
        expect(isWinterSeason(date)).toBe(expected);
    });
});
