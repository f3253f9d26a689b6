import { getPoint } from '../network/lookup';
import type { Traversal } from '../network/traversal';
import type { Point, TrailNetwork } from '../network/types';
import { runDijkstra } from './dijkstra';
import { getGraph } from './graph';
import { findCachedPath } from './pathCache';
import { listReachedIndexes, tracePath } from './pathTree';
import type { Restrictions } from './restrictions';
import type { RouteGoal } from './types';

/** In minutes or metres. Most searches for the nearest point of a type end within this cost. */
const NEARBY_COSTS: Record<RouteGoal, number> = { quickest: 8 * 60, shortest: 20_000 };

/** `RoutingOptions` is assignable to it. */
export interface PathOptions extends Restrictions {
    goal: RouteGoal;
}

/** Takes a fully open path if one exists, and otherwise the best path with closures ignored. */
function searchWithClosureFallback(
    restrictions: Restrictions,
    searchPath: (restrictions: Restrictions) => readonly Traversal[] | undefined,
): readonly Traversal[] | undefined {
    if (restrictions.tripDate === undefined) {
        return searchPath(restrictions);
    }
    return searchPath(restrictions) ?? searchPath({ ...restrictions, tripDate: undefined });
}

/** Returns undefined when no path meets `options`, or either id is not that of a trail point. */
export function findPath(
    network: TrailNetwork,
    fromPointId: string,
    toPointId: string,
    options: PathOptions,
): readonly Traversal[] | undefined {
    const graph = getGraph(network);
    const originIndex = graph.nodeIndexByPointId.get(fromPointId);
    const targetIndex = graph.nodeIndexByPointId.get(toPointId);
    if (originIndex === undefined || targetIndex === undefined) {
        return undefined;
    }
    if (originIndex === targetIndex) {
        return [];
    }
    return searchWithClosureFallback(options, (restrictions) =>
        findCachedPath(graph, { originIndex, targetIndex, goal: options.goal, restrictions }),
    );
}

/** Returns the path to the nearest point that `isTarget` accepts: empty if that is the origin. */
export function findPathToNearest(
    network: TrailNetwork,
    fromPointId: string,
    isTarget: (point: Point) => boolean,
    options: PathOptions,
): readonly Traversal[] | undefined {
    const graph = getGraph(network);
    const originIndex = graph.nodeIndexByPointId.get(fromPointId);
    if (originIndex === undefined) {
        return undefined;
    }
    const searchWithinCost = (
        restrictions: Restrictions,
        maxCost: number,
    ): readonly Traversal[] | undefined => {
        const tree = runDijkstra(graph, { originIndex, goal: options.goal, restrictions, maxCost });
        const targetIndex = listReachedIndexes(tree).find((nodeIndex) =>
            isTarget(getPoint(network, graph.pointIds[nodeIndex])),
        );
        return targetIndex === undefined
            ? undefined
            : tracePath(tree.parentEdges, targetIndex).reverse();
    };
    return searchWithClosureFallback(
        options,
        (restrictions) =>
            searchWithinCost(restrictions, NEARBY_COSTS[options.goal]) ??
            searchWithinCost(restrictions, Infinity),
    );
}
