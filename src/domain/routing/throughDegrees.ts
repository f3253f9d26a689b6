import { memoizeByObject } from '../memoizeByObject';
import type { Graph } from './graph';

/**
 * Returns each node's degree after nodes of degree 1 are removed until none is left: 0 in a dead-end
 * branch, 2 in a chain and more at a fork. Ignores directions and restrictions.
 */
export const getThroughDegrees = memoizeByObject(({ edgesByNode }: Graph): number[] => {
    const degrees = edgesByNode.map((edges) => edges.length);
    const pendingIndexes = [...edgesByNode.keys()];
    for (const nodeIndex of pendingIndexes) {
        const exitEdge =
            degrees[nodeIndex] === 1 &&
            edgesByNode[nodeIndex].find((edge) => degrees[edge.targetIndex] > 0);
        if (exitEdge) {
            degrees[nodeIndex] = 0;
            degrees[exitEdge.targetIndex]--;
            pendingIndexes.push(exitEdge.targetIndex);
        }
    }
    return degrees;
});
