import FlatQueue from 'flatqueue';

import { getContractedEdges } from './contractedEdges';
import type { Graph, GraphEdge } from './graph';
import { getLegalEdges } from './legalEdges';
import { isPreferredOnTie, type PathTree } from './pathTree';
import { createTraversalFilter, hasUserConstraint, type Restrictions } from './restrictions';
import type { RouteGoal } from './types';

const UNREACHED_COST = 2 ** 31 - 1;

export interface DijkstraQuery {
    originIndex: number;
    goal: RouteGoal;
    restrictions: Restrictions;
    /** Ends the search at this node. Only the path to it is then final. */
    targetIndex?: number;
    /** For a search without a target: nodes that cost more stay unreached. */
    maxCost?: number;
}

function createEdgeFilter(restrictions: Restrictions): (edge: GraphEdge) => boolean {
    const isAllowed = createTraversalFilter(restrictions);
    return function isEdgeAllowed({ traversal, previousEdge }): boolean {
        return isAllowed(traversal) && (!previousEdge || isEdgeAllowed(previousEdge));
    };
}

/** Times and distances must be positive integers. */
export function runDijkstra(graph: Graph, query: DijkstraQuery): PathTree {
    const { originIndex, targetIndex, restrictions, maxCost = Infinity } = query;
    const legalEdges = getLegalEdges(graph, restrictions);
    const edgesByNode =
        targetIndex === undefined ? legalEdges : getContractedEdges(graph, legalEdges, targetIndex);
    const isQuickest = query.goal === 'quickest';
    const isEdgeAllowed = hasUserConstraint(restrictions) ? createEdgeFilter(restrictions) : null;

    const costs = new Array<number>(edgesByNode.length).fill(Math.min(maxCost + 1, UNREACHED_COST));
    const parentEdges = new Array<GraphEdge | undefined>(edgesByNode.length);
    const settledFlags = new Array<boolean>(edgesByNode.length);
    const queue = new FlatQueue<number>();
    costs[originIndex] = 0;
    queue.push(originIndex, 0);

    for (let nodeIndex = queue.pop(); nodeIndex !== undefined; nodeIndex = queue.pop()) {
        if (nodeIndex === targetIndex) {
            break;
        }
        if (settledFlags[nodeIndex]) {
            continue;
        }
        settledFlags[nodeIndex] = true;
        const nodeCost = costs[nodeIndex];
        const edges = edgesByNode[nodeIndex];
        const edgeCount = edges.length;
        for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++) {
            const edge = edges[edgeIndex];
            const nextIndex = edge.targetIndex;
            const cost = nodeCost + (isQuickest ? edge.timeMin : edge.distanceM);
            const knownCost = costs[nextIndex];
            if (cost > knownCost) {
                continue;
            }
            if (isEdgeAllowed && !isEdgeAllowed(edge)) {
                continue;
            }
            if (cost === knownCost && !isPreferredOnTie(parentEdges, edge)) {
                continue;
            }
            costs[nextIndex] = cost;
            parentEdges[nextIndex] = edge;
            queue.push(nextIndex, cost);
        }
    }
    return { costs, parentEdges };
}
