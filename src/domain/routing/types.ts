import type { Traversal } from '../network/traversal';
import type { Difficulty } from '../network/types';

export const ROUTE_GOALS = ['quickest', 'shortest'] as const;
export type RouteGoal = (typeof ROUTE_GOALS)[number];

export const MAX_WAYPOINT_COUNT = 20;

export interface RoutingOptions {
    goal: RouteGoal;
    /** `YYYY-MM-DD`. Decides which sections are closed. */
    tripDate: string;
    maxDifficulty?: Difficulty;
    avoidedSectionIds?: readonly string[];
    /** Scales the listed times; 100 when absent. It does not affect which path is chosen. */
    pacePercent?: number;
}

/** The path between two consecutive waypoints. `direction[i]` is true when forward. */
export interface RouteLeg {
    fromPointId: string;
    toPointId: string;
    sectionIds: string[];
    direction: boolean[];
}

/** One row of the listing. Its `timeMin` includes the pace and is a whole number. */
export interface RouteStep extends Traversal {
    legIndex: number;
    /** Distance from the start of the route to the start of this step. */
    startDistanceM: number;
    /** Walking time from the start of the route to the start of this step. */
    startTimeMin: number;
    /** Under a seasonal closure on the trip date. */
    isClosed: boolean;
}

export interface RouteTotals {
    timeMin: number;
    /** True when the time of any step is estimated. */
    isTimeEstimated: boolean;
    distanceM: number;
    ascentM: number;
    descentM: number;
    minElevationM: number;
    maxElevationM: number;
    altitudeDifferenceM: number;
    difficulty: Difficulty;
}

export interface ComputedRoute {
    pointIds: readonly string[];
    legs: RouteLeg[];
    steps: RouteStep[];
    totals: RouteTotals;
}

/** A user option that excludes sections from routing. */
export type RouteConstraint = 'maxDifficulty' | 'avoidedSections';

export interface RouteFailure {
    fromPointId: string;
    toPointId: string;
    /** The options to lift for a path to exist. Empty when no trail connects the two points. */
    blockingConstraints: RouteConstraint[];
    /** The lowest `maxDifficulty` that gives a path, when that option blocks the leg. */
    requiredDifficulty?: Difficulty;
}

export type RouteResult =
    { status: 'found'; route: ComputedRoute } | { status: 'failed'; failure: RouteFailure };
