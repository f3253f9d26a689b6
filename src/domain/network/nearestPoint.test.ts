import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { METERS_PER_DEGREE_LAT } from '../geo/geometry';
import {
    findNearestLandmark,
    findNearestPoint,
    findNearestTrailPoint,
    MIN_LANDMARK_IMPORTANCE_SCORE,
} from './nearestPoint';

const LANDMARK = { type: 'peak', importanceScore: MIN_LANDMARK_IMPORTANCE_SCORE };

function createPointAt(id, northingM, overrides = {}) {
    return createPoint(id, {
        lat: 49.2 + northingM / METERS_PER_DEGREE_LAT,
        lon: 20,
        ...overrides,
    });
}

it('skips a nearer off-trail point when asked for a trail point', () => {
    const origin = createPointAt('origin', 0);
    const points = [
        createPointAt('far', 900),
        createPointAt('near', -500),
        createPointAt('crag', 50),
        origin,
    ];
    const network = createNetwork([createSection('far', 'near')], points);

    expect(findNearestTrailPoint(network, origin)).toMatchObject({
        point: { id: 'near' },
        distanceM: expect.closeTo(500),
    });
});

it('takes only another well-known peak as a landmark', () => {
    const origin = createPointAt('origin', 0, LANDMARK);
    const network = createNetwork(
        [],
        [
            origin,
            createPointAt('minor-peak', 100, { type: 'peak', importanceScore: 10 }),
            createPointAt('hut', 200, { type: 'hut', importanceScore: 100 }),
            createPointAt('landmark', 300, LANDMARK),
        ],
    );

    expect(findNearestLandmark(network, origin)?.point.id).toBe('landmark');
});

it('returns undefined when no point is a candidate', () => {
    const origin = createPointAt('origin', 0);

    expect(findNearestPoint(createNetwork([], [origin]), origin, () => false)).toBeUndefined();
});
