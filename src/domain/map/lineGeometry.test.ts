import type { Vertex } from '../geo/geometry';
import { interpolateLine } from './lineGeometry';

/** The first segment has no length, and the third is three times as long as the second. */
const VERTICES = [49.2, 49.2, 49.21, 49.24].map((lat): Vertex => [lat, 20, 1000]);

describe('interpolateLine', () => {
    it.each([
        [-0.1, 49.2],
        [0.5, 49.22],
        [1, 49.24],
        [1.1, 49.24],
    ])('maps the fraction %d of the length to latitude %d', (fraction, expectedLat) => {
        expect(interpolateLine(VERTICES, fraction)).toEqual({
            lat: expect.closeTo(expectedLat, 6),
            lon: 20,
        });
    });
});
