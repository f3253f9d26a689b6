import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { computeDaySchedule } from './daySchedule';
import { getTatraTime } from './tatraTime';

const network = createNetwork(
    [
        createSection('A', 'hut', { timeForwardMin: 100, timeBackwardMin: 100 }),
        createSection('hut', 'B', { timeForwardMin: 150, timeBackwardMin: 150 }),
    ],
    [createPoint('hut', { type: 'hut' })],
);

/** The default route takes 5 hours with breaks. On 8 January the sun is up from 07:34 to 15:59. */
function computeSchedule(tripDate: string, startTime: string, pointIds = ['A', 'B']) {
    return computeDaySchedule(
        network,
        computeTestRoute(network, pointIds).steps,
        tripDate,
        startTime,
    );
}

describe('computeDaySchedule', () => {
    it('adds 20% for breaks', () => {
        expect(getTatraTime(computeSchedule('2027-07-15', '08:00').endMs)).toBe('13:00');
    });

    it.each([
        ['2027-03-28', '07:00'],
        ['2027-10-31', '05:00'],
    ])('counts elapsed time across the clock change of %s', (tripDate, expectedTime) => {
        expect(getTatraTime(computeSchedule(tripDate, '01:00').endMs)).toBe(expectedTime);
    });

    it('finds enough daylight for a route that ends over an hour before sunset', () => {
        expect(computeSchedule('2027-01-08', '08:00').assessment.status).toBe('enoughDaylight');
    });

    it('reports a start before sunrise', () => {
        expect(computeSchedule('2027-01-08', '06:00').assessment.status).toBe(
            'startsBeforeSunrise',
        );
    });

    it('reports an end within an hour of sunset, with an earlier start time', () => {
        expect(computeSchedule('2027-01-08', '10:30').assessment).toEqual({
            status: 'endsLate',
            isAfterSunset: false,
            latestStartTime: '09:55',
        });
    });

    it('clears the warning at the suggested start time', () => {
        expect(computeSchedule('2027-01-08', '09:55').assessment.status).toBe('enoughDaylight');
    });

    it.each(['11:30', '23:00'])('reports an end after sunset for a start at %s', (startTime) => {
        expect(computeSchedule('2027-01-08', startTime).assessment).toMatchObject({
            status: 'endsLate',
            isAfterSunset: true,
        });
    });

    it('names each hut once when no start time fits the route into the day', () => {
        expect(computeSchedule('2027-01-08', '08:00', ['A', 'B', 'A']).assessment).toMatchObject({
            status: 'exceedsDaylight',
            huts: [{ id: 'hut' }],
        });
    });
});
