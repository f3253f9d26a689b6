import { formatTilePath } from '../../src/domain/relief/tiles';
import { createLineFeature, createReliefSources } from '../../test/fixtures/reliefSources';
import { listBlankTiles, listFullCoverageTiles, listMountainTrailTiles } from './tileSelection';

/** Both vertices lie in tile 14/9102/5612. */
const trail = createLineFeature({ route: 'hiking' }, [
    { lat: 49.1996, lon: 20 },
    { lat: 49.1996, lon: 20.001 },
]);

describe('listMountainTrailTiles', () => {
    it('returns all four children of the tile of a mountain trail', () => {
        const tiles = listMountainTrailTiles(createReliefSources([trail], () => 1500));

        expect(tiles.map(formatTilePath)).toEqual([
            '15/18204/11224',
            '15/18204/11225',
            '15/18205/11224',
            '15/18205/11225',
        ]);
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
