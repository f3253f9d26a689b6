import type { Traversal } from '../network/traversal';
import type { GraphEdge } from './graph';

/** For each reached node except the origin, the last edge of the best path to it. */
type ParentEdges = readonly (GraphEdge | undefined)[];

export interface PathTree {
    /** Minutes or metres, by the goal. */
    costs: number[];
    parentEdges: ParentEdges;
}

/** Returns the traversals between the origin and `nodeIndex`, the one at `nodeIndex` first. */
export function tracePath(parentEdges: ParentEdges, nodeIndex: number): Traversal[] {
    const traversals: Traversal[] = [];
    for (
        let edge = parentEdges[nodeIndex];
        edge;
        edge = edge.previousEdge ?? parentEdges[edge.sourceIndex]
    ) {
        traversals.push(edge.traversal);
    }
    return traversals;
}

/** Returns the origin and then the other reached nodes, in order of cost. */
export function listReachedIndexes({ costs, parentEdges }: PathTree): number[] {
    const targetIndexes = parentEdges.flatMap((edge) => edge?.targetIndex ?? []);
    return [costs.indexOf(0), ...targetIndexes.sort((a, b) => costs[a] - costs[b])];
}

function sumAscentM(parentEdges: ParentEdges, lastEdge: GraphEdge | undefined): number {
    let ascentM = 0;
    for (let edge = lastEdge; edge; edge = edge.previousEdge ?? parentEdges[edge.sourceIndex]) {
        ascentM += edge.traversal.ascentM;
    }
    return ascentM;
}

/** Compares the path that ends with `edge` to the known path of equal cost to the same node. */
export function isPreferredOnTie(parentEdges: ParentEdges, edge: GraphEdge): boolean {
    const knownEdge = parentEdges[edge.targetIndex];
    if (!knownEdge) {
        return false;
    }
    const addedAscentM = sumAscentM(parentEdges, edge) - sumAscentM(parentEdges, knownEdge);
    return (addedAscentM || edge.sectionIndex - knownEdge.sectionIndex) < 0;
}
