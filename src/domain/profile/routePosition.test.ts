import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { createStraightGeometry } from '../../../test/fixtures/straightGeometry';
import { computeDistanceM } from '../geo/geometry';
import { getRoutePosition } from './routePosition';

// A flat kilometre, then a kilometre at 24%: by the estimate, a quarter and three quarters of the time.
const section = createSection('A', 'B', {
    distanceM: 2000,
    ascentM: 240,
    timeForwardMin: 60,
    timeBackwardMin: 45,
    geometry: createStraightGeometry({ 0: 1000, 1000: 1000, 2000: 1240 }),
});
const { steps } = computeTestRoute(createNetwork([section]), ['A', 'B', 'A']);

describe('getRoutePosition', () => {
    it('interpolates the coordinates', () => {
        expect(computeDistanceM({ lat: 49.2, lon: 20 }, getRoutePosition(steps, 1500))).toBeCloseTo(
            1500,
        );
    });

    it('interpolates elevation and ascent', () => {
        expect(getRoutePosition(steps, 1500)).toMatchObject({
            elevationM: expect.closeTo(1120),
            ascentM: expect.closeTo(120),
        });
    });

    it('gives the steep part of a step more of its time', () => {
        expect(getRoutePosition(steps, 1000).timeMin).toBeCloseTo(15);
    });

    it.each([
        [0, 0],
        [1500, 24],
        [2500, -24],
    ])('at %i m has a gradient of %i percent', (distanceM, expected) => {
        expect(getRoutePosition(steps, distanceM).gradientPercent).toBeCloseTo(expected);
    });

    it.each([
        [2000, 0],
        [2001, 1],
    ])('at %i m is in step %i', (distanceM, expectedIndex) => {
        expect(getRoutePosition(steps, distanceM).stepIndex).toBe(expectedIndex);
    });

    it('clamps a negative distance to the start', () => {
        expect(getRoutePosition(steps, -10)).toMatchObject({ distanceM: 0, timeMin: 0 });
    });

    it('clamps an excess distance to the totals', () => {
        expect(getRoutePosition(steps, 9000)).toMatchObject({
            distanceM: 4000,
            timeMin: 105,
            ascentM: 240,
        });
    });

    it('rejects a route without steps', () => {
        expect(() => getRoutePosition([], 0)).toThrow('steps must not be empty');
    });
});
