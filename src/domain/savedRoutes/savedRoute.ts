import { z } from 'zod';

import { findPoint } from '../network/lookup';
import type { TrailNetwork } from '../network/types';
import { planOptionsSchema, type RoutePlan } from '../plan/routePlan';
import { removeConsecutiveDuplicates } from '../plan/waypoints';
import { MAX_WAYPOINT_COUNT, ROUTE_GOALS } from '../routing/types';

/** In Unicode code points, after trimming. */
export const MAX_ROUTE_NAME_LENGTH = 60;

const CONTROL_CHARACTERS = /[\x00-\x1f\x7f]+/g;

/** Converts a space separator to `T`, and an offset such as `+0200` to `+02:00`. */
function normalizeTimestamp(timestamp: string): string {
    return timestamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function normalizeName(name: string): string {
    return name.replace(CONTROL_CHARACTERS, ' ').trim();
}

/** ISO 8601, in UTC, with an offset or with no time zone. */
export const timestampSchema = z
    .string()
    .overwrite(normalizeTimestamp)
    .check(z.iso.datetime({ offset: true, local: true }));

/** Validates a route in storage and in a backup file. The name form picks `name` from it. */
export const savedRouteSchema = z.object({
    /** A UUID of any version. */
    id: z.guid(),
    name: z.string().overwrite(normalizeName).min(1).max(MAX_ROUTE_NAME_LENGTH),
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
