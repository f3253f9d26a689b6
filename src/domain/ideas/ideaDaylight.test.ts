import { computeDaylightBudgetMin, getDaylightStatus } from './ideaDaylight';

const TRIP_DATE = '2027-01-08';

describe('getDaylightStatus', () => {
    it.each([
        ['2027-01-07T20:00', 'startBy'],
        ['2027-01-08T10:00', 'startBy'],
        ['2027-01-08T13:00', 'tooLate'],
    ])('at %s gives %s for three hours on 8 January', (localTime, expected) => {
        const nowMs = Date.parse(`${localTime}+01:00`);
        expect(getDaylightStatus(180, TRIP_DATE, nowMs).kind).toBe(expected);
    });
});

describe('computeDaylightBudgetMin', () => {
    it.each([TRIP_DATE, '2027-03-28', '2027-07-15', '2027-10-31'])(
        'returns the longest time that has a start time on %s',
        (tripDate) => {
            const budgetMin = computeDaylightBudgetMin(tripDate);
            expect(getDaylightStatus(budgetMin, tripDate, 0).kind).toBe('startBy');
            // The break allowance is rounded, so one more minute can still fit.
            expect(getDaylightStatus(budgetMin + 2, tripDate, 0).kind).toBe('tooLong');
        },
    );
});
