import { range } from 'd3-array';

import { createStraightSection, createViewport } from '../../../test/fixtures/map';
import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import type { Vertex } from '../geo/geometry';
import type { Point, Section } from '../network/types';
import { LABEL_HALO_COLORS } from './mapColors';
import { computeMarkers, type MarkerOptions } from './markers';

const summit = createPoint('summit', {
    type: 'peak',
    name: 'Kriváň',
    namePl: 'Krywań',
    elevationM: 2494,
    importanceScore: 95,
});
/** One kilometre due east of the summit. */
const junction = createPoint('junction', { lon: 20.0137, importanceScore: 30 });

/** Switchbacks that fill the space between the two points. */
const ZIGZAG_GEOMETRY = range(15).map((index): Vertex => [
    index % 2 ? 49.195 : 49.205,
    20 + index / 1000,
    1000,
]);

function createTrail(overrides: Partial<Section> = {}, extraPoints: Point[] = []) {
    return createNetwork(
        [createStraightSection(summit, junction, overrides)],
        [summit, junction, ...extraPoints],
    );
}

function computeAtZoom(
    zoom: number,
    options: Partial<MarkerOptions> = {},
    network = createTrail(),
) {
    const viewport = createViewport(summit, zoom);
    return computeMarkers(network, { viewport, language: 'en', background: 'relief', ...options });
}

function getSymbolNames(...parameters: Parameters<typeof computeAtZoom>) {
    return [...new Set(computeAtZoom(...parameters).symbols.map((symbol) => symbol.name))];
}

describe('point symbols', () => {
    it('shows only important points at a low zoom', () => {
        expect(getSymbolNames(11)).toEqual(['peak']);
        expect(getSymbolNames(13)).toEqual(['peak', 'junction']);
    });

    it('shows the selected point at any zoom, in a ring', () => {
        const names = getSymbolNames(10, { selectedPointId: 'junction' });

        expect(names).toEqual(['selection', 'junction']);
    });

    it('hides the less important of two adjacent points until the closest zoom', () => {
        const network = createTrail({}, [
            createPoint('hut', { type: 'hut', lat: 49.20002, importanceScore: 70 }),
        ]);

        expect(getSymbolNames(15, {}, network)).not.toContain('hut');
        expect(getSymbolNames(17, {}, network)).toContain('hut');
    });
});

describe('labels', () => {
    it('carry the name in the interface language and the elevation', () => {
        const [label] = computeAtZoom(11, { language: 'pl' }).labels;

        expect(label.lines.map((line) => line.text)).toEqual(['Krywań', '2494']);
    });

    it('break a long name into two even lines', () => {
        const hut = createPoint('hut', {
            name: 'Schronisko w Dolinie Pięciu Stawów',
            lat: 49.25,
            importanceScore: 99,
        });
        const [label] = computeAtZoom(11, {}, createTrail({}, [hut])).labels;

        expect(label.lines.map((line) => line.text)).toEqual([
            'Schronisko w Dolinie',
            'Pięciu Stawów',
            '1000',
        ]);
    });

    it('are placed on the side that has no trail', () => {
        const [summitLabel, junctionLabel] = computeAtZoom(13).labels;

        expect(summitLabel.offset.x).toBeLessThan(0);
        expect(junctionLabel.offset.x).toBeGreaterThan(0);
    });

    it('are placed away from the edge of the screen', () => {
        const viewport = createViewport({ lat: summit.lat, lon: summit.lon - 0.12 }, 11);

        expect(computeAtZoom(11, { viewport }).labels[0].textAnchor).toBe('end');
    });

    it('are light on a dark halo over satellite images', () => {
        const [label] = computeAtZoom(11, { background: 'satellite' }).labels;

        expect(label).toMatchObject({
            color: LABEL_HALO_COLORS.light,
            haloColor: LABEL_HALO_COLORS.dark,
        });
    });
});

describe('trail symbols', () => {
    const network = createTrail({ isOneWay: true, hasChains: true });

    it('appear only at close zoom', () => {
        expect(getSymbolNames(13, {}, network)).toEqual(['peak', 'junction']);
        expect(getSymbolNames(14, {}, network)).toEqual(['peak', 'junction', 'oneWay', 'chains']);
    });

    it('point a one-way arrow in the allowed direction', () => {
        const { symbols } = computeAtZoom(14, {}, network);

        expect(symbols.find((symbol) => symbol.name === 'oneWay')?.rotationDeg).toBe(90);
    });
});

describe('route markers', () => {
    it('point an arrow in the walking direction of a backward step', () => {
        const network = createTrail();
        const routeSteps = computeTestRoute(network, ['junction', 'summit']).steps;

        const { symbols } = computeAtZoom(14, { routeSteps }, network);

        expect(symbols.find((symbol) => symbol.name === 'routeArrow')?.rotationDeg).toBe(270);
    });

    it('move an arrow along its section when a symbol takes the middle', () => {
        const network = createTrail({}, [
            createPoint('hut', { type: 'hut', lon: 20.00685, importanceScore: 85 }),
        ]);
        const routeSteps = computeTestRoute(network, ['junction', 'summit']).steps;

        expect(getSymbolNames(13.5, { routeSteps }, network)).toContain('routeArrow');
    });

    it("omit a major point's label that would cover the route", () => {
        const hut = createPoint('hut', { name: 'Murowaniec', lon: 20.007, importanceScore: 85 });
        const network = createTrail({ geometry: ZIGZAG_GEOMETRY }, [hut]);
        const routeSteps = computeTestRoute(network, ['junction', 'summit']).steps;

        const { labels } = computeAtZoom(14, { routeSteps }, network);

        expect(labels.map((label) => label.pointId)).not.toContain('hut');
    });

    it('omit a minor point whose label would cover the route', () => {
        const crag = createPoint('crag', { type: 'sight', lon: 20.007, importanceScore: 20 });
        const network = createTrail({ geometry: ZIGZAG_GEOMETRY }, [crag]);
        const routeSteps = computeTestRoute(network, ['junction', 'summit']).steps;

        expect(getSymbolNames(14, {}, createTrail({}, [crag]))).toContain('sight');
        expect(getSymbolNames(14, { routeSteps }, network)).not.toContain('sight');
    });

    it('give a point that is visited twice one badge with both numbers', () => {
        const { badges } = computeAtZoom(14, { waypointIds: ['junction', 'summit', 'junction'] });

        expect(badges).toMatchObject([
            { pointId: 'junction', text: '1·3', isStart: true },
            { pointId: 'summit', text: '2', isStart: false },
        ]);
    });

    it('truncate a badge after three numbers', () => {
        const waypointIds = Array(4).fill(['junction', 'summit']).flat();

        const { badges } = computeAtZoom(14, { waypointIds });

        expect(badges).toMatchObject([{ text: '1·3·5…' }, { text: '2·4·6…' }]);
    });

    it('skip a stored waypoint that the network no longer has', () => {
        expect(computeAtZoom(14, { waypointIds: ['removed', 'summit'] }).badges).toMatchObject([
            { text: '2' },
        ]);
    });
});
