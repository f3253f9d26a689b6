import { z } from 'zod';

import { POINT_TYPES } from '../../../src/domain/network/types';
import { readTable, type TableRow } from '../readTable';

const trailPointSchema = z.object({
    lat: z.coerce.number(),
    lon: z.coerce.number(),
    name: z.string(),
    type: z.enum(POINT_TYPES),
    elevation_m: z.coerce.number().int().optional(),
    source: z.string(),
});

const ignoredPlaceSchema = z.object({ name: z.string(), reason: z.string(), source: z.string() });

const pointSearchSchema = z.object({
    point_id: z.string(),
    importance: z.coerce.number().int().min(0).max(100).optional(),
    name_pl: z.string().optional(),
    name_sk: z.string().optional(),
    alt_names: z
        .string()
        .transform((cell) => cell.split(/\s*;\s*/).filter((name) => name !== ''))
        .default([]),
    source: z.string(),
});

export type TrailPointRow = TableRow<z.infer<typeof trailPointSchema>>;
export type IgnoredPlaceRow = TableRow<z.infer<typeof ignoredPlaceSchema>>;
export type PointSearchRow = TableRow<z.infer<typeof pointSearchSchema>>;

export interface PointTables {
    trailPoints: TrailPointRow[];
    ignoredPlaces: IgnoredPlaceRow[];
    pointSearch: PointSearchRow[];
}

export function readPointTables(): PointTables {
    return {
        trailPoints: readTable('trail-points.csv', trailPointSchema),
        ignoredPlaces: readTable('ignored-places.csv', ignoredPlaceSchema),
        pointSearch: readTable('point-search.csv', pointSearchSchema),
    };
}
