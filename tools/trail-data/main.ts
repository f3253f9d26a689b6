import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { TrailNetwork } from '../../src/domain/network/types';
import { annotateNetwork } from './annotate/annotateNetwork';
import { applyClosures, readClosureTables } from './applyClosures';
import { buildTopology } from './buildTopology';
import { readShippedIds, recordShippedIds, writeSectionFacts } from './generatedFiles';
import { NETWORK_FILE, readNetworkFile, serializeNetwork } from './networkFile';
import { readPointTables } from './points/pointTables';
import { readSources } from './sources/readSources';

async function rebuildTopology(sourceDirectory: string): Promise<TrailNetwork> {
    const tables = readPointTables();
    const { network, sectionEdges } = buildTopology(await readSources(sourceDirectory), tables, {
        previousNetwork: readNetworkFile(),
        shippedIds: readShippedIds(),
    });
    writeSectionFacts(sectionEdges);
    return network;
}

async function main(): Promise<void> {
    const { values } = parseArgs({ options: { 'source-directory': { type: 'string' } } });
    const sourceDirectory = values['source-directory'];
    const topology = sourceDirectory ? await rebuildTopology(sourceDirectory) : readNetworkFile();
    const network = annotateNetwork(applyClosures(topology, readClosureTables()));
    writeFileSync(NETWORK_FILE, serializeNetwork(network));
    recordShippedIds(network);
    console.log(`Wrote ${network.points.length} points and ${network.sections.length} sections`);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
