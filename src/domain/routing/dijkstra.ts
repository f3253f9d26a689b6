import FlatQueue from 'flatqueue';

import type { Traversal } from '../network/traversal';
import type { Graph, GraphEdge } from './graph';
import type { RouteGoal } from './types';

const UNREACHED_COST = 2 ** 31 - 1;

/** For each reached node except the origin, the last edge of the best path to it. */
export type ParentEdges = readonly (GraphEdge | undefined)[];

export interface DijkstraQuery {
    originIndex: number;
    goal: RouteGoal;
    isAllowed: (traversal: Traversal) => boolean;
    /** Called once for each reachable node, in order of cost. Returning true ends the search. */
    visitNode: (nodeIndex: number, cost: number) => boolean;
}

/** Returns the traversals between the origin and `nodeIndex`, the one at `nodeIndex` first. */
export function tracePath(parentEdges: ParentEdges, nodeIndex: number): Traversal[] {
    const traversals: Traversal[] = [];
    for (let edge = parentEdges[nodeIndex]; edge; edge = parentEdges[edge.sourceIndex]) {
        traversals.push(edge.traversal);
    }
    return traversals;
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
    if (!knownEdge) {
        return false;
    }
    const addedAscentM = sumAscentM(parentEdges, edge) - sumAscentM(parentEdges, knownEdge);
    return (addedAscentM || edge.sectionIndex - knownEdge.sectionIndex) < 0;
}

/** Times and distances must be positive integers. */
export function runDijkstra(
    { edgesByNode }: Graph,
    { originIndex, goal, isAllowed, visitNode }: DijkstraQuery,
): ParentEdges {
    const isQuickest = goal === 'quickest';
    const costs = new Int32Array(edgesByNode.length).fill(UNREACHED_COST);
    const parentEdges = new Array<GraphEdge | undefined>(edgesByNode.length);
    const queue = new FlatQueue<number>();
    costs[originIndex] = 0;
    queue.push(originIndex, 0);

    while (queue.length > 0) {
        const cost = queue.peekValue() as number;
        const nodeIndex = queue.pop() as number;
        // A node is queued again when its cost improves, which leaves a stale entry.
        if (cost > costs[nodeIndex]) {
            continue;
        }
        if (visitNode(nodeIndex, cost)) {
            break;
        }
        const edges = edgesByNode[nodeIndex];
        for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
            const edge = edges[edgeIndex];
            const knownCost = costs[edge.targetIndex];
            if (knownCost <= cost) {
                continue;
            }
            const newCost = cost + (isQuickest ? edge.timeMin : edge.distanceM);
            if (newCost > knownCost || !isAllowed(edge.traversal)) {
                continue;
            }
            if (newCost < knownCost) {
                costs[edge.targetIndex] = newCost;
                parentEdges[edge.targetIndex] = edge;
                queue.push(edge.targetIndex, newCost);
            } else if (isPreferredOnTie(parentEdges, edge)) {
                parentEdges[edge.targetIndex] = edge;
            }
        }
    }
    return parentEdges;
}
