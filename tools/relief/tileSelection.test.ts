import { findTile, formatTilePath } from '../../src/domain/relief/tiles';
import { createLineFeature, createReliefSources } from '../../test/fixtures/reliefSources';
import { listBlankTiles, listFullCoverageTiles, listMountainTiles } from './tileSelection';

/** Both vertices lie in tile 14/9102/5612. */
const trail = createLineFeature({ route: 'hiking' }, [
    { lat: 49.1996, lon: 20 },
    { lat: 49.1996, lon: 20.001 },
]);

describe('listMountainTiles', () => {
    it('returns all four children of the tile of a mountain trail', () => {
        const tiles = listMountainTiles(createReliefSources([trail], () => 1100));

        expect(tiles.map(formatTilePath)).toEqual([
            '15/18204/11224',
            '15/18204/11225',
            '15/18205/11224',
            '15/18205/11225',
        ]);
    });

    it('returns the tiles of high ground that no trail reaches', () => {
        const summit = { lat: 49.164, lon: 20.134 };
        const sources = createReliefSources([trail], ({ lon }) => (lon > 20.1 ? 2400 : 700));

        expect(listMountainTiles(sources)).toContainEqual(findTile(summit, 15));
    });

    it('returns no tile for a trail in the foothills', () => {
        expect(listMountainTiles(createReliefSources([trail], () => 700))).toEqual([]);
    });
});

describe('listBlankTiles', () => {
    it('replaces no rendered tile', () => {
        const paths = [...listBlankTiles(), ...listFullCoverageTiles()].map(formatTilePath);

        expect(new Set(paths).size).toBe(paths.length);
    });
});
