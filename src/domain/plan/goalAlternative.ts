import type { TrailNetwork } from '../network/types';
import { computeRoute } from '../routing/computeRoute';
import type { ComputedRoute, RouteGoal, RouteTotals, RoutingOptions } from '../routing/types';

export interface GoalAlternative {
    goal: RouteGoal;
    totals: RouteTotals;
}

/** Routes the same waypoints with the other goal. Returns null when time and distance are equal. */
export function findGoalAlternative(
    network: TrailNetwork,
    route: ComputedRoute,
    options: RoutingOptions,
): GoalAlternative | null {
    const goal = options.goal === 'quickest' ? 'shortest' : 'quickest';
    const result = computeRoute(network, route.pointIds, { ...options, goal });
    if (result.status === 'failed') {
        return null;
    }
    const { totals } = result.route;
    const isEqual =
        totals.timeMin === route.totals.timeMin && totals.distanceM === route.totals.distanceM;
    return isEqual ? null : { goal, totals };
}
