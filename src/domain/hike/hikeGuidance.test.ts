import { createKilometerSection } from '../../../test/fixtures/hike';
import { createNetwork } from '../../../test/fixtures/network';
import { computeTestRoute, JANUARY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { getTatraEpochMs, getTatraTime } from '../calendar/tatraTime';
import { computeGuidance, estimateArrival } from './hikeGuidance';

const network = createNetwork([
    createKilometerSection('a', 'b', 0, {
        seasonalClosure: WINTER_CLOSURE,
        timeForwardSource: 'estimated',
    }),
    createKilometerSection('b', 'c', 1, { markColor: 'blue', ascentM: 200 }),
]);
const route = computeTestRoute(network, ['a', 'c'], JANUARY_OPTIONS);

it('measures the way to the next point', () => {
    expect(computeGuidance(route, 250).toNextPoint).toEqual({
        distanceM: 750,
        timeMin: 15,
        isTimeEstimated: true,
    });
});

it('gives the marking to follow from the next point', () => {
    expect(computeGuidance(route, 250).nextStep.section.markColor).toBe('blue');
});

it('counts only what remains to the finish', () => {
    expect(computeGuidance(route, 1500).toFinish).toEqual({
        distanceM: 500,
        timeMin: 10,
        ascentM: 100,
        isTimeEstimated: false,
    });
});

it('reports a closure until it is passed', () => {
    expect(
        [900, 1100].map((distanceM) => computeGuidance(route, distanceM).isClosureAhead),
    ).toEqual([true, false]);
});

it('adds the break allowance to the arrival', () => {
    expect(
        getTatraTime(estimateArrival(getTatraEpochMs('2027-01-08', '10:00'), 100).arrivalMs),
    ).toBe('12:00');
});

it.each([
    ['12:00', 'beforeSunset'],
    ['13:30', 'nearSunset'],
    ['14:30', 'afterSunset'],
])('rates a January arrival two hours after %s as %s', (time, expected) => {
    expect(estimateArrival(getTatraEpochMs('2027-01-08', time), 100).status).toBe(expected);
});

it('compares an arrival before dawn with the previous sunset', () => {
    const nowMs = getTatraEpochMs('2027-01-08', '00:30');
    const { status, sunsetMs } = estimateArrival(nowMs, 100);

    expect(status).toBe('afterSunset');
    expect(sunsetMs).toBeLessThan(nowMs);
});
