import { computeDistanceM } from '../geo/geometry';
import { projectToPixels, unprojectFromPixels } from '../geo/webMercator';
import { computeScaleBar } from './scaleBar';

const center = { lat: 49.2, lon: 20 };

describe('computeScaleBar', () => {
    it.each([
        [9, '10 km'],
        [12, '2 km'],
        [14, '500 m'],
        [17, '50 m'],
    ])('at zoom %d shows %s', (zoom, expected) => {
        expect(computeScaleBar({ center, zoom }, 96).text).toBe(expected);
    });

    it('spans its distance on the map to within 1%', () => {
        const { width } = computeScaleBar({ center, zoom: 14 }, 96);
        const { x, y } = projectToPixels(center, 14);

        const distanceM = computeDistanceM(center, unprojectFromPixels({ x: x + width, y }, 14));

        expect(Math.abs(distanceM - 500)).toBeLessThan(5);
    });
});
