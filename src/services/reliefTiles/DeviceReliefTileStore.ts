import { Directory, File, Paths } from 'expo-file-system';

import { formatTilePath, type TileCoordinates } from '../../domain/relief/tiles';
import { deleteDirectoryTree } from './deleteDirectoryTree';
import { extractArchive } from './extractArchive';
import { getBundledReliefArchive, type ReliefArchive } from './reliefArchive';
import { InsufficientStorageError, type ReliefTileStore } from './reliefTileStore';

const FILE_SYSTEM_BLOCK_BYTE_COUNT = 4096;

/** Keeps the tiles in the document directory, because the system may empty the cache mid-hike. */
export class DeviceReliefTileStore implements ReliefTileStore {
    readonly directoryPath: string;

    private readonly rootDirectory = new Directory(Paths.document, 'relief-tiles');
    /** Holds the version of the complete installation. It is deleted first and written last. */
    private readonly marker = new File(this.rootDirectory, 'installed-version');
    private readonly tileDirectory: Directory;
    private readonly archive: ReliefArchive;

    constructor(archive = getBundledReliefArchive()) {
        this.archive = archive;
        this.tileDirectory = new Directory(this.rootDirectory, archive.manifest.version);
        const { pathname } = new URL(this.tileDirectory.uri);
        this.directoryPath = decodeURIComponent(pathname).replace(/\/$/, '');
    }

    async installTiles(onProgress: (fraction: number) => void): Promise<void> {
        if (this.isInstalled()) {
            return;
        }
        onProgress(0);
        await this.deleteAllVersions();
        this.assertFreeSpace();
        try {
            await this.extractTiles(onProgress);
            await this.marker.write(this.archive.manifest.version);
        } catch (error) {
            await this.deleteAllVersions();
            // Native errors have no portable code for a full disk.
            this.assertFreeSpace();
            throw error;
        }
    }

    getTileUri(tile: TileCoordinates): string | null {
        const file = new File(this.tileDirectory, formatTilePath(tile));
        return file.exists ? file.uri : null;
    }

    private isInstalled(): boolean {
        return this.marker.exists && this.marker.textSync() === this.archive.manifest.version;
    }

    private async deleteAllVersions(): Promise<void> {
        if (this.marker.exists) {
            this.marker.delete();
        }
        await deleteDirectoryTree(this.rootDirectory);
    }

    private assertFreeSpace(): void {
        const { byteCount, tileCount } = this.archive.manifest;
        // The tiles, each rounded up to whole blocks, and a temporary copy of the archive.
        const requiredByteCount = 2 * byteCount + tileCount * FILE_SYSTEM_BLOCK_BYTE_COUNT;
        const availableByteCount = Paths.availableDiskSpace;
        if (availableByteCount < requiredByteCount) {
            throw new InsufficientStorageError(
                `The relief tiles need ${requiredByteCount} bytes; ${availableByteCount} are free.`,
            );
        }
    }

    private async extractTiles(onProgress: (fraction: number) => void): Promise<void> {
        const { asset, manifest } = this.archive;
        await asset.downloadAsync();
        const archive = new File(asset.localUri ?? asset.uri);
        try {
            await extractArchive({
                archive,
                destination: this.tileDirectory,
                entryCount: manifest.tileCount,
                onProgress,
            });
        } finally {
            // Android copies the asset out of the APK into the cache; iOS reads it in the bundle.
            if (archive.uri.startsWith(Paths.cache.uri)) {
                asset.downloaded = false;
                archive.delete();
            }
        }
    }
}
