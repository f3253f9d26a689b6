import { setImmediate } from 'node:timers/promises';

import { type EncodedTile, encodeTiles } from './encodeTiles';
import type { Metatile } from './metatile';
import { renderMetatile } from './renderMetatile';
import { readReliefSources } from './sources';

export interface RenderJob {
    sourceDirectory: string;
    metatiles: Metatile[];
}

async function renderTiles({ sourceDirectory, metatiles }: RenderJob): Promise<EncodedTile[]> {
    const sources = await readReliefSources(sourceDirectory);
    const tiles: EncodedTile[] = [];
    for (const metatile of metatiles) {
        tiles.push(...encodeTiles(renderMetatile(sources, metatile), metatile));
        // Native canvas memory is freed by finalizers, which run only between event loop turns.
        await setImmediate();
    }
    return tiles;
}

process.once('message', async (job: RenderJob) => process.send?.(await renderTiles(job)));
process.once('disconnect', () => process.exit());
