import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';

import type { TrailNetwork } from '../../src/domain/network/types';
import { readTable } from './readTable';
import type { SectionFacts } from './sections/sectionFacts';

const GENERATED_DIRECTORY = path.join(__dirname, 'generated');
export const TERRAIN_FILE = path.join(GENERATED_DIRECTORY, 'section-terrain.csv');
export const MAPPED_CLOSURES_FILE = path.join(GENERATED_DIRECTORY, 'mapped-closures.csv');
const SHIPPED_IDS_FILE = path.join(GENERATED_DIRECTORY, 'shipped-ids.csv');

function writeTable(filePath: string, rows: object[]): void {
    writeFileSync(filePath, stringify(rows, { header: true }));
}

export function writeSectionFacts({ terrain, mappedClosures }: SectionFacts): void {
    writeTable(TERRAIN_FILE, terrain);
    writeTable(MAPPED_CLOSURES_FILE, mappedClosures);
}

/** Returns every point and section id that any build has produced. */
export function readShippedIds(): string[] {
    return readTable(SHIPPED_IDS_FILE, z.object({ id: z.string() })).map(({ id }) => id);
}

export function recordShippedIds({ points, sections }: TrailNetwork): void {
    const ids = new Set([...readShippedIds(), ...[...points, ...sections].map(({ id }) => id)]);
    writeTable(
        SHIPPED_IDS_FILE,
        [...ids].sort().map((id) => ({ id })),
    );
}
