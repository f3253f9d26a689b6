import { sort } from 'd3-array';

import type { RoutePlan } from '../plan/routePlan';
import { getUpcomingTripDate, type SavedRoute } from './savedRoute';

export interface NamedPlan extends Pick<SavedRoute, 'id' | 'name'> {
    plan: RoutePlan;
}

/** Appends a route, or replaces the one with the same `id` and keeps its `createdAt`. */
export function upsertRoute(
    routes: readonly SavedRoute[],
    { id, name, plan }: NamedPlan,
    timestamp: string,
): SavedRoute[] {
    const existingRoute = routes.find((route) => route.id === id);
    const newRoute: SavedRoute = {
        id,
        name,
        goal: plan.goal,
        pointIds: plan.pointIds,
        createdAt: existingRoute?.createdAt ?? timestamp,
        updatedAt: timestamp,
        ...plan.options,
    };
    return existingRoute
        ? routes.map((route) => (route === existingRoute ? newRoute : route))
        : [...routes, newRoute];
}

/** Appends `importedRoutes`. One whose id an earlier route of either list has gets a new id. */
export function mergeRoutes(
    routes: readonly SavedRoute[],
    importedRoutes: readonly SavedRoute[],
    createUuid: () => string,
): SavedRoute[] {
    const usedIds = new Set(routes.map((route) => route.id));
    const addedRoutes = importedRoutes.map((route) => {
        let { id } = route;
        while (usedIds.has(id)) {
            id = createUuid();
        }
        usedIds.add(id);
        return { ...route, id };
    });
    return [...routes, ...addedRoutes];
}

/** Upcoming trips come first, by ascending date. The rest follow by descending `updatedAt`. */
export function sortRoutes(routes: readonly SavedRoute[], today: string): SavedRoute[] {
    // d3 sorts an undefined key last.
    return sort(
        routes,
        (route) => getUpcomingTripDate(route, today),
        (route) => -Date.parse(route.updatedAt),
    );
}
