import { getVertexPosition, type PlanarPoint, projectToMeters } from '../geo/geometry';
import { memoizeByObject } from '../memoizeByObject';
import type { Graph } from './graph';

/** Keeps the bound strictly below every real distance, so that paths of equal length are compared. */
const STRICTNESS_FACTOR = 0.999;

/** Node positions, scaled so that every section is longer than the line between its ends. */
const getScaledPositions = memoizeByObject(({ edgesByNode }: Graph): PlanarPoint[] => {
    const positions = edgesByNode.map(([{ traversal }]) => {
        const { geometry } = traversal.section;
        const vertex = geometry[traversal.isForward ? 0 : geometry.length - 1];
        return projectToMeters(getVertexPosition(vertex));
    });
    let minLengthRatio = 1;
    for (const { sourceIndex, targetIndex, distanceM } of edgesByNode.flat()) {
        const source = positions[sourceIndex];
        const target = positions[targetIndex];
        const straightDistanceM = Math.hypot(target.x - source.x, target.y - source.y);
        minLengthRatio = Math.min(minLengthRatio, distanceM / straightDistanceM);
    }
    const scale = STRICTNESS_FACTOR * minLengthRatio;
    return positions.map(({ x, y }) => ({ x: scale * x, y: scale * y }));
});

/** Returns the A* heuristic: a lower bound on the metres from a node to `targetIndex`. */
export function createDistanceHeuristic(
    graph: Graph,
    targetIndex: number,
): (nodeIndex: number) => number {
    const positions = getScaledPositions(graph);
    const target = positions[targetIndex];
    return (nodeIndex) => {
        const eastM = positions[nodeIndex].x - target.x;
        const northM = positions[nodeIndex].y - target.y;
        return Math.sqrt(eastM * eastM + northM * northM);
    };
}
