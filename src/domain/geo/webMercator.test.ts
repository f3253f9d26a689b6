import { projectToPixels, unprojectFromPixels } from './webMercator';

describe('Web Mercator', () => {
    it('projects the origin to the centre of the world', () => {
        expect(projectToPixels({ lat: 0, lon: 0 }, 1)).toEqual({ x: 256, y: 256 });
    });

    it('projects the north-west limit to pixel zero', () => {
        expect(projectToPixels({ lat: 85.051129, lon: -180 }, 3)).toEqual({
            x: 0,
            y: expect.closeTo(0),
        });
    });

    it('inverts the projection at a fractional zoom', () => {
        const pixels = projectToPixels({ lat: 49.1794, lon: 20.0881 }, 13.4);
        expect(unprojectFromPixels(pixels, 13.4)).toEqual({
            lat: expect.closeTo(49.1794, 8),
            lon: expect.closeTo(20.0881, 8),
        });
    });
});
