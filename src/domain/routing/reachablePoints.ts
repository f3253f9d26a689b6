import type { Traversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { DEFAULT_PACE_PERCENT } from '../plan/pace';
import { applyPace } from './applyPace';
import { runDijkstra } from './dijkstra';
import { getGraph, getTransposedGraph } from './graph';
import { listReachedIndexes, tracePath } from './pathTree';
import type { RoutingOptions } from './types';

export interface ReachabilityOptions extends Omit<RoutingOptions, 'goal'> {
    /** `outbound` paths start at the origin and `inbound` paths end at it. */
    direction: 'outbound' | 'inbound';
    maxTimeMin: number;
}

export interface ReachablePoint {
    /** Includes the pace, rounded for each step as in a route. */
    timeMin: number;
    /** Returns the traversals in walking order. */
    getPath: () => Traversal[];
}

/**
 * Returns, by point id and nearest first, the quickest paths between the origin and every point
 * within `maxTimeMin`, the origin included. Unlike `findPath`, it never uses a closed section.
 */
export function findReachablePoints(
    network: TrailNetwork,
    originPointId: string,
    options: ReachabilityOptions,
): Map<string, ReachablePoint> {
    const { direction, maxTimeMin, pacePercent = DEFAULT_PACE_PERCENT } = options;
    const graph = direction === 'outbound' ? getGraph(network) : getTransposedGraph(network);
    const reachablePoints = new Map<string, ReachablePoint>();
    const originIndex = graph.nodeIndexByPointId.get(originPointId);
    if (originIndex === undefined) {
        return reachablePoints;
    }

    const maxCost = Math.floor((maxTimeMin * 100) / pacePercent);
    const tree = runDijkstra(graph, {
        originIndex,
        goal: 'quickest',
        restrictions: options,
        maxCost,
    });

    const timesMin = new Int32Array(graph.pointIds.length);
    for (const nodeIndex of listReachedIndexes(tree)) {
        const edge = tree.parentEdges[nodeIndex];
        const timeMin = edge
            ? timesMin[edge.sourceIndex] + applyPace(edge.timeMin, pacePercent)
            : 0;
        timesMin[nodeIndex] = timeMin;
        if (timeMin <= maxTimeMin) {
            const getPath = (): Traversal[] => {
                const traversals = tracePath(tree.parentEdges, nodeIndex);
                return direction === 'outbound' ? traversals.reverse() : traversals;
            };
            reachablePoints.set(graph.pointIds[nodeIndex], { timeMin, getPath });
        }
    }
    return reachablePoints;
}
