import { getDaylightStatus } from './daylightStatus';

describe('getDaylightStatus', () => {
    it.each([
        ['2027-01-07T20:00', 'startBy'],
        ['2027-01-08T10:00', 'startBy'],
        ['2027-01-08T13:00', 'tooLate'],
    ])('at %s gives %s for three hours on 8 January', (localTime, expected) => {
        const nowMs = Date.parse(`${localTime}+01:00`);
        expect(getDaylightStatus(180, '2027-01-08', nowMs).kind).toBe(expected);
    });
});
