import { createHash } from 'node:crypto';

import { sort } from 'd3-array';
import { zipSync } from 'fflate';

import type { ReliefManifest } from '../../src/domain/relief/manifest';
import { formatTilePath } from '../../src/domain/relief/tiles';
import type { EncodedTile } from './encodeTiles';

export const MAX_ARCHIVE_BYTE_COUNT = 25_000_000;

/** A constant local time, so that equal tiles give an identical archive in every time zone. */
const ENTRY_MODIFICATION_TIME = new Date(2000, 0, 1);

export interface TileArchive {
    bytes: Uint8Array;
    manifest: ReliefManifest;
}

/** Stores `tiles` without compression, so that the phone only has to copy bytes. */
export function createArchive(tiles: EncodedTile[]): TileArchive {
    const entries = sort(tiles, formatTilePath).map((tile) => [formatTilePath(tile), tile.jpeg]);
    const bytes = zipSync(Object.fromEntries(entries), {
        level: 0,
        mtime: ENTRY_MODIFICATION_TIME,
    });
    if (bytes.length > MAX_ARCHIVE_BYTE_COUNT) {
        throw new Error(
            `The archive has ${bytes.length} bytes; the limit is ${MAX_ARCHIVE_BYTE_COUNT}. ` +
                'Lower JPEG_QUALITY or raise MOUNTAIN_TRAIL_MIN_ELEVATION_M.',
        );
    }
    const version = createHash('sha256').update(bytes).digest('hex').slice(0, 12);
    return { bytes, manifest: { version, tileCount: tiles.length, byteCount: bytes.length } };
}
