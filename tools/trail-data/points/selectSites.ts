import { least } from 'd3-array';

import { computeDistanceM } from '../../../src/domain/geo/geometry';
import { findPathsWithin, type GraphNode } from '../graph/trailGraph';
import { createRowError } from '../readTable';
import type { Place, PlaceKind } from '../sources/places';
import { SpatialIndex } from '../spatialIndex';
import { PlaceMatcher } from './PlaceMatcher';
import type { TrailPointRow } from './pointTables';

/** A graph node that becomes a trail point. */
export interface Site {
    node: GraphNode;
    /** The feature that the point stands for. */
    place?: Place;
    row?: TrailPointRow;
}

/** Forks within this distance of a site, along the trails, belong to its point. */
export const MERGE_RADIUS_M = 60;
/** A landmark nearer than this to another site is too minor to split a section. */
const MIN_LANDMARK_SPACING_M = 300;
const ROW_SNAP_RADIUS_M = 30;

/** How far from a trail a place may lie and still be on it, in order of precedence. */
const SNAP_RADIUS_M_BY_KIND = new Map<PlaceKind, number>([
    ['hut', 100],
    ['peak', 30],
    ['lake', 40],
    ['waterfall', 50],
    ['pass', 30],
]);

/** True for a fork, a dead end, and a node where one marking ends and another starts. */
export function isKeyNode({ edges }: GraphNode): boolean {
    if (edges.length !== 2) {
        return true;
    }
    const [first, second] = edges.map((edge) => edge.way.colors);
    return first.length + second.length > 0 && !first.some((color) => second.includes(color));
}

function findAccessNode(
    place: Place,
    radiusM: number,
    nodeIndex: SpatialIndex<GraphNode>,
): GraphNode | undefined {
    const approaches = (place.outline ?? [place]).flatMap((position) => {
        const node = nodeIndex.findNearest(position, radiusM);
        return node ? { node, distanceM: computeDistanceM(position, node) } : [];
    });
    return least(approaches, (approach) => approach.distanceM)?.node;
}

/** Returns the places that a trail reaches, each with the node where it does. */
export function findLandmarks(
    places: readonly Place[],
    nodeIndex: SpatialIndex<GraphNode>,
): { node: GraphNode; place: Place }[] {
    return [...SNAP_RADIUS_M_BY_KIND].flatMap(([kind, radiusM]) =>
        places.flatMap((place) => {
            const node = place.kind === kind && findAccessNode(place, radiusM, nodeIndex);
            return node ? { node, place } : [];
        }),
    );
}

function findNodesWithin(node: GraphNode, radiusM: number): GraphNode[] {
    return [...findPathsWithin(node, radiusM).keys()];
}

/** Precedence: table rows, huts, summits at a fork, other key nodes, then well-spaced landmarks. */
export function selectSites(
    nodes: readonly GraphNode[],
    places: readonly Place[],
    rows: readonly TrailPointRow[],
): Site[] {
    const nodeIndex = new SpatialIndex(nodes);
    const matcher = new PlaceMatcher(places);
    const sitesByNode = new Map<GraphNode, Site>();
    const hasSiteWithin = (node: GraphNode, radiusM: number): boolean =>
        findNodesWithin(node, radiusM).some((other) => sitesByNode.has(other));
    const addSite = (site: Site): void => {
        sitesByNode.set(site.node, site);
        matcher.markUsed(site.place);
    };

    for (const row of rows) {
        const node = nodeIndex.findNearest(row, ROW_SNAP_RADIUS_M);
        if (!node) {
            throw createRowError(row, `no trail within ${ROW_SNAP_RADIUS_M} m of "${row.name}"`);
        }
        if (sitesByNode.has(node)) {
            throw createRowError(row, `"${row.name}" has the position of an earlier row`);
        }
        addSite({ node, row, place: matcher.findForRow(row) });
    }

    const landmarks = findLandmarks(places, nodeIndex);
    const addLandmarks = (candidates: typeof landmarks, minSpacingM: number): void => {
        for (const landmark of candidates) {
            if (!matcher.isUsed(landmark.place) && !hasSiteWithin(landmark.node, minSpacingM)) {
                addSite(landmark);
            }
        }
    };
    const primaryLandmarks = landmarks.filter(
        ({ node, place }) =>
            place.kind === 'hut' ||
            (place.kind === 'peak' && findNodesWithin(node, MERGE_RADIUS_M).some(isKeyNode)),
    );
    addLandmarks(primaryLandmarks, MERGE_RADIUS_M);

    const keyNodes = nodes.filter(isKeyNode);
    for (const node of keyNodes.sort((first, second) => second.edges.length - first.edges.length)) {
        if (!hasSiteWithin(node, MERGE_RADIUS_M)) {
            addSite({ node, place: matcher.findForKeyNode(node) });
        }
    }
    addLandmarks(landmarks, MIN_LANDMARK_SPACING_M);
    return [...sitesByNode.values()];
}
