import { createElevationSampler } from './elevationModel';

const sampleElevationM = createElevationSampler({
    samples: Uint16Array.from([10000, 11000, 12000, 13000]),
    width: 2,
    height: 2,
    origin: { lat: 50, lon: 20 },
    step: { lat: -1, lon: 1 },
});

describe('createElevationSampler', () => {
    it('interpolates between four samples and converts to metres', () => {
        expect(sampleElevationM({ lat: 49.75, lon: 20.5 })).toBe(1100);
    });

    it('rejects a position outside the grid', () => {
        expect(() => sampleElevationM({ lat: 49.5, lon: 19.9 })).toThrow(
            'outside the elevation grid',
        );
    });
});
