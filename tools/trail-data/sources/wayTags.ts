import { group } from 'd3-array';
import { z } from 'zod';

import { createRowError, readTable, type TableRow } from '../readTable';
import type { OsmExtract } from './geoJson';
import type { WayProperties } from './trailWays';

const wayTagSchema = z.object({
    way_id: z.string(),
    key: z.string(),
    value: z.string(),
    reason: z.string(),
    source: z.string(),
});

export type WayTagRow = TableRow<z.infer<typeof wayTagSchema>>;

export function readWayTagRows(): WayTagRow[] {
    return readTable('way-tags.csv', wayTagSchema);
}

/** Overrides tags that are wrong or missing in OpenStreetMap. */
export function applyWayTagRows(
    trails: OsmExtract<WayProperties>,
    rows: readonly WayTagRow[],
): OsmExtract<WayProperties> {
    const rowsByFeatureId = group(rows, (row) => `way/${row.way_id}`);
    for (const [featureId, [row]] of rowsByFeatureId) {
        if (!trails.features.some(({ id }) => id === featureId)) {
            throw createRowError(row, `way_id ${row.way_id} matches no way`);
        }
    }
    const features = trails.features.map((feature) => {
        const properties = { ...feature.properties };
        for (const { key, value } of rowsByFeatureId.get(String(feature.id)) ?? []) {
            properties[key] = value;
        }
        return { ...feature, properties };
    });
    return { ...trails, features };
}
