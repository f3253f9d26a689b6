import type { Section } from '../../../../src/domain/network/types';
import { createRowError } from '../../readTable';
import {
    createSegmentGraph,
    type DirectedSegment,
    measurePathLengthM,
    reversePath,
    type SectionPosition,
    type Segment,
    type SegmentGraph,
} from '../segmentGraph';
import type { PublishedTimeRow, TimeSourceRow } from '../tables';
import { locateRows } from './locateRows';

const DISTANCE_TOLERANCE_M = 100;
const DISTANCE_TOLERANCE_FRACTION = 0.05;

/** One published time for one walking direction. */
export interface Observation {
    row: PublishedTimeRow;
    source: TimeSourceRow;
    path: DirectedSegment[];
    timeMin: number;
}

export interface MatchedTimes {
    /** All sections, cut wherever a row starts or ends. */
    segments: Segment[];
    observations: Observation[];
}

function indexSources(
    sources: readonly TimeSourceRow[],
    rows: readonly PublishedTimeRow[],
): Map<string, TimeSourceRow> {
    const unresolvedKeys = new Set(rows.map((row) => row.source));
    for (const source of sources) {
        if (!unresolvedKeys.delete(source.key)) {
            throw createRowError(source, `key "${source.key}" is unused or a duplicate`);
        }
    }
    return new Map(sources.map((source) => [source.key, source]));
}

function findRowPath(
    graph: SegmentGraph,
    row: PublishedTimeRow,
    positions: readonly SectionPosition[],
): DirectedSegment[] {
    const path = graph.findPath(positions.map((position) => graph.getNearestNodeId(position)));
    if (!path?.length) {
        throw createRowError(row, `no path leads from "${row.from}" to "${row.to}"`);
    }
    const distanceM = Math.round(measurePathLengthM(path));
    const toleranceM = DISTANCE_TOLERANCE_M + DISTANCE_TOLERANCE_FRACTION * row.distance_m;
    if (Math.abs(distanceM - row.distance_m) > toleranceM) {
        throw createRowError(
            row,
            `the matched path is ${distanceM} m long, but distance_m is ${row.distance_m}`,
        );
    }
    return path;
}

/** Throws for a row that has no source or does not match the network. */
export function matchPublishedTimes(
    sections: readonly Section[],
    rows: readonly PublishedTimeRow[],
    sources: readonly TimeSourceRow[],
): MatchedTimes {
    const sourcesByKey = indexSources(sources, rows);
    const positionsByRow = locateRows(sections, rows);
    const graph = createSegmentGraph(sections, positionsByRow.flat());

    const observations: Observation[] = [];
    rows.forEach((row, rowIndex) => {
        const source = sourcesByKey.get(row.source);
        if (!source) {
            throw createRowError(row, `source "${row.source}" is not in time-sources.csv`);
        }
        const path = findRowPath(graph, row, positionsByRow[rowIndex]);
        if (row.forward_min !== undefined) {
            observations.push({ row, source, path, timeMin: row.forward_min });
        }
        if (row.backward_min !== undefined) {
            observations.push({ row, source, path: reversePath(path), timeMin: row.backward_min });
        }
    });
    return { segments: graph.segments, observations };
}
