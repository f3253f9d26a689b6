import { z } from 'zod';

import { findPoint } from '../network/lookup';
import type { TrailNetwork } from '../network/types';
import { planOptionsSchema, type RoutePlan } from '../plan/routePlan';
import { removeConsecutiveDuplicates } from '../plan/waypoints';
import { MAX_WAYPOINT_COUNT, ROUTE_GOALS } from '../routing/types';

/** In Unicode code points, after trimming. */
export const MAX_ROUTE_NAME_LENGTH = 60;

/** ISO 8601, in UTC, with an offset or with no time zone. */
export const timestampSchema = z.iso.datetime({ offset: true, local: true });

/** Validates a route in storage and in a backup file. The name form picks `name` from it. */
export const savedRouteSchema = z.object({
    /** A UUID of any version. */
    id: z.guid(),
    name: z.string().trim().min(1).max(MAX_ROUTE_NAME_LENGTH),
    goal: z.enum(ROUTE_GOALS),
    pointIds: z.array(z.string()).min(2).max(MAX_WAYPOINT_COUNT),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    ...planOptionsSchema.shape,
});

export type SavedRoute = z.infer<typeof savedRouteSchema>;

export function getRoutePlan(route: SavedRoute): RoutePlan {
    const { id, name, createdAt, updatedAt, pointIds, goal, ...options } = route;
    // An imported route can repeat a point consecutively, which planning mode does not allow.
    return { pointIds: removeConsecutiveDuplicates(pointIds), goal, options };
}

/** Returns undefined when `route.tripDate` is absent or before `today`. */
export function getUpcomingTripDate({ tripDate }: SavedRoute, today: string): string | undefined {
    return tripDate !== undefined && tripDate >= today ? tripDate : undefined;
}

export function hasMissingPoint(network: TrailNetwork, { pointIds }: SavedRoute): boolean {
    return pointIds.some((pointId) => !findPoint(network, pointId));
}
