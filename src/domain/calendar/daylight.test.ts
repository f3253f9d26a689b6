import { computeDaylight } from './daylight';
import { getTatraTime, HOUR_MS } from './tatraTime';

describe('computeDaylight', () => {
    // Expected hours come from the sunrise equation at 49.2° N with a declination of ±23.44°.
    it.each([
        ['2027-06-21', 16.24],
        ['2027-12-21', 8.2],
    ])('gives the solstice of %s %d hours of daylight', (date, expectedHours) => {
        const { sunriseMs, sunsetMs } = computeDaylight(date);
        expect((sunsetMs - sunriseMs) / HOUR_MS).toBeCloseTo(expectedHours, 1);
    });

    it.each([
        ['2027-03-27', /^18:0/],
        ['2027-03-28', /^19:0/],
        ['2027-10-30', /^17:2/],
        ['2027-10-31', /^16:2/],
    ])('follows the clock change with the sunset of %s', (date, expectedTime) => {
        expect(getTatraTime(computeDaylight(date).sunsetMs)).toMatch(expectedTime);
    });
});
