import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadImage } from '@napi-rs/canvas';
import { unzipSync } from 'fflate';

import manifest from '../../assets/map/relief-manifest.json';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { RELIEF_MAX_ZOOM } from '../../src/domain/relief/coverage';
import { findTile, formatTilePath, type TileCoordinates } from '../../src/domain/relief/tiles';
import { listFullCoverageTiles } from '../../tools/relief/tileSelection';

const archive = readFileSync(path.join(__dirname, '../../assets/map/relief-tiles.zip'));
const jpegByPath = unzipSync(archive);

function findMissingPaths(tiles: TileCoordinates[]) {
    return [...new Set(tiles.map(formatTilePath))].filter((tilePath) => !jpegByPath[tilePath]);
}

describe('the bundled relief archive', () => {
    it('matches its manifest', () => {
        expect(manifest).toEqual({
            version: createHash('sha256').update(archive).digest('hex').slice(0, 12),
            tileCount: Object.keys(jpegByPath).length,
            byteCount: archive.length,
        });
    });

    it('is at most 25 MB', () => {
        expect(archive.length).toBeLessThanOrEqual(25_000_000);
    });

    it('covers the whole area at zoom 9 to 14', () => {
        expect(findMissingPaths(listFullCoverageTiles())).toEqual([]);
    });

    it('covers every trail above 1,050 m at zoom 15', () => {
        const tiles = loadBundledNetwork()
            .sections.flatMap((section) => section.geometry)
            .filter(([, , elevationM]) => elevationM > 1050)
            .map(([lat, lon]) => findTile({ lat, lon }, RELIEF_MAX_ZOOM));

        expect(findMissingPaths(tiles)).toEqual([]);
    });

    it('holds only images of 256 by 256 pixels', async () => {
        const sizes = new Set();
        for (const jpeg of Object.values(jpegByPath)) {
            const { width, height } = await loadImage(Buffer.from(jpeg));
            sizes.add(`${width}x${height}`);
        }

        expect([...sizes]).toEqual(['256x256']);
    });
});
