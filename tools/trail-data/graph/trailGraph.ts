import { pairs } from 'd3-array';
import FlatQueue from 'flatqueue';

import { computeDistanceM, type LatLon } from '../../../src/domain/geo/geometry';
import { densifyPolyline } from '../polyline';
import type { TrailWay, WayAttributes } from '../sources/trailWays';

/** Matches the elevation model, and lets a place snap to a node with no edge splitting. */
const MAX_EDGE_LENGTH_M = 10;

export interface GraphNode extends LatLon {
    edges: GraphEdge[];
}

/** Each segment of a way is stored as two edges, one for each direction. */
export interface GraphEdge {
    from: GraphNode;
    to: GraphNode;
    lengthM: number;
    way: WayAttributes;
    isAlongWay: boolean;
}

export interface GraphPath {
    edges: GraphEdge[];
    lengthM: number;
}

export function connectNodes(from: GraphNode, to: GraphNode, way: WayAttributes): void {
    const lengthM = computeDistanceM(from, to);
    from.edges.push({ from, to, lengthM, way, isAlongWay: true });
    to.edges.push({ from: to, to: from, lengthM, way, isAlongWay: false });
}

/** Ways connect wherever they share a position. A segment that two ways repeat is added once. */
export function buildTrailGraph(ways: readonly TrailWay[]): GraphNode[] {
    const nodesByPosition = new Map<string, GraphNode>();
    const getNode = ({ lat, lon }: LatLon): GraphNode => {
        const key = `${lat},${lon}`;
        const node = nodesByPosition.get(key) ?? { lat, lon, edges: [] };
        nodesByPosition.set(key, node);
        return node;
    };
    for (const { positions, ...way } of ways) {
        for (const [from, to] of pairs(
            densifyPolyline(positions, MAX_EDGE_LENGTH_M).map(getNode),
        )) {
            if (!from.edges.some((edge) => edge.to === to)) {
                connectNodes(from, to, way);
            }
        }
    }
    return [...nodesByPosition.values()];
}

/** Returns the shortest path to each node within `radiusM` along the trails, nearest first. */
export function findPathsWithin(start: GraphNode, radiusM: number): Map<GraphNode, GraphPath> {
    const paths = new Map<GraphNode, GraphPath>();
    const queue = new FlatQueue<GraphPath>();
    queue.push({ edges: [], lengthM: 0 }, 0);
    for (let path = queue.pop(); path && path.lengthM <= radiusM; path = queue.pop()) {
        const node = path.edges.at(-1)?.to ?? start;
        if (paths.has(node)) {
            continue;
        }
        paths.set(node, path);
        for (const edge of node.edges) {
            const lengthM = path.lengthM + edge.lengthM;
            queue.push({ edges: [...path.edges, edge], lengthM }, lengthM);
        }
    }
    return paths;
}

/** Follows the trail from `firstEdge` to the next fork, dead end or node where `isEnd` is true. */
export function followTrail(
    firstEdge: GraphEdge,
    isEnd: (node: GraphNode) => boolean = () => false,
): GraphPath {
    const path = { edges: [firstEdge], lengthM: firstEdge.lengthM };
    let edge = firstEdge;
    while (edge.to.edges.length === 2 && !isEnd(edge.to)) {
        const [first, second] = edge.to.edges;
        edge = first.to === edge.from ? second : first;
        path.edges.push(edge);
        path.lengthM += edge.lengthM;
    }
    return path;
}

export function reverseEdges(edges: readonly GraphEdge[]): GraphEdge[] {
    return edges
        .flatMap((edge) => edge.to.edges.filter((opposite) => opposite.to === edge.from))
        .reverse();
}

export function getEndNode({ edges }: Pick<GraphPath, 'edges'>): GraphNode {
    return edges[edges.length - 1].to;
}
