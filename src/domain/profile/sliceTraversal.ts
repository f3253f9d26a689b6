import type { Vertex } from '../geo/geometry';
import type { Traversal } from '../network/traversal';
import { getRouteGeometry } from './routeGeometry';
import { getRoutePosition } from './routePosition';

/**
 * Returns the part of `traversal` between two distances from its start, with whole-number figures.
 * The point ids and the section's id stay. Of the section's own fields only `distanceM` and
 * `geometry` describe the part, so read times, ascent and descent from the result itself.
 */
export function sliceTraversal(
    traversal: Traversal,
    fromDistanceM: number,
    toDistanceM = traversal.section.distanceM,
): Traversal {
    const steps = [traversal];
    const start = getRoutePosition(steps, fromDistanceM);
    const end = getRoutePosition(steps, toDistanceM);
    const innerVertices = getRouteGeometry(steps).filter(
        ({ distanceM }) => distanceM > start.distanceM && distanceM < end.distanceM,
    );
    const geometry = [start, ...innerVertices, end].map(({ lat, lon, elevationM }): Vertex => [
        lat,
        lon,
        Math.round(elevationM),
    ]);
    const riseM = Math.round(end.elevationM) - Math.round(start.elevationM);
    const ascentM = Math.max(Math.round(end.ascentM - start.ascentM), riseM);
    return {
        ...traversal,
        section: {
            ...traversal.section,
            distanceM: Math.max(1, Math.round(end.distanceM - start.distanceM)),
            geometry: traversal.isForward ? geometry : geometry.reverse(),
        },
        timeMin: Math.round(end.timeMin - start.timeMin),
        isTimeEstimated: true,
        ascentM,
        descentM: ascentM - riseM,
    };
}
