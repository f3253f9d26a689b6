import { formatTilePath } from '../../src/domain/relief/tiles';
import { createLineFeature, createReliefSources } from '../../test/fixtures/reliefSources';
import { listBlankTiles, listFullCoverageTiles, listMountainTrailTiles } from './tileSelection';

/** Both vertices lie near the centre of tile 15/18204/11225. */
const trail = createLineFeature({ route: 'hiking' }, [
    { lat: 49.1996, lon: 20 },
    { lat: 49.1996, lon: 20.001 },
]);

describe('listMountainTrailTiles', () => {
    it('returns the tile of a mountain trail once', () => {
        const tiles = listMountainTrailTiles(createReliefSources([trail], () => 1500));

        expect(tiles).toEqual([{ z: 15, x: 18204, y: 11225 }]);
    });

    it('returns no tile for a trail in the foothills', () => {
        expect(listMountainTrailTiles(createReliefSources([trail], () => 700))).toEqual([]);
    });
});

describe('listBlankTiles', () => {
    it('replaces no rendered tile', () => {
        const paths = [...listBlankTiles(), ...listFullCoverageTiles()].map(formatTilePath);

        expect(new Set(paths).size).toBe(paths.length);
    });
});
