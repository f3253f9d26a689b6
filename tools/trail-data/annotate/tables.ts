import { z } from 'zod';

import { DIFFICULTIES } from '../../../src/domain/network/types';
import { TERRAIN_FILE } from '../generatedFiles';
import { readTable, type TableRow } from '../readTable';

const minutesSchema = z.coerce.number().int().positive();
const metersSchema = z.coerce.number().nonnegative();

export const positionSchema = z
    .string()
    .regex(/^\d+\.\d+ +\d+\.\d+$/, 'expected "latitude longitude"')
    .transform((text) => {
        const [lat, lon] = text.split(/ +/).map(Number);
        return { lat, lon };
    });

export function createPathSchema<Item>(
    itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[], string> {
    return z
        .string()
        .transform((text) => text.split('>').map((item) => item.trim()))
        .pipe(z.array(itemSchema).min(2, 'expected two or more items separated by ">"'));
}

const publishedTimeSchema = z
    .object({
        from: z.string(),
        to: z.string(),
        forward_min: minutesSchema.optional(),
        backward_min: minutesSchema.optional(),
        source: z.string(),
        distance_m: metersSchema,
        path: createPathSchema(positionSchema),
    })
    .refine((row) => row.forward_min ?? row.backward_min, {
        path: ['forward_min'],
        message: 'forward_min or backward_min is required',
    });

const timeSourceSchema = z.object({
    key: z.string(),
    publisher: z.string(),
    kind: z.enum(['signpost', 'guide', 'secondary']),
    url: z.url(),
});

const timeOverrideSchema = z.object({
    path: createPathSchema(z.string()),
    time_min: minutesSchema,
    source: z.string(),
});

export const difficultyOverrideSchema = z
    .object({
        path: createPathSchema(z.string()),
        difficulty: z.coerce.number().pipe(z.literal(DIFFICULTIES)),
        has_chains: z.stringbool(),
        reason: z.string(),
        source: z.string(),
    })
    .refine((row) => !row.has_chains || row.difficulty >= 4, {
        path: ['difficulty'],
        message: 'must be 4 or 5 when has_chains is yes',
    });

const terrainSchema = z.object({
    section_id: z.string(),
    untagged_m: metersSchema,
    t1_m: metersSchema,
    t2_m: metersSchema,
    t3_m: metersSchema,
    t4_m: metersSchema,
    t5_m: metersSchema,
    t6_m: metersSchema,
    road_m: metersSchema,
    aided_m: metersSchema,
});

const descriptionSchema = z.object({
    point_id: z.string(),
    en: z.string(),
    pl: z.string(),
    sk: z.string(),
});

export type PublishedTimeRow = TableRow<z.infer<typeof publishedTimeSchema>>;
export type TimeSourceRow = TableRow<z.infer<typeof timeSourceSchema>>;
export type TimeOverrideRow = TableRow<z.infer<typeof timeOverrideSchema>>;
export type DifficultyOverrideRow = TableRow<z.infer<typeof difficultyOverrideSchema>>;
export type TerrainRow = TableRow<z.infer<typeof terrainSchema>>;
export type DescriptionRow = TableRow<z.infer<typeof descriptionSchema>>;

export interface AnnotationTables {
    publishedTimes: PublishedTimeRow[];
    timeSources: TimeSourceRow[];
    timeOverrides: TimeOverrideRow[];
    difficultyOverrides: DifficultyOverrideRow[];
    terrain: TerrainRow[];
    descriptions: DescriptionRow[];
}

export function readAnnotationTables(): AnnotationTables {
    return {
        publishedTimes: readTable('published-times.csv', publishedTimeSchema),
        timeSources: readTable('time-sources.csv', timeSourceSchema),
        timeOverrides: readTable('time-overrides.csv', timeOverrideSchema),
        difficultyOverrides: readTable('difficulty-overrides.csv', difficultyOverrideSchema),
        terrain: readTable(TERRAIN_FILE, terrainSchema),
        descriptions: readTable('descriptions.csv', descriptionSchema),
    };
}
