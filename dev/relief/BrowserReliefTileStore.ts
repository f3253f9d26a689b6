import { unzipSync } from 'fflate';

import { formatTilePath, type TileCoordinates } from '../../src/domain/relief/tiles';
import { getBundledReliefArchive } from '../../src/services/reliefTiles/reliefArchive';
import type { ReliefTileStore } from '../../src/services/reliefTiles/reliefTileStore';

/** Serves the phone's archive from memory, because a browser has no tile directory. */
export class BrowserReliefTileStore implements ReliefTileStore {
    readonly directoryPath = '/relief-tiles';

    private jpegByPath: Partial<Record<string, Uint8Array<ArrayBuffer>>> = {};
    private readonly uriByPath: Partial<Record<string, string>> = {};

    async installTiles(): Promise<void> {
        const { uri } = getBundledReliefArchive().asset;
        const response = await fetch(uri);
        if (!response.ok) {
            throw new Error(`GET ${uri} returned status ${response.status}.`);
        }
        this.jpegByPath = unzipSync(new Uint8Array(await response.arrayBuffer()));
    }

    getTileUri(tile: TileCoordinates): string | null {
        const path = formatTilePath(tile);
        const jpeg = this.jpegByPath[path];
        if (!jpeg) {
            return null;
        }
        this.uriByPath[path] ??= URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
        return this.uriByPath[path];
    }
}
