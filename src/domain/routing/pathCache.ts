import { memoizeByObject } from '../memoizeByObject';
import type { Traversal } from '../network/traversal';
import { type DijkstraQuery, runDijkstra } from './dijkstra';
import type { Graph } from './graph';
import { getParkRuleKey } from './legalEdges';
import { tracePath } from './pathTree';
import { createTraversalFilter, hasUserConstraint } from './restrictions';

/** Several times the searches of the largest plan: its route, its detours and the other goal. */
export const MAX_ENTRY_COUNT = 1000;

/** Null records that no path exists. */
export const getPathCache = memoizeByObject(
    (_graph: Graph) => new Map<string, readonly Traversal[] | null>(),
);

/**
 * Runs each distinct search once, so that an edit routes only the legs that it changes. Dates with
 * the same closures share an entry. The oldest entry is evicted first.
 */
export function findCachedPath(
    graph: Graph,
    query: DijkstraQuery & { targetIndex: number },
): readonly Traversal[] | undefined {
    const { originIndex, targetIndex, goal, restrictions } = query;

    const cache = getPathCache(graph);
    const legKey = `${originIndex} ${targetIndex} ${goal} ${getParkRuleKey(graph, restrictions)}`;
    let key = legKey;
    if (hasUserConstraint(restrictions)) {
        // A constraint only removes edges, so a best path that meets it is still the best.
        const unconstrainedPath = cache.get(legKey);
        if (unconstrainedPath?.every(createTraversalFilter(restrictions))) {
            return unconstrainedPath;
        }
        key = JSON.stringify([legKey, restrictions.maxDifficulty, restrictions.avoidedSectionIds]);
    }

    let path = cache.get(key);
    if (path === undefined) {
        const { parentEdges } = runDijkstra(graph, query);
        path = parentEdges[targetIndex] ? tracePath(parentEdges, targetIndex).reverse() : null;
        if (cache.size === MAX_ENTRY_COUNT) {
            const [oldestKey] = cache.keys();
            cache.delete(oldestKey);
        }
        cache.set(key, path);
    }
    return path ?? undefined;
}
