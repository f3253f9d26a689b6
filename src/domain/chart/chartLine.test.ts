import { extent, range } from 'd3-array';

import { createSection } from '../../../test/fixtures/network';
import { createStraightGeometry } from '../../../test/fixtures/straightGeometry';
import { createTraversal } from '../network/traversal';
import { sampleElevationProfile } from '../profile/elevationProfile';
import { createChartLine, formatChartPaths, formatRangePaths } from './chartLine';
import { layOutSparkline } from './sparklineLayout';

const SCALE = {
    plot: { left: 0, top: 0, right: 100, bottom: 100 },
    totalDistanceM: 100_000,
    bottomElevationM: 1000,
    topElevationM: 2000,
};

function createSteps(elevationsByDistanceM: Record<number, number>) {
    const geometry = createStraightGeometry(elevationsByDistanceM);
    return [createTraversal(createSection('a', 'b', { distanceM: 100_000, geometry }), true)];
}

function createLine(steps) {
    return createChartLine(sampleElevationProfile(steps), SCALE);
}

describe('createChartLine', () => {
    it('spans the plot from edge to edge', () => {
        const line = createLine(createSteps({ 0: 1000, 100_000: 2000 }));

        expect([line[0], line.at(-1)]).toEqual([
            { x: 0, y: 100 },
            { x: 100, y: 0 },
        ]);
    });

    it('keeps a summit and a notch that are narrower than a pixel', () => {
        const steps = createSteps({
            0: 1500,
            50_410: 1500,
            50_420: 2000,
            50_430: 1000,
            50_440: 1500,
            100_000: 1500,
        });

        expect(extent(createLine(steps), ({ y }) => y)).toEqual([0, 100]);
    });

    it('has at most two points a pixel column, besides its ends', () => {
        const zigzag = range(5001).map((index) => [index * 20, 1500 + (index % 7)]);

        const line = createLine(createSteps(Object.fromEntries(zigzag)));

        expect(line.length).toBeLessThanOrEqual(202);
    });
});

describe('paths', () => {
    it('closes the area along the baseline', () => {
        const paths = formatChartPaths(
            [
                { x: 5, y: 20 },
                { x: 15.26, y: 10 },
            ],
            30,
        );

        expect(paths).toEqual({
            linePath: 'M5.0 20.0L15.3 10.0',
            areaPath: 'M5.0 20.0L15.3 10.0V30H5.0Z',
        });
    });

    it('cuts a range exactly at its two distances', () => {
        const steps = createSteps({ 0: 1000, 100_000: 2000 });
        const profile = { steps, scale: SCALE, line: createLine(steps) };

        const paths = formatRangePaths(profile, { fromDistanceM: 20_500, toDistanceM: 60_500 });

        expect(paths.linePath).toMatch(/^M20\.5 79\.5L.*L60\.5 39\.5$/);
    });
});

describe('layOutSparkline', () => {
    const size = { width: 104, height: 44 };

    it('fills the height with a long climb', () => {
        const paths = layOutSparkline(createSteps({ 0: 1000, 100_000: 2000 }), size);

        expect(paths.linePath).toBe('M2.0 42.0L102.0 2.0');
    });

    it('keeps a valley walk low', () => {
        const paths = layOutSparkline(createSteps({ 0: 1000, 100_000: 1040 }), size);

        expect(paths.linePath).toMatch(/L102\.0 38\.0$/);
    });

    it('is null without steps', () => {
        expect(layOutSparkline([], size)).toBeNull();
    });
});
