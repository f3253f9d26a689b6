import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';

import type { TrailNetwork } from '../../src/domain/network/types';
import type { GraphEdge } from './graph/trailGraph';
import { readTable } from './readTable';
import { findMappedClosure, sumLengthM } from './sections/sectionAttributes';
import { SAC_SCALES, type WayAttributes } from './sources/trailWays';

const GENERATED_DIRECTORY = path.join(__dirname, 'generated');
export const TERRAIN_FILE = path.join(GENERATED_DIRECTORY, 'section-terrain.csv');
export const MAPPED_CLOSURES_FILE = path.join(GENERATED_DIRECTORY, 'mapped-closures.csv');
const SHIPPED_IDS_FILE = path.join(GENERATED_DIRECTORY, 'shipped-ids.csv');

export interface SectionEdges {
    sectionId: string;
    edges: GraphEdge[];
}

function writeTable(filePath: string, rows: object[]): void {
    writeFileSync(filePath, stringify(rows, { header: true }));
}

export function createTerrainRow({
    sectionId,
    edges,
}: SectionEdges): Record<string, string | number> {
    const measureM = (isCounted: (way: WayAttributes) => boolean): number =>
        Math.round(sumLengthM(edges, isCounted));
    const gradeColumns = ['untagged_m', ...SAC_SCALES.map((_, index) => `t${index + 1}_m`)];
    return {
        section_id: sectionId,
        ...Object.fromEntries(
            gradeColumns.map((column, grade) => [
                column,
                measureM((way) => way.sacGrade === grade),
            ]),
        ),
        road_m: measureM((way) => way.isRoad),
        aided_m: measureM((way) => way.isAided),
    };
}

/** Saves what OpenStreetMap says about each section, for builds with no source directory. */
export function writeSectionFacts(sections: readonly SectionEdges[]): void {
    writeTable(TERRAIN_FILE, sections.map(createTerrainRow));
    writeTable(
        MAPPED_CLOSURES_FILE,
        sections.flatMap(({ sectionId, edges }) => {
            const closure = findMappedClosure(edges);
            return closure ? { section_id: sectionId, ...closure } : [];
        }),
    );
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
