import { range } from 'd3-array';

import { shiftPosition } from '../../../dev/location/shiftPosition';
import {
    createFix,
    createGridSection,
    createLineWalk,
    getGridPosition,
    LINE_NETWORK,
} from '../../../test/fixtures/hike';
import { createNetwork } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { getRoutePosition } from '../profile/routePosition';
import {
    advanceProgress,
    findOtherPass,
    getMatchedDistanceM,
    INITIAL_PROGRESS,
    isOffRoute,
    switchToOtherPass,
} from './hikeProgress';

const ONE_WAY = computeTestRoute(LINE_NETWORK, ['a', 'c']);
const OUT_AND_BACK = computeTestRoute(LINE_NETWORK, ['a', 'c', 'a']);

function applyFixes(route, fixes, progress = INITIAL_PROGRESS) {
    return fixes.reduce((current, fix) => advanceProgress(route, current, fix), progress);
}

function matchFixes(route, fixes, progress = INITIAL_PROGRESS) {
    return Math.round(getMatchedDistanceM(applyFixes(route, fixes, progress)));
}

function createSparseFixes(northingsByMinute) {
    return Object.entries(northingsByMinute).map(([minute, northM]) =>
        createFix(getGridPosition(northM), Number(minute)),
    );
}

function createSidewaysFixes(eastingsM, accuracyM = 10) {
    return eastingsM.map((eastM) => createFix(getGridPosition(500, eastM), 0, { accuracyM }));
}

describe('an out-and-back route', () => {
    it.each([
        ['stays on the way out until the turning point', [0, 1990], 1990],
        ['takes the way back after the turning point', [0, 2000, 1950], 2050],
        ['stays on the way out after a few steps back', [0, 1000, 920], 920],
        ['takes the way back after an early turn', [0, 1000, 800], 3200],
        ['assumes the way out for a first fix in mid-route', [1500], 1500],
        ['recognises the way back soon after a first fix in mid-route', [1500, 1450], 2550],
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
        ['ignores the length of a gap that includes a night', { 0: 0, 720: 400 }, 400],
    ])('%s', (_title, northingsByMinute, expectedM) => {
        expect(matchFixes(OUT_AND_BACK, createSparseFixes(northingsByMinute))).toBe(expectedM);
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

describe('off route', () => {
    it.each([
        ['begins with the third fix beyond 75 m', [0, 80, 80, 80], true],
        ['does not begin with two such fixes', [0, 80, 80], false],
        ['needs consecutive fixes', [80, 80, 70, 80, 80], false],
        ['lasts while the hiker walks along the limit', [80, 80, 80, 70, 60], true],
        ['ends within 50 m', [80, 80, 80, 45], false],
    ])('%s', (_title, eastingsM, expected) => {
        expect(isOffRoute(applyFixes(ONE_WAY, createSidewaysFixes(eastingsM)))).toBe(expected);
    });

    it('ignores fixes whose accuracy circle comes within 40 m of the route', () => {
        expect(isOffRoute(applyFixes(ONE_WAY, createSidewaysFixes([85, 85, 85], 50)))).toBe(false);
    });

    it('keeps the last matched distance', () => {
        expect(
            matchFixes(ONE_WAY, [...createLineWalk(300), ...createSidewaysFixes([200, 200, 200])]),
        ).toBe(300);
    });
});

describe('the finish', () => {
    it('is not reached at the start of a round trip', () => {
        expect(applyFixes(OUT_AND_BACK, createLineWalk(20, 0, 10)).finishedAtMs).toBeNull();
    });

    it('is not reached by walking back to the start just after setting out', () => {
        expect(applyFixes(OUT_AND_BACK, createLineWalk(70, 0)).finishedAtMs).toBeNull();
    });

    it('records the time of the first fix within 30 m of the end', () => {
        const fixes = createSparseFixes({ 0: 1950, 1: 1980, 2: 2000 });

        expect(applyFixes(ONE_WAY, fixes).finishedAtMs).toBe(fixes[1].timestampMs);
    });

    it('raises no alert when the hiker then leaves', () => {
        const fixes = [...createLineWalk(2000), ...createSidewaysFixes([500, 500, 500])];

        expect(isOffRoute(applyFixes(ONE_WAY, fixes))).toBe(false);
    });
});
