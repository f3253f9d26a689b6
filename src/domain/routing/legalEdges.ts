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

const getClosureKeyCache = memoizeByObject(
    (_graph: Graph) => new Map<string | undefined, string>(),
);
const getEdgeCache = memoizeByObject((_graph: Graph) => new Map<string, GraphEdge[][]>());

/** Equal for any two `restrictions` under which the same one-way rules and closures apply. */
export function getParkRuleKey(
    graph: Graph,
    { isOneWayIgnored = false, tripDate }: Restrictions,
): string {
    const cache = getClosureKeyCache(graph);
    let closureKey = cache.get(tripDate);
    if (closureKey === undefined) {
        closureKey = getClosureSamples(graph)
            .map((section) => Number(tripDate !== undefined && isSectionClosed(section, tripDate)))
            .join('');
        cache.set(tripDate, closureKey);
    }
    return `${isOneWayIgnored} ${closureKey}`;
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
