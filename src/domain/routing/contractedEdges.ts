import { memoizeByObject } from '../memoizeByObject';
import type { Graph, GraphEdge } from './graph';
import { getThroughDegrees } from './throughDegrees';

/** A node with a higher through degree is a fork. */
const CHAIN_DEGREE = 2;

function joinEdges(previousEdge: GraphEdge, edge: GraphEdge): GraphEdge {
    return {
        sectionIndex: edge.sectionIndex,
        sourceIndex: previousEdge.sourceIndex,
        targetIndex: edge.targetIndex,
        timeMin: previousEdge.timeMin + edge.timeMin,
        distanceM: previousEdge.distanceM + edge.distanceM,
        traversal: edge.traversal,
        previousEdge,
    };
}

/** Extends each edge of a fork to the next fork, or drops it if it leads to none. */
function contractChains(graph: Graph, legalEdges: GraphEdge[][]): GraphEdge[][] {
    const degrees = getThroughDegrees(graph);
    const extendToFork = (edge: GraphEdge): GraphEdge | undefined => {
        if (degrees[edge.targetIndex] > CHAIN_DEGREE) {
            return edge;
        }
        const nextEdge = legalEdges[edge.targetIndex].find(
            ({ sectionIndex, targetIndex }) =>
                sectionIndex !== edge.sectionIndex && degrees[targetIndex] > 0,
        );
        return nextEdge && extendToFork(joinEdges(edge, nextEdge));
    };
    return legalEdges.map((edges, nodeIndex) =>
        degrees[nodeIndex] > CHAIN_DEGREE
            ? edges.flatMap((edge) => extendToFork(edge) ?? [])
            : edges,
    );
}

const getMemoizedContraction = memoizeByObject((graph: Graph) =>
    memoizeByObject((legalEdges: GraphEdge[][]) => contractChains(graph, legalEdges)),
);

/**
 * Returns `legalEdges` with each chain between two forks as one edge, and no edge from a fork into
 * a dead-end branch. The forks around `targetIndex` keep their edges, so that it stays reachable.
 */
export function getContractedEdges(
    graph: Graph,
    legalEdges: GraphEdge[][],
    targetIndex: number,
): GraphEdge[][] {
    const degrees = getThroughDegrees(graph);
    const edgesByNode = getMemoizedContraction(graph)(legalEdges).slice();
    const pendingIndexes = new Set([targetIndex]);
    for (const nodeIndex of pendingIndexes) {
        if (degrees[nodeIndex] > CHAIN_DEGREE) {
            edgesByNode[nodeIndex] = legalEdges[nodeIndex];
        } else {
            graph.edgesByNode[nodeIndex].forEach((edge) => pendingIndexes.add(edge.targetIndex));
        }
    }
    return edgesByNode;
}
