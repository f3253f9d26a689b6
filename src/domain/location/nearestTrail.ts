import { computeDisplacement, type Displacement } from '../geo/compass';
import type { LatLon } from '../geo/geometry';
import { findNearestSection, type NearestSection } from '../network/nearestSection';
import { createTraversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { getRoutePosition } from '../profile/routePosition';

export interface NearestTrail extends Pick<NearestSection, 'section' | 'offsetM'> {
    /** From the given position to the trail. */
    displacement: Displacement;
    elevationM: number;
}

/** Returns undefined when no trail passes within `maxDistanceM` of `position`. */
export function findNearestTrail(
    network: TrailNetwork,
    position: LatLon,
    maxDistanceM: number,
): NearestTrail | undefined {
    const nearest = findNearestSection(network, position, maxDistanceM);
    if (!nearest) {
        return undefined;
    }
    const { section, offsetM } = nearest;
    const trailPosition = getRoutePosition([createTraversal(section, true)], offsetM);
    const displacement = computeDisplacement(position, trailPosition);
    return { section, offsetM, displacement, elevationM: trailPosition.elevationM };
}
