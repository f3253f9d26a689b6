import { range } from 'd3-array';

import { createGridSection, getGridPosition, LINE_NETWORK } from '../../../test/fixtures/hike';
import { createNetwork } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { findNearestProjection, findRouteProjections } from './routeProjection';

const { steps } = computeTestRoute(LINE_NETWORK, ['a', 'c', 'a']);

it.each([
    ['one projection for each pass', getGridPosition(500, 20), [500, 3500]],
    ['a junction once for each pass', getGridPosition(1000, 20), [1000, 3000]],
    ['the turning point once', getGridPosition(2020), [2000]],
    ['nothing beyond the radius', getGridPosition(2060, 60), []],
])('finds %s', (_title, position, expectedM) => {
    const projections = findRouteProjections(steps, position, 75);

    expect(projections.map(({ distanceM }) => Math.round(distanceM))).toEqual(expectedM);
});

it('finds every segment of a route with many vertices', () => {
    const corners = range(41).map((index) => [index * 100, 0]);
    const route = computeTestRoute(createNetwork([createGridSection('a', 'b', corners)]), [
        'a',
        'b',
    ]);
    const northingsM = range(50, 4000, 100);

    const projections = northingsM.flatMap((northM) =>
        findRouteProjections(route.steps, getGridPosition(northM), 10),
    );

    expect(projections.map(({ distanceM }) => Math.round(distanceM))).toEqual(northingsM);
});

it('finds the nearest position between two vertices', () => {
    const diagonal = createGridSection('a', 'b', [
        [0, 0],
        [1000, 1000],
        [0, 1000],
    ]);
    const route = computeTestRoute(createNetwork([diagonal]), ['a', 'b']);

    expect(findNearestProjection(route.steps, getGridPosition(100, 900)).deviationM).toBeCloseTo(
        100,
    );
});
