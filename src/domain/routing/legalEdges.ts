import { groups } from 'd3-array';

import { memoizeByObject } from '../memoizeByObject';
import { isSectionClosed } from '../network/closure';
import type { Graph, GraphEdge } from './graph';
import { createTraversalFilter, type Restrictions } from './restrictions';

/** One section for each distinct closure period. */
const getClosureSamples = memoizeByObject(({ edgesByNode }: Graph) => {
    const sections = edgesByNode.flat().map((edge) => edge.traversal.section);
    return groups(sections, ({ seasonalClosure }) => JSON.stringify(seasonalClosure)).map(
        ([, [section]]) => section,
    );
});

const getEdgeCache = memoizeByObject((_graph: Graph) => new Map<string, GraphEdge[][]>());

/** Equal for any two `restrictions` under which the same one-way rules and closures apply. */
export function getParkRuleKey(
    graph: Graph,
    { isOneWayIgnored = false, tripDate }: Restrictions,
): string {
    const closedFlags = getClosureSamples(graph).map(
        (section) => tripDate !== undefined && isSectionClosed(section, tripDate),
    );
    return [isOneWayIgnored, ...closedFlags].join();
}

/**
 * Returns, for each node, the edges that one-way rules and closures leave. Dates with the same
 * closures share a cache entry, so a network has only a few.
 */
export function getLegalEdges(
    graph: Graph,
    { isOneWayIgnored, tripDate }: Restrictions,
): GraphEdge[][] {
    const cacheKey = getParkRuleKey(graph, { isOneWayIgnored, tripDate });
    const cache = getEdgeCache(graph);
    let edgesByNode = cache.get(cacheKey);
    if (!edgesByNode) {
        const isAllowed = createTraversalFilter({ isOneWayIgnored, tripDate });
        edgesByNode = graph.edgesByNode.map((edges) =>
            edges.filter((edge) => isAllowed(edge.traversal)),
        );
        cache.set(cacheKey, edgesByNode);
    }
    return edgesByNode;
}
