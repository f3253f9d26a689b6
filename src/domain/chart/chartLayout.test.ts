import { CLIMB_NETWORK, layOutTestChart } from '../../../test/fixtures/chart';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { splitByChains } from './profileFeatures';

function getLabelTexts({ labels }) {
    return labels.map((label) => label.text);
}

function getMarkerNames({ markers }) {
    return markers.map((marker) => marker.waypointNumber ?? marker.kind);
}

describe('labels', () => {
    it('gives the highest point its name and elevation', () => {
        expect(getLabelTexts(layOutTestChart(['valley', 'summit']))[0]).toBe('Summit 2345 m');
    });

    it('names points in the interface language', () => {
        const layout = layOutTestChart(['valley', 'summit'], { language: 'pl' });

        expect(getLabelTexts(layout)[0]).toBe('Szczyt 2345 m');
    });

    it('gives only the elevation of a highest vertex between two points', () => {
        expect(getLabelTexts(layOutTestChart(['valley', 'pass']))[0]).toBe('2130 m');
    });

    it('gives only the elevation when the name is wider than the chart', () => {
        const points = CLIMB_NETWORK.points.map((point) => ({
            ...point,
            name: 'Long '.repeat(20),
        }));

        const layout = layOutTestChart(['valley', 'summit'], {}, { ...CLIMB_NETWORK, points });

        expect(getLabelTexts(layout)).toEqual(['2345 m']);
    });

    it('names a point once on an out-and-back route', () => {
        const texts = getLabelTexts(layOutTestChart(['valley', 'summit', 'valley']));

        expect(texts.filter((text) => text === 'Hut')).toHaveLength(1);
    });
});

describe('markers', () => {
    it('marks the waypoints and the huts', () => {
        expect(getMarkerNames(layOutTestChart(['valley', 'summit']))).toEqual([1, 2, 'hut']);
    });

    it('marks a hut that is a waypoint with both symbols', () => {
        expect(getMarkerNames(layOutTestChart(['valley', 'hut']))).toEqual([1, 2, 'hut']);
    });

    it('marks no waypoints when hasWaypoints is false', () => {
        const layout = layOutTestChart(['valley', 'hut'], { hasWaypoints: false });

        expect(getMarkerNames(layout)).toEqual(['hut']);
    });

    it('keeps the last waypoint when the one before it is too close', () => {
        const layout = layOutTestChart(['summit', 'valley', 'bridge']);

        expect(getMarkerNames(layout)).toEqual([1, 3, 'hut']);
    });
});

describe('splitByChains', () => {
    it('merges consecutive sections of the same kind', () => {
        const { steps } = computeTestRoute(CLIMB_NETWORK, ['summit', 'valley', 'pass']);

        expect(splitByChains(steps)).toEqual([
            { fromDistanceM: 0, toDistanceM: 3270, hasChains: true },
            { fromDistanceM: 3270, toDistanceM: 11_270, hasChains: false },
            { fromDistanceM: 11_270, toDistanceM: 13_270, hasChains: true },
        ]);
    });
});
