import { getPoint } from '../network/lookup';
import type { Traversal } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';
import { runDijkstra, tracePath } from './dijkstra';
import { getGraph, type Graph } from './graph';
import { createTraversalFilter, type Restrictions } from './restrictions';
import type { RouteGoal } from './types';

/** `RoutingOptions` is assignable to it. */
export interface PathOptions extends Restrictions {
    goal: RouteGoal;
}

function searchGraph(
    graph: Graph,
    originIndex: number,
    isTarget: (nodeIndex: number) => boolean,
    options: PathOptions,
): Traversal[] | undefined {
    let targetIndex: number | undefined;
    const parentEdges = runDijkstra(graph, {
        originIndex,
        goal: options.goal,
        isAllowed: createTraversalFilter(options),
        visitNode: (nodeIndex) => {
            targetIndex = isTarget(nodeIndex) ? nodeIndex : undefined;
            return targetIndex !== undefined;
        },
    });
    return targetIndex === undefined ? undefined : tracePath(parentEdges, targetIndex).reverse();
}

/** Takes a fully open path if one exists, and otherwise the best path with closures ignored. */
function searchWithClosureFallback(
    graph: Graph,
    fromPointId: string,
    isTarget: (nodeIndex: number) => boolean,
    options: PathOptions,
): Traversal[] | undefined {
    const originIndex = graph.nodeIndexByPointId.get(fromPointId);
    if (originIndex === undefined) {
        return undefined;
    }
    return (
        searchGraph(graph, originIndex, isTarget, options) ??
        searchGraph(graph, originIndex, isTarget, { ...options, tripDate: undefined })
    );
}

/** Returns undefined when no path meets `options`, or either id is not that of a trail point. */
export function findPath(
    network: TrailNetwork,
    fromPointId: string,
    toPointId: string,
    options: PathOptions,
): Traversal[] | undefined {
    const graph = getGraph(network);
    const targetIndex = graph.nodeIndexByPointId.get(toPointId);
    if (targetIndex === undefined) {
        return undefined;
    }
    return searchWithClosureFallback(graph, fromPointId, (index) => index === targetIndex, options);
}

/** Returns the path to the nearest point that `isTarget` accepts: empty if that is the origin. */
export function findPathToNearest(
    network: TrailNetwork,
    fromPointId: string,
    isTarget: (point: Point) => boolean,
    options: PathOptions,
): Traversal[] | undefined {
    const graph = getGraph(network);
    const isTargetNode = (index: number): boolean =>
        isTarget(getPoint(network, graph.pointIds[index]));
    return searchWithClosureFallback(graph, fromPointId, isTargetNode, options);
}
