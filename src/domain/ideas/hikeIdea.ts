import type { Point, Section, TrailNetwork } from '../network/types';
import { computeRoute } from '../routing/computeRoute';
import type { ComputedRoute, RouteGoal, RoutingOptions } from '../routing/types';
import type { ClassicId } from './classicHikes';

/** The waypoints of every idea are chosen for this goal. The other one can give another hike. */
export const IDEA_GOAL: RouteGoal = 'quickest';

export interface HikeIdea {
    /** Absent for a suggestion. */
    classicId?: ClassicId;
    /** The point that the picture marks, and that a suggestion is named for. */
    destination: Point;
    route: ComputedRoute;
    /** Planning mode computes `route` from `route.pointIds` and these options. */
    options: RoutingOptions;
    /**
     * The sections that are closed on the requested date. If there are any, `options.tripDate` is
     * the first open date, because a route around the closure would be another hike.
     */
    closedSections: Section[];
}

/** Throws unless a path that meets `ideaOptions` connects `pointIds`. */
export function createHikeIdea(
    network: TrailNetwork,
    destination: Point,
    pointIds: readonly string[],
    ideaOptions: Omit<RoutingOptions, 'goal'>,
): HikeIdea {
    const options = { ...ideaOptions, goal: IDEA_GOAL };
    const result = computeRoute(network, pointIds, options);
    if (result.status === 'failed') {
        throw new Error(`pointIds [${pointIds.join(', ')}] have no route`);
    }
    return { destination, route: result.route, options, closedSections: [] };
}
