import { formatTilePath, type TileCoordinates } from '../../src/domain/relief/tiles';
import type { ReliefTileStore } from '../../src/services/reliefTiles/reliefTileStore';

export class FakeReliefTileStore implements ReliefTileStore {
    readonly directoryPath = '/documents/relief-tiles/test';

    /** Succeeds at once. Override it with `mockRejectedValue` or `mockImplementation`. */
    readonly installTiles = jest.fn(async (_onProgress: (fraction: number) => void) => {});

    readonly getTileUri = jest.fn(
        (tile: TileCoordinates): string | null => `tile:${formatTilePath(tile)}`,
    );
}
