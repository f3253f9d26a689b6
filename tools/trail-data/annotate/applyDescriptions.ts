import type { Point } from '../../../src/domain/network/types';
import { createRowError } from '../readTable';
import type { DescriptionRow } from './tables';

/** Replaces every description. A point without a row has none afterwards. */
export function applyDescriptions(
    points: readonly Point[],
    rows: readonly DescriptionRow[],
): Point[] {
    const pointIds = new Set(points.map((point) => point.id));
    const rowsByPointId = new Map<string, DescriptionRow>();
    for (const row of rows) {
        if (!pointIds.has(row.point_id)) {
            throw createRowError(row, `point_id "${row.point_id}" is not in the network`);
        }
        if (rowsByPointId.has(row.point_id)) {
            throw createRowError(row, `point_id "${row.point_id}" is a duplicate`);
        }
        rowsByPointId.set(row.point_id, row);
    }
    return points.map(({ description, descriptionPl, descriptionSk, ...point }) => {
        const row = rowsByPointId.get(point.id);
        return row
            ? { ...point, description: row.en, descriptionPl: row.pl, descriptionSk: row.sk }
            : point;
    });
}
