import { greatest } from 'd3-array';

import type { LatLon } from '../../../src/domain/geo/geometry';
import { SpatialIndex } from '../spatialIndex';
import {
    connectNodes,
    findPathsWithin,
    followTrail,
    getEndNode,
    type GraphNode,
} from './trailGraph';

const MAX_GAP_M = 35;
/** A node nearer than this along the trails is already connected, so it is not across a gap. */
const MIN_GAP_DETOUR_M = 300;
const MAX_STUB_LENGTH_M = 15;
const ISLAND_MATCH_RADIUS_M = 20;

/** Joins each dead end to a trail that it misses by a few metres. Mutates `nodes`. */
export function closeGaps(nodes: readonly GraphNode[]): void {
    const nodeIndex = new SpatialIndex(nodes);
    for (const node of nodes) {
        if (node.edges.length !== 1) {
            continue;
        }
        const connectedNodes = findPathsWithin(node, MIN_GAP_DETOUR_M);
        const target = nodeIndex
            .findWithin(node, MAX_GAP_M)
            .find((candidate) => candidate.edges.length > 0 && !connectedNodes.has(candidate));
        if (target) {
            connectNodes(node, target, { ...node.edges[0].way, isOneWay: false });
        }
    }
}

/** Disconnects dead ends a few metres long, which would make false junctions. Mutates `nodes`. */
export function removeStubs(nodes: readonly GraphNode[]): void {
    for (const node of nodes) {
        const stub = node.edges.length === 1 ? followTrail(node.edges[0]) : undefined;
        if (!stub || stub.lengthM > MAX_STUB_LENGTH_M) {
            continue;
        }
        for (const edge of stub.edges) {
            edge.from.edges = [];
        }
        const fork = getEndNode(stub);
        fork.edges = fork.edges.filter((edge) => edge.to.edges.length > 0);
    }
}

function findComponents(nodes: readonly GraphNode[]): GraphNode[][] {
    const components: GraphNode[][] = [];
    const unvisitedNodes = new Set(nodes);
    for (const start of unvisitedNodes) {
        const component = new Set([start]);
        for (const node of component) {
            unvisitedNodes.delete(node);
            node.edges.forEach((edge) => component.add(edge.to));
        }
        components.push([...component]);
    }
    return components;
}

/** Keeps the largest component, and each island on which one of `keptPositions` lies. */
export function removeIslands(
    nodes: readonly GraphNode[],
    keptPositions: readonly LatLon[],
): GraphNode[] {
    const components = findComponents(nodes.filter((node) => node.edges.length > 0));
    const mainComponent = greatest(components, (component) => component.length);
    const positionIndex = new SpatialIndex(keptPositions);
    const hasKeptPosition = (component: GraphNode[]): boolean =>
        component.some((node) => positionIndex.findNearest(node, ISLAND_MATCH_RADIUS_M));
    return components
        .filter((component) => component === mainComponent || hasKeptPosition(component))
        .flat();
}
