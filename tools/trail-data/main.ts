import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { TrailNetwork } from '../../src/domain/network/types';
import { runMain } from '../runMain';
import { annotateNetwork } from './annotate/annotateNetwork';
import { readAnnotationTables } from './annotate/tables';
import { applyClosures, readClosureTables } from './applyClosures';
import { buildTopology } from './buildTopology';
import {
    readShippedIds,
    recordShippedIds,
    TERRAIN_FILE,
    writeSectionFacts,
} from './generatedFiles';
import { readRoadLinkRows } from './graph/roadLinks';
import { NETWORK_FILE, readNetworkFile, serializeNetwork } from './networkFile';
import { readPointTables } from './points/pointTables';
import { readSources } from './sources/readSources';

function rebuildFromTables(): TrailNetwork {
    return annotateNetwork(applyClosures(readNetworkFile(), readClosureTables()));
}

async function rebuildFromSources(sourceDirectory: string): Promise<TrailNetwork> {
    const topologyTables = { ...readPointTables(), roadLinks: readRoadLinkRows() };
    const closureTables = readClosureTables();
    const annotationTables = readAnnotationTables();
    const { network, facts } = buildTopology(await readSources(sourceDirectory), topologyTables, {
        previousNetwork: readNetworkFile(),
        shippedIds: readShippedIds(),
    });
    const terrain = facts.terrain.map((fields) => ({ ...fields, location: TERRAIN_FILE }));
    const annotatedNetwork = annotateNetwork(
        applyClosures(network, { ...closureTables, mappedClosures: facts.mappedClosures }),
        { ...annotationTables, terrain },
    );
    // Written last, so that a failed build leaves every committed file as it was.
    writeSectionFacts(facts);
    return annotatedNetwork;
}

async function main(): Promise<void> {
    const { values } = parseArgs({ options: { 'source-directory': { type: 'string' } } });
    const sourceDirectory = values['source-directory'];
    const network = sourceDirectory
        ? await rebuildFromSources(sourceDirectory)
        : rebuildFromTables();
    writeFileSync(NETWORK_FILE, serializeNetwork(network));
    recordShippedIds(network);
    console.log(`Wrote ${network.points.length} points and ${network.sections.length} sections`);
}

void runMain(main);
