import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { group, sum } from 'd3-array';

import { createArchive } from './archive';
import { encodeBlankTiles, type EncodedTile, encodeTiles } from './encodeTiles';
import { groupIntoMetatiles, type Metatile } from './metatile';
import { parseOptions } from './options';
import { type Crop, renderCrop } from './renderCrop';
import { renderMetatile } from './renderMetatile';
import { readReliefSources, type ReliefSources } from './sources';
import { listBlankTiles, listFullCoverageTiles, listMountainTrailTiles } from './tileSelection';

function formatSummary(tileCount: number, byteCount: number): string {
    return `${tileCount} tiles, ${(byteCount / 1e6).toFixed(2)} MB`;
}

async function renderTiles(sources: ReliefSources, metatiles: Metatile[]): Promise<EncodedTile[]> {
    const tiles: EncodedTile[] = [];
    for (const metatile of metatiles) {
        tiles.push(...encodeTiles(renderMetatile(sources, metatile), metatile));
        // Native canvas memory is freed by finalizers, which run only between event loop turns.
        await setImmediate();
    }
    return tiles;
}

async function writeArchive(sources: ReliefSources, outputDirectory: string): Promise<void> {
    const metatiles = groupIntoMetatiles([
        ...listFullCoverageTiles(),
        ...listMountainTrailTiles(sources),
    ]);
    const allTiles = encodeBlankTiles(listBlankTiles());
    for (const [zoom, zoomMetatiles] of group(metatiles, (metatile) => metatile.zoom)) {
        const tiles = await renderTiles(sources, zoomMetatiles);
        const byteCount = sum(tiles, (tile) => tile.jpeg.length);
        console.log(`Zoom ${zoom}: ${formatSummary(tiles.length, byteCount)}`);
        allTiles.push(...tiles);
    }

    const { bytes, manifest } = createArchive(allTiles);
    const archivePath = path.join(outputDirectory, 'relief-tiles.zip');
    const manifestPath = path.join(outputDirectory, 'relief-manifest.json');
    await writeFile(archivePath, bytes);
    await writeFile(manifestPath, `${JSON.stringify(manifest, null, 4)}\n`);
    console.log(`Wrote ${archivePath}: ${formatSummary(manifest.tileCount, manifest.byteCount)}`);
}

async function writeCrops(
    sources: ReliefSources,
    outputDirectory: string,
    crops: Crop[],
): Promise<void> {
    for (const crop of crops) {
        const filePath = path.join(outputDirectory, `z${crop.zoom}-${crop.lat}-${crop.lon}.png`);
        await writeFile(filePath, await renderCrop(sources, crop));
        console.log(`Wrote ${filePath}`);
    }
}

async function main(): Promise<void> {
    const { sourceDirectory, outputDirectory, crops } = parseOptions(process.argv.slice(2));
    const sources = await readReliefSources(sourceDirectory);
    await mkdir(outputDirectory, { recursive: true });
    if (crops.length > 0) {
        await writeCrops(sources, outputDirectory, crops);
    } else {
        await writeArchive(sources, outputDirectory);
    }
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
