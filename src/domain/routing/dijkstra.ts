import FlatQueue from 'flatqueue';

import { memoizeByObject } from '../memoizeByObject';
import { getDeadEnds } from './deadEnds';
import type { Graph, GraphEdge } from './graph';
import { getLegalEdges } from './legalEdges';
import { isPreferredOnTie, type PathTree } from './pathTree';
import { createTraversalFilter, hasUserConstraint, type Restrictions } from './restrictions';
import type { RouteGoal } from './types';

const UNREACHED_COST = 2 ** 31 - 1;
/** No path improves on this cost, so the search never enters the node. */
const SKIPPED_COST = -1;

export interface DijkstraQuery {
    originIndex: number;
    goal: RouteGoal;
    restrictions: Restrictions;
    /** Ends the search at this node. Only the path to it is then final. */
    targetIndex?: number;
    /** For a search without a target: nodes that cost more stay unreached. */
    maxCost?: number;
}

const getCostsWithDeadEndsSkipped = memoizeByObject((graph: Graph) => {
    const { exitIndexByNode } = getDeadEnds(graph);
    return graph.pointIds.map((_, nodeIndex) =>
        exitIndexByNode.has(nodeIndex) ? SKIPPED_COST : UNREACHED_COST,
    );
});

/** A search for one target skips the dead-end branches that hold neither of its ends. */
function createInitialCosts(graph: Graph, query: DijkstraQuery): number[] {
    const { originIndex, targetIndex, maxCost = Infinity } = query;
    if (targetIndex === undefined) {
        return new Array<number>(graph.pointIds.length).fill(Math.min(maxCost + 1, UNREACHED_COST));
    }
    const costs = getCostsWithDeadEndsSkipped(graph).slice();
    const { exitIndexByNode } = getDeadEnds(graph);
    for (const endIndex of [originIndex, targetIndex]) {
        let nodeIndex: number | undefined = endIndex;
        while (nodeIndex !== undefined) {
            costs[nodeIndex] = UNREACHED_COST;
            nodeIndex = exitIndexByNode.get(nodeIndex);
        }
    }
    return costs;
}

/** Times and distances must be positive integers. */
export function runDijkstra(graph: Graph, query: DijkstraQuery): PathTree {
    const { originIndex, targetIndex, restrictions } = query;
    const edgesByNode = getLegalEdges(graph, restrictions);
    const { throughDegrees } = getDeadEnds(graph);
    const isQuickest = query.goal === 'quickest';
    const isAllowed = createTraversalFilter(restrictions);
    const isConstrained = hasUserConstraint(restrictions);

    const costs = createInitialCosts(graph, query);
    const parentEdges = new Array<GraphEdge | undefined>(edgesByNode.length);
    const queue = new FlatQueue<number>();
    // Only forks and the target go through the costly queue. A node between two forks is expanded
    // at once, and again if the second fork reaches it at a lower cost.
    const passThroughStack: number[] = [];
    // An interpreter indexes an array much faster than it calls `push` and `pop`.
    let stackSize = 0;
    costs[originIndex] = 0;

    let nodeIndex: number | undefined = originIndex;
    while (nodeIndex !== undefined && nodeIndex !== targetIndex) {
        const nodeCost = costs[nodeIndex];
        const edges = edgesByNode[nodeIndex];
        for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
            const edge = edges[edgeIndex];
            const nextIndex = edge.targetIndex;
            const cost = nodeCost + (isQuickest ? edge.timeMin : edge.distanceM);
            const knownCost = costs[nextIndex];
            if (cost > knownCost) {
                continue;
            }
            if (isConstrained && !isAllowed(edge.traversal)) {
                continue;
            }
            if (cost === knownCost && !isPreferredOnTie(parentEdges, edge)) {
                continue;
            }
            costs[nextIndex] = cost;
            parentEdges[nextIndex] = edge;
            if (throughDegrees[nextIndex] > 2 || nextIndex === targetIndex) {
                queue.push(nextIndex, cost);
            } else {
                passThroughStack[stackSize++] = nextIndex;
            }
        }
        nodeIndex = stackSize > 0 ? passThroughStack[--stackSize] : queue.pop();
    }
    return { costs, parentEdges };
}
