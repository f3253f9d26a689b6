import {
    findPathsWithin,
    followTrail,
    getEndNode,
    reverseEdges,
    type GraphEdge,
    type GraphNode,
    type GraphPath,
} from '../graph/trailGraph';
import { isKeyNode, MERGE_RADIUS_M } from '../points/selectSites';

export interface TracedSection {
    fromSiteIndex: number;
    toSiteIndex: number;
    /** The whole path from site to site. */
    edges: GraphEdge[];
    /** `edges` without the few metres between a site and its merged forks, which sections share. */
    ownEdges: GraphEdge[];
}

interface SiteConnection {
    siteIndex: number;
    pathFromSite: GraphPath;
}

/** A shorter path from a point back to itself is a variant round a hut or a square. */
const MAX_IGNORED_LOOP_M = 400;

/** Connects each site, and each key node merged into one, to its nearest site. */
function connectToSites(siteNodes: readonly GraphNode[]): Map<GraphNode, SiteConnection> {
    const connections = new Map<GraphNode, SiteConnection>();
    siteNodes.forEach((siteNode, siteIndex) => {
        for (const [node, pathFromSite] of findPathsWithin(siteNode, MERGE_RADIUS_M)) {
            const bestLengthM = connections.get(node)?.pathFromSite.lengthM ?? Infinity;
            if ((node === siteNode || isKeyNode(node)) && pathFromSite.lengthM < bestLengthM) {
                connections.set(node, { siteIndex, pathFromSite });
            }
        }
    });
    return connections;
}

/** Returns each trail between two neighbouring sites once. */
export function traceSections(siteNodes: readonly GraphNode[]): TracedSection[] {
    const connections = connectToSites(siteNodes);
    const visitedEdges = new Set<GraphEdge>();
    const sections: TracedSection[] = [];
    for (const [node, start] of connections) {
        for (const firstEdge of node.edges.filter((edge) => !visitedEdges.has(edge))) {
            const path = followTrail(firstEdge, (next) => connections.has(next));
            visitedEdges.add(reverseEdges(path.edges)[0]);
            const end = connections.get(getEndNode(path));
            if (end && end.siteIndex !== start.siteIndex) {
                sections.push({
                    fromSiteIndex: start.siteIndex,
                    toSiteIndex: end.siteIndex,
                    edges: [
                        ...start.pathFromSite.edges,
                        ...path.edges,
                        ...reverseEdges(end.pathFromSite.edges),
                    ],
                    ownEdges: path.edges,
                });
            } else if (path.lengthM > MAX_IGNORED_LOOP_M) {
                const { lat, lon } = path.edges[Math.floor(path.edges.length / 2)].to;
                throw new Error(`The loop through ${lat},${lon} needs a row in trail-points.csv`);
            }
        }
    }
    return sections;
}

export function reverseTracedSection(section: TracedSection): TracedSection {
    return {
        fromSiteIndex: section.toSiteIndex,
        toSiteIndex: section.fromSiteIndex,
        edges: reverseEdges(section.edges),
        ownEdges: reverseEdges(section.ownEdges),
    };
}
