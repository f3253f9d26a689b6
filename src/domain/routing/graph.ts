import { memoizeByObject } from '../memoizeByObject';
import { createBothTraversals, type Traversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';

export interface GraphEdge {
    /** Position of the section in the network: the last tie-break between equal paths. */
    sectionIndex: number;
    sourceIndex: number;
    targetIndex: number;
    timeMin: number;
    distanceM: number;
    traversal: Traversal;
    /** In a contracted chain, the part before `traversal`. The time and distance include it. */
    previousEdge: GraphEdge | undefined;
}

/** Trail points as numbered nodes. Both directions of a one-way section have an edge. */
export interface Graph {
    pointIds: string[];
    nodeIndexByPointId: Map<string, number>;
    edgesByNode: GraphEdge[][];
}

function addNode(graph: Graph, pointId: string): number {
    let nodeIndex = graph.nodeIndexByPointId.get(pointId);
    if (nodeIndex === undefined) {
        nodeIndex = graph.pointIds.length;
        graph.nodeIndexByPointId.set(pointId, nodeIndex);
        graph.pointIds.push(pointId);
        graph.edgesByNode.push([]);
    }
    return nodeIndex;
}

function buildGraph(network: TrailNetwork, isTransposed: boolean): Graph {
    const graph: Graph = { pointIds: [], nodeIndexByPointId: new Map(), edgesByNode: [] };
    network.sections.forEach((section, sectionIndex) => {
        for (const traversal of createBothTraversals(section)) {
            const fromIndex = addNode(graph, traversal.fromPointId);
            const toIndex = addNode(graph, traversal.toPointId);
            const sourceIndex = isTransposed ? toIndex : fromIndex;
            graph.edgesByNode[sourceIndex].push({
                sectionIndex,
                sourceIndex,
                targetIndex: isTransposed ? fromIndex : toIndex,
                timeMin: traversal.timeMin,
                distanceM: section.distanceM,
                traversal,
                previousEdge: undefined,
            });
        }
    });
    return graph;
}

export const getGraph = memoizeByObject((network: TrailNetwork) => buildGraph(network, false));

/** Each edge points against its traversal, so a search finds the paths that end at its origin. */
export const getTransposedGraph = memoizeByObject((network: TrailNetwork) =>
    buildGraph(network, true),
);
