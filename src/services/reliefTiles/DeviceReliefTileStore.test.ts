import { range } from 'd3-array';
import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';

import { formatTilePath } from '../../domain/relief/tiles';
import { DeviceReliefTileStore } from './DeviceReliefTileStore';
import { InsufficientStorageError } from './reliefTileStore';

// jest-expo replaces the native half of expo-file-system with an in-memory file system.

const TILES = range(12).map((index) => ({ z: 14, x: Math.floor(index / 4), y: index % 4 }));
const TILE_TEXTS = TILES.map((tile) => `${formatTilePath(tile)};`.repeat(3000));
const ARCHIVE_BYTES = zipSync(
    Object.fromEntries(
        TILES.map((tile, index) => [
            formatTilePath(tile),
            Uint8Array.from(Buffer.from(TILE_TEXTS[index])),
        ]),
    ),
    { level: 0 },
);

/** Like expo-asset, the asset copies the archive to `assetDirectory` unless it is `downloaded`. */
function createStore({ version = 'v1', assetDirectory = Paths.cache, bytes = ARCHIVE_BYTES } = {}) {
    const file = new File(assetDirectory, 'relief-tiles.zip');
    const asset = {
        localUri: file.uri,
        downloaded: false,
        async downloadAsync() {
            if (!this.downloaded) {
                file.writeSync(bytes);
                this.downloaded = true;
            }
        },
    };
    const manifest = { version, tileCount: TILES.length, byteCount: ARCHIVE_BYTES.length };
    return new DeviceReliefTileStore({ asset: asset as unknown as Asset, manifest });
}

function readTileTexts(store: DeviceReliefTileStore) {
    return TILES.map((tile) =>
        new File(`file://${store.directoryPath}/${formatTilePath(tile)}`).textSync(),
    );
}

function setFreeByteCount(byteCount: number) {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

/** Lets `successCount` writes succeed, and runs `onWrite` in place of the next one. */
function interceptWrite(successCount: number, onWrite: () => Promise<void>) {
    const { write } = File.prototype;
    let writeCount = 0;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
        return writeCount++ === successCount ? onWrite() : write.call(this, content);
    });
}

function fillDiskAfterWrites(successCount: number) {
    interceptWrite(successCount, async () => {
        setFreeByteCount(0);
        throw new Error('ENOSPC');
    });
}

/** Simulates a process kill: the installation stops at a write that never settles. */
async function interruptInstallation(successCount: number) {
    await new Promise<void>((resolve) => {
        interceptWrite(successCount, () => new Promise(() => resolve()));
        void createStore().installTiles(jest.fn());
    });
    jest.restoreAllMocks();
}

afterEach(() => {
    jest.restoreAllMocks();
    [Paths.document, Paths.cache, Paths.bundle]
        .flatMap((directory) => directory.list())
        .forEach((entry) => entry.delete());
});

describe('installTiles', () => {
    it('writes every tile to directoryPath/z/x/y', async () => {
        const store = createStore();

        await store.installTiles(jest.fn());

        expect(readTileTexts(store)).toEqual(TILE_TEXTS);
    });

    it('reports progress after each chunk of the archive', async () => {
        const onProgress = jest.fn();

        await createStore().installTiles(onProgress);

        expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
    });

    it('neither writes nor reports progress after a restart', async () => {
        await createStore().installTiles(jest.fn());
        const write = jest.spyOn(File.prototype, 'write');
        const onProgress = jest.fn();

        await createStore().installTiles(onProgress);

        expect(write).not.toHaveBeenCalled();
        expect(onProgress).not.toHaveBeenCalled();
    });

    it.each([0, 5, 11])(
        'completes an installation interrupted after %d tiles',
        async (tileCount) => {
            await interruptInstallation(tileCount);
            const store = createStore();

            await store.installTiles(jest.fn());

            expect(readTileTexts(store)).toEqual(TILE_TEXTS);
        },
    );

    it('deletes the previous version', async () => {
        const previousStore = createStore({ version: 'v1' });
        await previousStore.installTiles(jest.fn());

        await createStore({ version: 'v2' }).installTiles(jest.fn());

        expect(new Directory(`file://${previousStore.directoryPath}`).exists).toBe(false);
    });

    it('deletes the cached copy of the archive', async () => {
        await createStore().installTiles(jest.fn());

        expect(Paths.cache.list()).toEqual([]);
    });

    it('keeps an archive that lies in the app bundle', async () => {
        await createStore({ assetDirectory: Paths.bundle }).installTiles(jest.fn());

        expect(Paths.bundle.list()).toHaveLength(1);
    });

    it('rejects a truncated archive', async () => {
        const store = createStore({ bytes: ARCHIVE_BYTES.slice(0, 50_000) });

        await expect(store.installTiles(jest.fn())).rejects.toThrow('ends after 2 of 12 entries');
    });
});

describe('installTiles on a full disk', () => {
    it('writes nothing when the free space is too small', async () => {
        setFreeByteCount(ARCHIVE_BYTES.length);
        const write = jest.spyOn(File.prototype, 'write');

        await expect(createStore().installTiles(jest.fn())).rejects.toThrow(
            InsufficientStorageError,
        );

        expect(write).not.toHaveBeenCalled();
    });

    it('frees the partial files when the disk fills up midway', async () => {
        fillDiskAfterWrites(5);

        await expect(createStore().installTiles(jest.fn())).rejects.toThrow(
            InsufficientStorageError,
        );

        expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
    });

    it('succeeds on a retry once space is free', async () => {
        const store = createStore();
        fillDiskAfterWrites(5);
        await store.installTiles(jest.fn()).catch(() => jest.restoreAllMocks());

        await store.installTiles(jest.fn());

        expect(readTileTexts(store)).toEqual(TILE_TEXTS);
    });
});

describe('directoryPath', () => {
    it('is a decoded path without a scheme', () => {
        jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///App%20Data/'));

        expect(createStore().directoryPath).toBe('/App Data/relief-tiles/v1');
    });
});

describe('getTileUri', () => {
    it('returns the file URI of an installed tile', async () => {
        const store = createStore();
        await store.installTiles(jest.fn());

        expect(store.getTileUri({ z: 14, x: 1, y: 2 })).toBe(
            `file://${store.directoryPath}/14/1/2`,
        );
    });

    it('returns null for a tile that the archive lacks', async () => {
        const store = createStore();
        await store.installTiles(jest.fn());

        expect(store.getTileUri({ z: 15, x: 1, y: 2 })).toBeNull();
    });
});
