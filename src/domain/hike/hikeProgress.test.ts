import { range } from 'd3-array';

import { shiftPosition } from '../../../dev/location/shiftPosition';
import {
    createFix,
    createGridSection,
    createKilometerSection,
    createLineWalk,
    getGridPosition,
} from '../../../test/fixtures/hike';
import {
    applyFixes,
    createSparseFixes,
    matchFixes,
    ONE_WAY,
    OUT_AND_BACK,
} from '../../../test/fixtures/hikeProgress';
import { createNetwork } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { getRoutePosition } from '../profile/routePosition';
import { findOtherPass, getMatchedDistanceM, switchToOtherPass } from './hikeProgress';

describe('an out-and-back route', () => {
    it.each([
        ['stays on the way out until the turning point', [0, 1990], 1990],
        ['takes the way back after the turning point', [0, 2000, 1950], 2050],
        ['stays on the way out after a few steps back', [0, 1000, 920], 920],
        ['takes the way back after an early turn', [0, 1000, 800], 3200],
        ['assumes the way out for a first fix in mid-route', [1500], 1500],
        ['recognises the way back soon after a first fix in mid-route', [1500, 1430], 2570],
        ['returns to the way out when the hiker turns uphill again', [0, 1000, 700, 1000], 1000],
    ])('%s', (_title, northingsM, expectedM) => {
        expect(matchFixes(OUT_AND_BACK, createLineWalk(...northingsM))).toBe(expectedM);
    });

    it.each([
        ['stays on the way out after a gap too short for the way back', { 0: 0, 25: 1200 }, 1200],
        ['takes the way back after a gap long enough for it', { 0: 500, 50: 1200 }, 2800],
        [
            'takes the way back when the hiker is far behind the last fix',
            { 0: 1500, 25: 600 },
            3400,
        ],
        ['treats a gap without movement as a rest', { 0: 1000, 40: 1010 }, 1010],
        ['does not turn back for movements around a hut', { 0: 500, 240: 555, 480: 506 }, 506],
        [
            'stays on the way out after a ride and a few steps back',
            { 0: 0, 5: 1500, 6: 1490 },
            1490,
        ],
    ])('%s', (_title, northingsByMinute, expectedM) => {
        expect(matchFixes(OUT_AND_BACK, createSparseFixes(northingsByMinute))).toBe(expectedM);
    });

    it('ignores the length of a short night on a slow route', () => {
        const times = { timeForwardMin: 240, timeBackwardMin: 240 };
        const network = createNetwork([createKilometerSection('a', 'b', 0, times)]);
        const route = computeTestRoute(network, ['a', 'b', 'a']);

        // From 23:00 to 05:30.
        expect(matchFixes(route, createSparseFixes({ 900: 0, 1290: 200 }))).toBe(200);
    });

    it('does not change leg during an hour of jitter near the turning point', () => {
        const fixes = range(1800).map((index) =>
            createFix(getGridPosition(1900 + 12 * Math.sin(index)), index / 30),
        );

        expect(matchFixes(OUT_AND_BACK, fixes)).toBeLessThan(2000);
    });
});

it('follows switchbacks 15 m apart with fixes that lie nearer to the next one', () => {
    const corners = range(12).flatMap((index) => [
        [index * 15, index % 2 ? 100 : 0],
        [index * 15, index % 2 ? 0 : 100],
    ]);
    const route = computeTestRoute(createNetwork([createGridSection('a', 'b', corners)]), [
        'a',
        'b',
    ]);
    const fixes = range(0, 520, 10).map((distanceM) =>
        createFix(shiftPosition(getRoutePosition(route.steps, distanceM), 9, 0), distanceM / 50),
    );

    expect(matchFixes(route, fixes)).toBe(510);
});

describe('the leg correction', () => {
    const wayOut = applyFixes(OUT_AND_BACK, createLineWalk(0, 600));
    const wayBack = switchToOtherPass(OUT_AND_BACK, wayOut);

    it('moves to the other pass over the same position', () => {
        expect(getMatchedDistanceM(wayBack)).toBeCloseTo(3400);
    });

    it('holds for later fixes', () => {
        expect(matchFixes(OUT_AND_BACK, createSparseFixes({ 13: 610, 14: 600 }), wayBack)).toBe(
            3400,
        );
    });

    it('is undone by a second correction', () => {
        expect(getMatchedDistanceM(switchToOtherPass(OUT_AND_BACK, wayBack))).toBeCloseTo(600);
    });

    it('is not offered where the route passes once', () => {
        expect(findOtherPass(ONE_WAY, applyFixes(ONE_WAY, createLineWalk(600)))).toBeUndefined();
    });

    it('revokes a finish', () => {
        const finished = applyFixes(OUT_AND_BACK, createLineWalk(0, 400, 0));

        expect(finished.finishedAtMs).not.toBeNull();
        expect(switchToOtherPass(OUT_AND_BACK, finished).finishedAtMs).toBeNull();
    });
});

describe('a figure of eight', () => {
    const createLoop = (viaId, sign) => [
        createGridSection(
            'crossing',
            viaId,
            [
                [0, 0],
                [0, 500 * sign],
                [500 * sign, 500 * sign],
            ],
            { isOneWay: true },
        ),
        createGridSection(
            viaId,
            'crossing',
            [
                [500 * sign, 500 * sign],
                [500 * sign, 0],
                [0, 0],
            ],
            { isOneWay: true },
        ),
    ];
    const network = createNetwork([...createLoop('north', 1), ...createLoop('south', -1)]);
    const route = computeTestRoute(network, ['crossing', 'north', 'south', 'crossing']);

    it('continues through its finish between the loops', () => {
        const fixes = range(0, 2010, 10).map((distanceM) =>
            createFix(getRoutePosition(route.steps, distanceM), distanceM / 50),
        );

        expect(matchFixes(route, fixes)).toBe(2000);
    });

    it('does not finish after a long rest between the loops', () => {
        const fixes = [
            createFix(getRoutePosition(route.steps, 1500)),
            createFix(getGridPosition(0), 50),
        ];

        expect(matchFixes(route, fixes)).toBe(2000);
    });

    it('stays at its start during jitter along the last section', () => {
        const fixes = range(600).map((index) =>
            createFix(getGridPosition(-9 - 9 * Math.sin(index), 5 * Math.cos(index)), index / 30),
        );

        expect(matchFixes(route, fixes)).toBeLessThan(10);
    });
});
