import { createRowError, type TableRow } from '../readTable';
import type { DirectedSegment, SegmentGraph } from './segmentGraph';

/** Returns the shortest path through the ids in `row.path`. `graph` must have no cuts. */
export function resolvePointPath(
    graph: SegmentGraph,
    row: TableRow<{ path: string[] }>,
): DirectedSegment[] {
    const unknownId = row.path.find((id) => !graph.hasNode(id));
    if (unknownId !== undefined) {
        throw createRowError(row, `"${unknownId}" is not the id of a trail point or section`);
    }
    const path = graph.findPath(row.path);
    if (!path?.length) {
        throw createRowError(row, `no section lies on path "${row.path.join(' > ')}"`);
    }
    return path;
}
