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

const BASELINE_FRAME_MARKER = 0xffc0;
const END_OF_IMAGE_MARKER = 0xffd9;

const archive = readFileSync(path.join(__dirname, '../../assets/map/relief-tiles.zip'));
const jpegByPath = unzipSync(archive);
const jpegs = Object.values(jpegByPath).map((jpeg) => Buffer.from(jpeg));

/** Reads the frame header, because decoding thousands of images takes many seconds. */
function readJpegSize(jpeg: Buffer) {
    // After the start-of-image marker, each segment begins with its own marker and length.
    let offset = 2;
    while (jpeg.readUInt16BE(offset) !== BASELINE_FRAME_MARKER) {
        offset += 2 + jpeg.readUInt16BE(offset + 2);
    }
    return `${jpeg.readUInt16BE(offset + 7)}x${jpeg.readUInt16BE(offset + 5)}`;
}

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

    it('holds only JPEG images of 256 by 256 pixels', () => {
        expect([...new Set(jpegs.map(readJpegSize))]).toEqual(['256x256']);
    });

    it('holds no truncated image', () => {
        expect(
            jpegs.filter((jpeg) => jpeg.readUInt16BE(jpeg.length - 2) !== END_OF_IMAGE_MARKER),
        ).toHaveLength(0);
    });

    it('has images that decode, in a sample of every 50th', async () => {
        const sample = jpegs.filter((_, index) => index % 50 === 0);

        const images = await Promise.all(sample.map((jpeg) => loadImage(jpeg)));

        expect(images.map(({ width, height }) => `${width}x${height}`)).toEqual(
            sample.map(readJpegSize),
        );
    });
});
