import { getDaylightStatus } from '../calendar/daylightStatus';
import { computeDaylightBudgetMin } from './ideaDaylight';

const TRIP_DATE = '2027-01-08';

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
