import { greatest } from 'd3-array';

import type { LatLon } from '../../../src/domain/geo/geometry';
import { SpatialIndex } from '../spatialIndex';
import {
    connectNodes,
    findPathsWithin,
    followTrail,
    getEndNode,
    type GraphNode,
    type GraphPath,
} from './trailGraph';

const MAX_GAP_M = 35;
/** A node nearer than this along the trails is already connected, so it is not across a gap. */
const MIN_GAP_DETOUR_M = 300;
const MAX_STUB_LENGTH_M = 15;
const MAX_VARIANT_LENGTH_M = 200;
const ISLAND_MATCH_RADIUS_M = 20;

/** Joins each dead end to another way within `maxGapM`. Mutates `nodes`. */
export function closeGaps(nodes: readonly GraphNode[], maxGapM = MAX_GAP_M): void {
    const nodeIndex = new SpatialIndex(nodes);
    for (const node of nodes) {
        if (node.edges.length !== 1) {
            continue;
        }
        const connectedNodes = findPathsWithin(node, MIN_GAP_DETOUR_M);
        const target = nodeIndex
            .findWithin(node, maxGapM)
            .find(
                (candidate) =>
                    candidate.edges.some(({ way }) => way.isOnGround) &&
                    !connectedNodes.has(candidate),
            );
        if (target) {
            connectNodes(node, target, { ...node.edges[0].way, isOneWay: false });
        }
    }
}

function disconnectPath(path: GraphPath): void {
    for (const { from, to } of path.edges) {
        from.edges = from.edges.filter((edge) => edge.to !== to);
        to.edges = to.edges.filter((edge) => edge.to !== from);
    }
}

/** Disconnects dead ends a few metres long and the side passages of caves. Mutates `nodes`. */
export function removeStubs(nodes: readonly GraphNode[]): void {
    for (const node of nodes) {
        if (node.edges.length !== 1) {
            continue;
        }
        const stub = followTrail(node.edges[0]);
        if (stub.lengthM <= MAX_STUB_LENGTH_M || stub.edges.every(({ way }) => !way.isOnGround)) {
            disconnectPath(stub);
        }
    }
}

function isVariantOf(variant: GraphPath, path: GraphPath): boolean {
    return (
        getEndNode(variant) === getEndNode(path) &&
        variant.lengthM > path.lengthM &&
        variant.lengthM <= MAX_VARIANT_LENGTH_M &&
        variant.edges[0].way.colors.every((color) => path.edges[0].way.colors.includes(color)) &&
        ![...variant.edges, ...path.edges].some(({ way }) => way.isOneWay)
    );
}

/** Where one trail splits and soon rejoins, disconnects the longer branch. Mutates `nodes`. */
export function removeVariants(nodes: readonly GraphNode[]): void {
    for (const fork of nodes.filter((node) => node.edges.length > 2)) {
        const branches = fork.edges.map((edge) => followTrail(edge, (node) => node === fork));
        branches
            .filter((variant) => branches.some((branch) => isVariantOf(variant, branch)))
            .forEach(disconnectPath);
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
