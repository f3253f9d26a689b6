import { createFix, createGridSection, getGridPosition } from '../../../test/fixtures/hike';
import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { createPositionReport, formatCoordinates } from './positionReport';

const network = createNetwork(
    [
        createGridSection('hut', 'summit', [
            [0, 0],
            [2000, 0],
        ]),
    ],
    [
        createPoint('hut', { ...getGridPosition(0), country: 'SK' }),
        createPoint('summit', { ...getGridPosition(2000), isOnBorder: true }),
        createPoint('crag', getGridPosition(1800, 100)),
    ],
);

function createReport(position, overrides = {}) {
    return createPositionReport(network, createFix(position, 0, { altitudeM: 1234, ...overrides }));
}

it('gives the direction from the landmark to the hiker', () => {
    expect(createReport(getGridPosition(300)).landmark).toMatchObject({
        point: { id: 'hut' },
        displacement: { direction: 'n', distanceM: expect.closeTo(300) },
    });
});

it('prefers a nearby trail point to a nearer crag', () => {
    expect(createReport(getGridPosition(1800)).landmark.point.id).toBe('summit');
});

it('names a crag when no trail point is near', () => {
    expect(createReport(getGridPosition(1300, 200)).landmark.point.id).toBe('crag');
});

it('takes the country from the trail, not from a point across the border', () => {
    expect(createReport(getGridPosition(1800)).country).toBe('SK');
});

it('takes the country from a nearby trail for an inaccurate fix too', () => {
    expect(createReport(getGridPosition(1800, 60), { accuracyM: 80 }).country).toBe('SK');
});

it('takes the elevation from the trail', () => {
    expect(createReport(getGridPosition(300, 10)).elevationM).toBe(1000);
});

it('takes the satellite altitude away from a trail', () => {
    expect(createReport(getGridPosition(300, 200)).elevationM).toBe(1234);
});

it('does not snap an inaccurate fix to a trail', () => {
    expect(
        createReport(getGridPosition(300), { accuracyM: 2000, altitudeM: null }).elevationM,
    ).toBeNull();
});

it('names no landmark or country outside the Tatras', () => {
    expect(createReport({ lat: 50.06, lon: 19.94 })).toEqual({ elevationM: 1234 });
});

it.each([
    [{ lat: 49.179548, lon: 20.088 }, ['49.17955° N', '20.08800° E']],
    [{ lat: -33.5, lon: -70.25 }, ['33.50000° S', '70.25000° W']],
])('formats the coordinates %j', (position, expected) => {
    expect(formatCoordinates(position)).toEqual(expected);
});
