import {
    createFix,
    createGridSection,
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
import { isOffRoute } from './hikeProgress';

function createSidewaysFixes(eastingsM, accuracyM = 10) {
    return eastingsM.map((eastM) => createFix(getGridPosition(500, eastM), 0, { accuracyM }));
}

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

describe('wrong way', () => {
    it.each([
        ['begins after 150 m against the route', [0, 1000, 840], true],
        ['does not begin after a few steps back', [0, 1000, 900], false],
        ['does not accumulate over separate steps back', [1000, 900, 1000, 900, 1000, 900], false],
        ['lasts through a few steps forward', [1000, 500, 530], true],
        ['ends after 50 m in the right direction', [1000, 500, 560], false],
    ])('%s', (_title, northingsM, expected) => {
        expect(applyFixes(ONE_WAY, createLineWalk(...northingsM)).isWrongWay).toBe(expected);
    });

    it('begins on the branch by which a loop returns', () => {
        const network = createNetwork([
            createGridSection('a', 'fork', [
                [0, 0],
                [500, 0],
            ]),
            createGridSection(
                'fork',
                'peak',
                [
                    [500, 0],
                    [500, 500],
                    [1500, 0],
                ],
                { isOneWay: true },
            ),
            createGridSection(
                'peak',
                'fork',
                [
                    [1500, 0],
                    [500, 0],
                ],
                { isOneWay: true },
            ),
        ]);
        const route = computeTestRoute(network, ['a', 'peak', 'a']);

        expect(applyFixes(route, createLineWalk(0, 700)).isWrongWay).toBe(true);
    });

    it('is not caused by one long move back, which may correct a match', () => {
        expect(applyFixes(ONE_WAY, createSparseFixes({ 0: 1500, 30: 500 })).isWrongWay).toBe(false);
    });

    it('is not caused by turning back where the route returns', () => {
        const fixes = createSparseFixes({ 0: 990, 1: 1000, 2: 1010, 3: 960, 4: 910, 5: 860 });

        expect(applyFixes(OUT_AND_BACK, fixes).isWrongWay).toBe(false);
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

    it('persists for fixes near the end', () => {
        expect(applyFixes(ONE_WAY, createLineWalk(1900, 2000, 1900)).finishedAtMs).not.toBeNull();
    });

    it('is revoked when a hiker who went back to the start sets out again', () => {
        expect(matchFixes(OUT_AND_BACK, createLineWalk(0, 400, 0, 300))).toBe(300);
    });

    it('is revoked when a hike started at its end is then walked from its start', () => {
        expect(matchFixes(ONE_WAY, createSparseFixes({ 0: 2000, 60: 100 }))).toBe(100);
    });

    it('raises no alert when the hiker then leaves', () => {
        const fixes = [...createLineWalk(2000), ...createSidewaysFixes([500, 500, 500])];

        expect(isOffRoute(applyFixes(ONE_WAY, fixes))).toBe(false);
    });
});
