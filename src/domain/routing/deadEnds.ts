import { memoizeByObject } from '../memoizeByObject';
import type { Graph } from './graph';

/** A best path enters a dead-end branch only to start or end in it. */
export interface DeadEnds {
    /** For each node of a dead-end branch, the next node on the way out. */
    exitIndexByNode: Map<number, number>;
    /** For each node, the number of its edges that are not part of a dead-end branch. */
    throughDegrees: number[];
}

/** Removes nodes of degree 1 until none is left. Ignores directions and restrictions. */
export const getDeadEnds = memoizeByObject(({ edgesByNode }: Graph): DeadEnds => {
    const exitIndexByNode = new Map<number, number>();
    const throughDegrees = edgesByNode.map((edges) => edges.length);
    const pendingIndexes = [...edgesByNode.keys()];
    for (const nodeIndex of pendingIndexes) {
        const exitEdge =
            throughDegrees[nodeIndex] === 1 &&
            edgesByNode[nodeIndex].find((edge) => !exitIndexByNode.has(edge.targetIndex));
        if (exitEdge) {
            exitIndexByNode.set(nodeIndex, exitEdge.targetIndex);
            throughDegrees[nodeIndex] = 0;
            throughDegrees[exitEdge.targetIndex]--;
            pendingIndexes.push(exitEdge.targetIndex);
        }
    }
    return { exitIndexByNode, throughDegrees };
});
