import { sort } from 'd3-array';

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
export const MERGE_RADIUS_M = 80;
const SNAP_RADIUS_M = 30;
const HUT_SNAP_RADIUS_M = 100;

/** True for a fork, a dead end, and a node where one marking ends and another starts. */
export function isKeyNode({ edges }: GraphNode): boolean {
    if (edges.length !== 2) {
        return true;
    }
    const [first, second] = edges.map((edge) => edge.way.colors);
    return first.length + second.length > 0 && !first.some((color) => second.includes(color));
}

function findMergedNodes(node: GraphNode): GraphNode[] {
    return [...findPathsWithin(node, MERGE_RADIUS_M).keys()];
}

/**
 * Takes, in order of precedence: table rows, huts, summits at a key node, and the other key nodes.
 * Any other summit, pass or lake on a trail needs a row, so that crags do not split sections.
 */
export function selectSites(
    nodes: readonly GraphNode[],
    places: readonly Place[],
    rows: readonly TrailPointRow[],
): Site[] {
    const nodeIndex = new SpatialIndex(nodes);
    const matcher = new PlaceMatcher(places);
    const sitesByNode = new Map<GraphNode, Site>();
    const addSite = (site: Site): void => {
        sitesByNode.set(site.node, site);
        matcher.markUsed(site.place);
    };
    const addSiteUnlessMerged = (site: Site): void => {
        if (!findMergedNodes(site.node).some((node) => sitesByNode.has(node))) {
            addSite(site);
        }
    };
    const snapUnusedPlaces = (kind: PlaceKind, radiusM: number): Site[] =>
        places
            .filter((place) => place.kind === kind && !matcher.isUsed(place))
            .flatMap((place) => {
                const node = nodeIndex.findNearest(place, radiusM);
                return node ? { node, place } : [];
            });

    for (const row of rows) {
        const node = nodeIndex.findNearest(row, SNAP_RADIUS_M);
        if (!node) {
            throw createRowError(row, `no trail within ${SNAP_RADIUS_M} m of "${row.name}"`);
        }
        if (sitesByNode.has(node)) {
            throw createRowError(row, `"${row.name}" has the position of an earlier row`);
        }
        addSite({ node, row, place: matcher.findForRow(row) });
    }
    snapUnusedPlaces('hut', HUT_SNAP_RADIUS_M).forEach(addSiteUnlessMerged);
    snapUnusedPlaces('peak', SNAP_RADIUS_M)
        .filter(({ node }) => findMergedNodes(node).some(isKeyNode))
        .forEach(addSiteUnlessMerged);
    for (const node of sort(nodes.filter(isKeyNode), ({ edges }) => -edges.length)) {
        addSiteUnlessMerged({ node, place: matcher.findForKeyNode(node) });
    }
    return [...sitesByNode.values()];
}
