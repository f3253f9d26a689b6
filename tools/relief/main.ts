import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { groups, sort, sum } from 'd3-array';

import { runMain } from '../runMain';
import { createArchive } from './archive';
import { encodeBlankTiles, type EncodedTile } from './encodeTiles';
import { groupIntoMetatiles } from './metatile';
import { type BuildOptions, parseOptions } from './options';
import { renderCrop } from './renderCrop';
import { renderInParallel } from './renderInParallel';
import { readReliefSources, type ReliefSources } from './sources';
import { listBlankTiles, listFullCoverageTiles, listMountainTiles } from './tileSelection';

function formatSummary(tileCount: number, byteCount: number): string {
    return `${tileCount} tiles, ${(byteCount / 1e6).toFixed(2)} MB`;
}

function printZoomSummaries(tiles: EncodedTile[]): void {
    const zoomGroups = groups(tiles, (tile) => tile.z);
    for (const [zoom, zoomTiles] of sort(zoomGroups, ([zoom]) => zoom)) {
        const byteCount = sum(zoomTiles, (tile) => tile.jpeg.length);
        console.log(`Zoom ${zoom}: ${formatSummary(zoomTiles.length, byteCount)}`);
    }
}

async function writeArchive(sources: ReliefSources, options: BuildOptions): Promise<void> {
    const { sourceDirectory, outputDirectory } = options;
    const metatiles = groupIntoMetatiles([
        ...listFullCoverageTiles(),
        ...listMountainTiles(sources),
    ]);
    console.log(`Rendering ${metatiles.length} metatiles. This takes several minutes.`);
    const renderedTiles = await renderInParallel({ sourceDirectory, metatiles });
    const tiles = [...renderedTiles, ...encodeBlankTiles(listBlankTiles())];
    printZoomSummaries(tiles);

    const { bytes, manifest } = createArchive(tiles);
    const archivePath = path.join(outputDirectory, 'relief-tiles.zip');
    const manifestPath = path.join(outputDirectory, 'relief-manifest.json');
    await writeFile(archivePath, bytes);
    await writeFile(manifestPath, `${JSON.stringify(manifest, null, 4)}\n`);
    console.log(`Wrote ${archivePath}: ${formatSummary(manifest.tileCount, manifest.byteCount)}`);
}

async function writeCrops(sources: ReliefSources, options: BuildOptions): Promise<void> {
    const { crops, outputDirectory } = options;
    for (const crop of crops) {
        const filePath = path.join(outputDirectory, `z${crop.zoom}-${crop.lat}-${crop.lon}.png`);
        await writeFile(filePath, await renderCrop(sources, crop));
        console.log(`Wrote ${filePath}`);
    }
}

async function main(): Promise<void> {
    const options = parseOptions(process.argv.slice(2));
    const sources = await readReliefSources(options.sourceDirectory);
    await mkdir(options.outputDirectory, { recursive: true });
    if (options.crops.length > 0) {
        await writeCrops(sources, options);
    } else {
        await writeArchive(sources, options);
    }
}

void runMain(main);
