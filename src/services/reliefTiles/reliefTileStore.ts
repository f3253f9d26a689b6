import type { TileCoordinates } from '../../domain/relief/tiles';

export interface ReliefTileStore {
    /** The `tileCachePath` of `UrlTile`: a plain path, not a `file://` URI. */
    readonly directoryPath: string;

    /**
     * Extracts the bundled tiles into `directoryPath`. `onProgress` receives the extracted
     * fraction, from 0 to 1, and is not called when the tiles are already installed.
     * Rejects with `InsufficientStorageError` when the disk is full.
     */
    installTiles(onProgress: (fraction: number) => void): Promise<void>;

    /** Returns a URI that an image view can load, or null when `tile` is not installed. */
    getTileUri(tile: TileCoordinates): string | null;
}

export class InsufficientStorageError extends Error {
    override readonly name = 'InsufficientStorageError';
}
