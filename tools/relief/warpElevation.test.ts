import type { LatLon } from '../../src/domain/geo/geometry';
import { RELIEF_BOUNDS } from '../../src/domain/relief/coverage';
import { createAreaFeature, createReliefSources } from '../../test/fixtures/reliefSources';
import { createMetatile, unprojectFromMetatile } from './metatile';
import { getPixelValue } from './raster/raster';
import { warpElevation } from './warpElevation';

function getElevationM({ lat, lon }: LatLon) {
    return 2000 * (lon - 19.5) + 9000 * (49.4 - lat);
}

describe('warpElevation', () => {
    it('returns the metres at the centre of a pixel', () => {
        const forest = createAreaFeature({ landuse: 'forest' }, RELIEF_BOUNDS);
        const { elevationGrid } = createReliefSources([forest], getElevationM);
        const metatile = createMetatile([{ z: 12, x: 2275, y: 1403 }]);

        const elevation = warpElevation(elevationGrid, metatile);

        const expectedM = getElevationM(unprojectFromMetatile({ x: 100.5, y: 200.5 }, metatile));
        expect(getPixelValue(elevation, 100, 200)).toBeCloseTo(expectedM, 1);
    });
});
