import { z } from 'zod';

import type { SeasonalClosure, TrailNetwork } from '../../src/domain/network/types';
import { resolvePointPath } from './annotate/resolvePointPath';
import { createSegmentGraph } from './annotate/segmentGraph';
import { createPathSchema } from './annotate/tables';
import { MAPPED_CLOSURES_FILE } from './generatedFiles';
import { readTable, type TableRow } from './readTable';

const LEAP_YEAR = 2024;

const monthDaySchema = z
    .string()
    .refine((text) => z.iso.date().safeParse(`${LEAP_YEAR}-${text}`).success, 'expected MM-DD');

const mappedClosureSchema = z.object({
    section_id: z.string(),
    from: monthDaySchema,
    to: monthDaySchema,
});

export const closureSchema = z
    .object({
        path: createPathSchema(z.string()),
        from: monthDaySchema.optional(),
        to: monthDaySchema.optional(),
        source: z.string(),
    })
    .refine((row) => (row.from === undefined) === (row.to === undefined), {
        path: ['to'],
        message: 'from and to must both be filled, or both be empty for a trail open all year',
    });

export interface ClosureTables {
    mappedClosures: z.infer<typeof mappedClosureSchema>[];
    closures: TableRow<z.infer<typeof closureSchema>>[];
}

export function readClosureTables(): ClosureTables {
    return {
        mappedClosures: readTable(MAPPED_CLOSURES_FILE, mappedClosureSchema),
        closures: readTable('closures.csv', closureSchema),
    };
}

/** Replaces every `seasonalClosure`. A row of `closures.csv` overrides OpenStreetMap. */
export function applyClosures(network: TrailNetwork, tables: ClosureTables): TrailNetwork {
    const closureBySectionId = new Map<string, SeasonalClosure | undefined>(
        tables.mappedClosures.map(({ section_id, from, to }) => [section_id, { from, to }]),
    );
    const graph = createSegmentGraph(network.sections);
    for (const row of tables.closures) {
        const { from, to } = row;
        for (const { segment } of resolvePointPath(graph, row)) {
            closureBySectionId.set(segment.section.id, from && to ? { from, to } : undefined);
        }
    }
    return {
        ...network,
        sections: network.sections.map((section) => ({
            ...section,
            seasonalClosure: closureBySectionId.get(section.id),
        })),
    };
}
