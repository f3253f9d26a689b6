import { pairs } from 'd3-array';
import { z } from 'zod';

import { computeDistanceM, type LatLon } from '../../../src/domain/geo/geometry';
import { positionSchema } from '../annotate/tables';
import { createRowError, readTable, type TableRow } from '../readTable';
import { parseWayAttributes, type TrailWay } from '../sources/trailWays';
import { SpatialIndex } from '../spatialIndex';
import { closeGaps } from './repairGraph';
import { buildTrailGraph, connectNodes, findPathsWithin, type GraphNode } from './trailGraph';

const SNAP_RADIUS_M = 60;
/** The base map's roads are simplified, so a side road may end just beside the road that it joins. */
const MAX_ROAD_GAP_M = 8;
/** The longest link, as a multiple of the straight distance between its ends. */
const MAX_LENGTH_RATIO = 2;
const LINK_ATTRIBUTES = parseWayAttributes({ highway: 'unclassified' });

const roadLinkSchema = z.object({
    name: z.string(),
    from: positionSchema,
    to: positionSchema,
    source: z.string(),
});

export type RoadLinkRow = TableRow<z.infer<typeof roadLinkSchema>>;

export function readRoadLinkRows(): RoadLinkRow[] {
    return readTable('road-links.csv', roadLinkSchema);
}

function findEndNodes(
    nodes: readonly GraphNode[],
    row: RoadLinkRow,
    wayKind: 'road' | 'trail',
): GraphNode[] {
    const nodeIndex = new SpatialIndex(nodes.filter(({ edges }) => edges.length > 0));
    return [row.from, row.to].map(({ lat, lon }) => {
        const node = nodeIndex.findNearest({ lat, lon }, SNAP_RADIUS_M);
        if (!node) {
            throw createRowError(row, `no ${wayKind} within ${SNAP_RADIUS_M} m of "${lat} ${lon}"`);
        }
        return node;
    });
}

function findRoadPath(roads: readonly TrailWay[], row: RoadLinkRow): LatLon[] {
    const maxLengthM = MAX_LENGTH_RATIO * computeDistanceM(row.from, row.to);
    const isInRange = (position: LatLon): boolean =>
        computeDistanceM(row.from, position) + computeDistanceM(position, row.to) <= maxLengthM;
    const nodes = buildTrailGraph(roads.filter(({ positions }) => positions.some(isInRange)));
    closeGaps(nodes, MAX_ROAD_GAP_M);
    const [start, end] = findEndNodes(nodes, row, 'road');
    const path = findPathsWithin(start, maxLengthM).get(end);
    if (!path) {
        throw createRowError(row, `no road path of at most ${Math.round(maxLengthM)} m exists`);
    }
    return [start, ...path.edges.map((edge) => edge.to)];
}

/**
 * Joins the two trail positions of each row by the shortest road path. A link has its own nodes,
 * so it does not split a trail that it crosses. Mutates `trailNodes`.
 */
export function addRoadLinks(
    trailNodes: readonly GraphNode[],
    roads: readonly TrailWay[],
    rows: readonly RoadLinkRow[],
): void {
    for (const row of rows) {
        const [start, end] = findEndNodes(trailNodes, row, 'trail');
        const linkNodes = findRoadPath(roads, row).map(({ lat, lon }) => ({ lat, lon, edges: [] }));
        for (const [from, to] of pairs([start, ...linkNodes, end])) {
            connectNodes(from, to, LINK_ATTRIBUTES);
        }
    }
}
