import { range } from 'd3-array';
import FlatQueue from 'flatqueue';

import type { Traversal } from '../network/traversal';
import type { Graph, GraphEdge } from './graph';
import { createTraversalFilter, hasUserConstraint, type Restrictions } from './restrictions';
import type { RouteGoal } from './types';

const MAX_INT32 = 2 ** 31 - 1;

/** For each reached node except the origin, the last edge of the best path to it. */
export type ParentEdges = readonly (GraphEdge | undefined)[];

export interface DijkstraQuery {
    originIndex: number;
    goal: RouteGoal;
    restrictions: Restrictions;
    /** Ends the search at this node. Only the path to it is then final. */
    targetIndex?: number;
    /** Nodes that cost more stay unreached. */
    maxCost?: number;
}

export interface PathTree {
    /** Minutes or metres, by the goal. */
    costs: Int32Array;
    parentEdges: ParentEdges;
}

/** Returns the traversals between the origin and `nodeIndex`, the one at `nodeIndex` first. */
export function tracePath(parentEdges: ParentEdges, nodeIndex: number): Traversal[] {
    const traversals: Traversal[] = [];
    for (let edge = parentEdges[nodeIndex]; edge; edge = parentEdges[edge.sourceIndex]) {
        traversals.push(edge.traversal);
    }
    return traversals;
}

/** Returns the origin and then the other reached nodes, in order of cost. */
export function listReachedIndexes({ costs, parentEdges }: PathTree): number[] {
    return range(costs.length)
        .filter((nodeIndex) => costs[nodeIndex] === 0 || parentEdges[nodeIndex] !== undefined)
        .sort((a, b) => costs[a] - costs[b]);
}

function sumAscentM(parentEdges: ParentEdges, lastEdge: GraphEdge | undefined): number {
    let ascentM = 0;
    for (let edge = lastEdge; edge; edge = parentEdges[edge.sourceIndex]) {
        ascentM += edge.traversal.ascentM;
    }
    return ascentM;
}

/** Compares the path that ends with `edge` to the known path of equal cost to the same node. */
function isPreferredOnTie(parentEdges: ParentEdges, edge: GraphEdge): boolean {
    const knownEdge = parentEdges[edge.targetIndex];
    if (!knownEdge || knownEdge === edge) {
        return false;
    }
    const addedAscentM = sumAscentM(parentEdges, edge) - sumAscentM(parentEdges, knownEdge);
    return (addedAscentM || edge.sectionIndex - knownEdge.sectionIndex) < 0;
}

/** Times and distances must be positive integers. */
export function runDijkstra({ edgesByNode }: Graph, query: DijkstraQuery): PathTree {
    const { originIndex, targetIndex, restrictions, maxCost = Infinity } = query;
    const isQuickest = query.goal === 'quickest';
    const isAllowed = createTraversalFilter(restrictions);
    const isEveryEdgeChecked = hasUserConstraint(restrictions);

    const costs = new Int32Array(edgesByNode.length).fill(Math.min(maxCost + 1, MAX_INT32));
    const parentEdges = new Array<GraphEdge | undefined>(edgesByNode.length);
    const queue = new FlatQueue<number>();
    // Nodes with at most one onward edge need no ordering, so they bypass the costly queue.
    const passThroughIndexes: number[] = [];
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
            if ((edge.hasParkRule || isEveryEdgeChecked) && !isAllowed(edge.traversal)) {
                continue;
            }
            if (cost === knownCost && !isPreferredOnTie(parentEdges, edge)) {
                continue;
            }
            costs[nextIndex] = cost;
            parentEdges[nextIndex] = edge;
            if (edgesByNode[nextIndex].length > 2 || nextIndex === targetIndex) {
                queue.push(nextIndex, cost);
            } else {
                passThroughIndexes.push(nextIndex);
            }
        }
        nodeIndex = passThroughIndexes.length > 0 ? passThroughIndexes.pop() : queue.pop();
    }
    return { costs, parentEdges };
}
