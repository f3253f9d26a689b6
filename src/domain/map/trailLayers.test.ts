import { createNetwork, createSection } from '../../../test/fixtures/network';
import { WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { getVertexPosition } from '../geo/geometry';
import { projectToPixels } from '../geo/webMercator';
import type { Section } from '../network/types';
import { TRAIL_MARK_COLORS } from './mapColors';
import type { MapLine } from './mapContent';
import { createSharedMarkLayer, createTrailLayer, createYellowCasingLayer } from './trailLayers';
import { CLOSE_BAND } from './zoomBands';

const JANUARY = '2027-01-08';
const JULY = '2027-07-15';

function createOneTrail(overrides: Partial<Section>) {
    return createNetwork([createSection('a', 'b', overrides)]);
}

function getOffsetFromPath(line: MapLine, zoom = 14.5) {
    const { x } = projectToPixels(getVertexPosition(line.vertices[0]), zoom);
    return x - projectToPixels({ lat: 49.2, lon: 20 }, zoom).x;
}

describe('createTrailLayer', () => {
    const seasonalTrail = createOneTrail({ seasonalClosure: WINTER_CLOSURE });
    const createSeasonalLayer = (date: string) => createTrailLayer(seasonalTrail, date, CLOSE_BAND);

    it('dashes a section during its closure', () => {
        expect(createSeasonalLayer(JANUARY).lines[0].dashPattern).toEqual(CLOSE_BAND.dashPattern);
    });

    it('draws it solid outside the closure', () => {
        expect(createSeasonalLayer(JULY).lines[0].dashPattern).toBeUndefined();
    });

    it('changes its id only when the closures change', () => {
        expect(createSeasonalLayer('2027-02-01').id).toBe(createSeasonalLayer(JANUARY).id);
        expect(createSeasonalLayer(JULY).id).not.toBe(createSeasonalLayer(JANUARY).id);
    });

    it('merges only sections of equal colour and closure state', () => {
        const network = createNetwork([
            createSection('a', 'b'),
            createSection('b', 'c'),
            createSection('c', 'd', { seasonalClosure: WINTER_CLOSURE }),
            createSection('d', 'e', { markColor: 'blue' }),
        ]);

        expect(createTrailLayer(network, JANUARY, CLOSE_BAND).lines).toHaveLength(3);
    });

    it('draws an unmarked link thin and grey', () => {
        const [line] = createTrailLayer(
            createOneTrail({ markColor: 'none' }),
            JULY,
            CLOSE_BAND,
        ).lines;

        expect(line.color).toBe(TRAIL_MARK_COLORS.none);
        expect(line.width).toBeLessThan(CLOSE_BAND.trailWidth);
    });
});

describe('createYellowCasingLayer', () => {
    it('cases a closed yellow trail with the same dashes, and no other colour', () => {
        const network = createNetwork([
            createSection('a', 'b', { markColor: 'yellow', seasonalClosure: WINTER_CLOSURE }),
            createSection('b', 'c'),
        ]);

        expect(createYellowCasingLayer(network, JANUARY, CLOSE_BAND).lines).toMatchObject([
            { dashPattern: CLOSE_BAND.dashPattern },
        ]);
    });
});

describe('createSharedMarkLayer', () => {
    it('draws green one line width beside a red path at zoom 14.5', () => {
        const network = createOneTrail({ extraMarkColors: ['green'] });
        const [line] = createSharedMarkLayer(network, JULY).lines;

        expect(line.color).toBe(TRAIL_MARK_COLORS.green);
        expect(getOffsetFromPath(line)).toBeCloseTo(CLOSE_BAND.trailWidth, 0);
    });

    it('draws two further markings on opposite sides', () => {
        const network = createOneTrail({ extraMarkColors: ['green', 'yellow'] });
        const [first, second] = createSharedMarkLayer(network, JULY).lines;

        expect(getOffsetFromPath(first)).toBeCloseTo(-getOffsetFromPath(second));
    });
});
