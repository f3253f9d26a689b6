import {
    computeBearingDeg,
    computeBounds,
    computeCumulativeDistancesM,
    computeDistanceM,
    isWithinBounds,
    type Vertex,
} from './geometry';

const origin = { lat: 49.2, lon: 20 };
const geometry: Vertex[] = [
    [49.2, 20, 1000],
    [49.21, 20, 2000],
    [49.21, 20.01, 1000],
];

// On WGS 84 at 49.2° N, 0.01° is 1112 m of latitude and 729 m of longitude.
describe('geometry', () => {
    it('measures the distance between two positions', () => {
        expect(computeDistanceM(origin, { lat: 49.21, lon: 20.01 })).toBeCloseTo(
            Math.hypot(1112, 729),
            0,
        );
    });

    it('accumulates horizontal distance along the vertices', () => {
        expect(computeCumulativeDistancesM(geometry).map(Math.round)).toEqual([0, 1112, 1841]);
    });

    it.each([
        [{ lat: 49.21, lon: 20 }, 0],
        [{ lat: 49.2, lon: 20.01 }, 90],
        [{ lat: 49.19, lon: 20 }, 180],
        [{ lat: 49.2, lon: 19.99 }, 270],
    ])('gives %j a bearing of %i degrees', (position, expectedDeg) => {
        expect(computeBearingDeg(origin, position)).toBeCloseTo(expectedDeg);
    });

    it('computes the bounds of the vertices', () => {
        expect(computeBounds(geometry)).toEqual({
            south: 49.2,
            west: 20,
            north: 49.21,
            east: 20.01,
        });
    });

    it.each([
        [origin, true],
        [{ lat: 49.22, lon: 20 }, false],
        [{ lat: 49.2, lon: 19.99 }, false],
    ])('tests %j against inclusive bounds', (position, expected) => {
        expect(isWithinBounds(position, computeBounds(geometry))).toBe(expected);
    });
});
