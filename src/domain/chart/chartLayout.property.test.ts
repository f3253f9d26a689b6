import { min } from 'd3-array';
import * as fc from 'fast-check';

import { layOutTestChart } from '../../../test/fixtures/chart';
import { listConnectedPointIds } from '../../../tools/bench/routeInputs';
import { LANGUAGES } from '../language';
import { areBoxesOverlapping, expandBox, isBoxInBox, isPixelInBox } from '../map/box';
import { loadBundledNetwork } from '../network/bundledNetwork';
import { computeRouteTotals } from '../routing/routeTotals';
import { projectElevation } from './chartScale';

const ROUNDING_TOLERANCE = 1e-6;

const network = loadBundledNetwork();
const routeArbitrary = fc.oneof(
    fc.uniqueArray(fc.constantFrom(...listConnectedPointIds(network)), {
        minLength: 2,
        maxLength: 5,
    }),
    fc.constantFrom(...network.sections).map((section) => [section.fromPointId, section.toPointId]),
);
const optionsArbitrary = fc.record({
    size: fc.record({
        width: fc.integer({ min: 240, max: 700 }),
        height: fc.integer({ min: 140, max: 260 }),
    }),
    fontSize: fc.constantFrom(11, 14.3),
    markerSize: fc.constantFrom(18, 23),
    language: fc.constantFrom(...LANGUAGES),
});

let layouts;

beforeAll(async () => {
    const inputs = await fc.sample(fc.tuple(routeArbitrary, optionsArbitrary), {
        seed: 2499,
        numRuns: 200,
    });
    layouts = inputs.map(([pointIds, options]) => layOutTestChart(pointIds, options, network));
});

function listBoxedItems({ labels, markers, elevationTicks, distanceTicks }) {
    const tickLabels = [...elevationTicks, ...distanceTicks].map((tick) => tick.label);
    return [...labels, ...markers, ...tickLabels];
}

describe('chart layouts of random real routes', () => {
    it('end the line at the total distance', () => {
        for (const { line, distanceTicks, steps } of layouts) {
            expect(distanceTicks.at(-1)).toMatchObject({
                value: computeRouteTotals(steps).distanceM,
                position: line.at(-1).x,
            });
        }
    });

    it('draw and label the highest point', () => {
        for (const { line, labels, scale, steps } of layouts) {
            const { maxElevationM } = computeRouteTotals(steps);

            expect(min(line, ({ y }) => y)).toBe(projectElevation(maxElevationM, scale));
            expect(labels[0].text).toContain(`${maxElevationM} m`);
        }
    });

    it('have no overlapping labels, markers or ticks', () => {
        for (const items of layouts.map(listBoxedItems)) {
            const overlappingItems = items.filter((item) =>
                items.some((other) => other !== item && areBoxesOverlapping(item.box, other.box)),
            );

            expect(overlappingItems).toEqual([]);
        }
    });

    it('keep labels off the line', () => {
        for (const { labels, line } of layouts) {
            const crossedLabels = labels.filter(({ box }) =>
                line.some((point) => isPixelInBox(point, box)),
            );

            expect(crossedLabels).toEqual([]);
        }
    });

    it('keep everything inside the view', () => {
        for (const layout of layouts) {
            const { width, height } = layout.size;
            const view = expandBox(
                { left: 0, top: 0, right: width, bottom: height },
                ROUNDING_TOLERANCE,
            );

            expect(listBoxedItems(layout).filter(({ box }) => !isBoxInBox(box, view))).toEqual([]);
        }
    });
});
