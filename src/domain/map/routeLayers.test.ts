import { createStraightSection } from '../../../test/fixtures/map';
import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { computeTestRoute, JANUARY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import type { RouteStep } from '../routing/types';
import { ROUTE_COLORS } from './mapColors';
import {
    createRouteLayer,
    createWalkedLayer,
    createWalkedStepLayer,
    splitStepsByProgress,
} from './routeLayers';
import { CLOSE_BAND } from './zoomBands';

const points = ['a', 'b', 'c', 'd'].map((id, index) =>
    createPoint(id, { lat: 49.2 + index * 0.01 }),
);
const network = createNetwork(
    [
        createStraightSection(points[0], points[1]),
        createStraightSection(points[1], points[2]),
        createStraightSection(points[2], points[3], { seasonalClosure: WINTER_CLOSURE }),
    ],
    points,
);
const outAndBackSteps = computeTestRoute(network, ['a', 'd', 'a']).steps;

function formatSteps(steps: RouteStep[]) {
    return steps.map((step) => step.fromPointId + step.toPointId).sort();
}

describe('createRouteLayer', () => {
    it('draws a mint line over a petrol casing', () => {
        const [casing, line] = createRouteLayer(outAndBackSteps, CLOSE_BAND).lines;

        expect([casing.color, line.color]).toEqual([ROUTE_COLORS.casing, ROUTE_COLORS.line]);
        expect(casing.width).toBeGreaterThan(line.width);
    });

    it('keeps the line unbroken under the dashes of a closed section', () => {
        const { steps } = computeTestRoute(network, ['c', 'd'], JANUARY_OPTIONS);

        const [, line, dashedLine] = createRouteLayer(steps, CLOSE_BAND).lines;

        expect(line.dashPattern).toBeUndefined();
        expect(dashedLine.width).toBeLessThan(line.width);
    });

    it('dashes a closed section once, although it is walked twice', () => {
        const { steps } = computeTestRoute(network, ['a', 'd', 'a'], JANUARY_OPTIONS);

        const dashedLines = createRouteLayer(steps, CLOSE_BAND).lines.filter(
            (line) => line.dashPattern,
        );

        expect(dashedLines).toMatchObject([{ vertices: network.sections[2].geometry }]);
    });
});

describe('splitStepsByProgress', () => {
    it('counts the trail below as walked on the way out', () => {
        const { walkedSteps, upcomingSteps } = splitStepsByProgress(outAndBackSteps, 1);

        expect(formatSteps(walkedSteps)).toEqual(['ab']);
        expect(formatSteps(upcomingSteps)).toEqual(['bc', 'cd']);
    });

    it('counts the trail below as upcoming on the way back', () => {
        const { walkedSteps, upcomingSteps } = splitStepsByProgress(outAndBackSteps, 4);

        expect(formatSteps(walkedSteps)).toEqual(['dc']);
        expect(formatSteps(upcomingSteps)).toEqual(['ba', 'cb']);
    });
});

describe('the walked layers', () => {
    it('are empty at the start', () => {
        expect(createWalkedLayer(outAndBackSteps, 0, CLOSE_BAND).lines).toEqual([]);
        expect(createWalkedStepLayer(outAndBackSteps[0], 0, CLOSE_BAND).lines).toEqual([]);
    });

    it('grey a backward step from its start to the walked distance', () => {
        const [, line] = createWalkedStepLayer(outAndBackSteps[3], 3250, CLOSE_BAND).lines;

        expect(line.color).toBe(ROUTE_COLORS.walkedLine);
        expect(line.vertices.map(([lat]) => lat)).toEqual([
            expect.closeTo(49.2275, 6),
            expect.closeTo(49.23, 6),
        ]);
    });
});
