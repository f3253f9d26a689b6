import { sort } from 'd3-array';
import { z } from 'zod';

import { getTatraDate, MINUTE_MS } from '../calendar/tatraTime';
import { computeDistanceM } from '../geo/geometry';
import type { LocationFix } from '../location/locationFix';
import { getRoutePosition } from '../profile/routePosition';
import type { ComputedRoute } from '../routing/types';
import {
    advanceCandidates,
    type Candidate,
    candidateSchema,
    MAX_BACKTRACK_M,
    promoteCandidate,
    START_CANDIDATE,
} from './matchCandidates';
import { findRouteProjections } from './routeProjection';

export const OFF_ROUTE_DISTANCE_M = 75;
const OFF_ROUTE_FIX_COUNT = 3;
/** A fix whose accuracy circle comes this close to the route does not count as off it. */
const ACCURACY_CIRCLE_CLEARANCE_M = 40;
/** Below `OFF_ROUTE_DISTANCE_M`, so that walking along that limit does not repeat the alert. */
const REJOIN_DISTANCE_M = 50;
const FINISH_DISTANCE_M = 30;
/** A fix on the route and this far from its end revokes a finish. */
const RESUME_DISTANCE_M = 150;
/** Below `MAX_BACKTRACK_M`, at which the alert begins, so that jitter does not repeat it. */
const WRONG_WAY_RESET_M = 100;
/** A gap this long that includes midnight is taken for a night's rest. */
const MIN_OVERNIGHT_GAP_MIN = 3 * 60;
const SAME_POSITION_RADIUS_M = 5;
const MIN_PASS_SEPARATION_M = 100;

export const hikeProgressSchema = z.object({
    /** The best one first. */
    candidates: z.array(candidateSchema).min(1),
    /** The time of the last fix on the route. */
    matchedAtMs: z.number().nullable(),
    finishedAtMs: z.number().nullable(),
    offRouteFixCount: z.int(),
    /** True while the hiker walks against the route's direction, and no other pass explains it. */
    isWrongWay: z.boolean(),
});

export type HikeProgress = z.infer<typeof hikeProgressSchema>;

export const INITIAL_PROGRESS: HikeProgress = {
    candidates: [START_CANDIDATE],
    matchedAtMs: null,
    finishedAtMs: null,
    offRouteFixCount: 0,
    isWrongWay: false,
};

export function getMatchedDistanceM(progress: HikeProgress): number {
    return progress.candidates[0].distanceM;
}

export function isOffRoute(progress: HikeProgress): boolean {
    return progress.offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

/** Null for the first fix and after a night. */
function computeElapsedMin({ matchedAtMs }: HikeProgress, timestampMs: number): number | null {
    if (matchedAtMs === null) {
        return null;
    }
    const elapsedMin = (timestampMs - matchedAtMs) / MINUTE_MS;
    const isOvernight =
        elapsedMin >= MIN_OVERNIGHT_GAP_MIN &&
        getTatraDate(matchedAtMs) !== getTatraDate(timestampMs);
    return isOvernight ? null : elapsedMin;
}

function matchFix(route: ComputedRoute, progress: HikeProgress, fix: LocationFix): HikeProgress {
    const { accuracyM, timestampMs } = fix;
    const radiusM = isOffRoute(progress)
        ? REJOIN_DISTANCE_M
        : Math.max(OFF_ROUTE_DISTANCE_M, accuracyM + ACCURACY_CIRCLE_CLEARANCE_M);
    const projections = findRouteProjections(route.steps, fix, radiusM);
    if (projections.length === 0) {
        return { ...progress, offRouteFixCount: progress.offRouteFixCount + 1 };
    }
    const candidates = advanceCandidates(progress.candidates, {
        projections,
        accuracyM,
        routeDistanceM: route.totals.distanceM,
        elapsedMin: computeElapsedMin(progress, timestampMs),
    });
    const [{ distanceM, backtrackM }] = candidates;
    const wrongWayLimitM = progress.isWrongWay ? WRONG_WAY_RESET_M : MAX_BACKTRACK_M;
    return {
        candidates,
        matchedAtMs: timestampMs,
        finishedAtMs: route.totals.distanceM - distanceM <= FINISH_DISTANCE_M ? timestampMs : null,
        offRouteFixCount: 0,
        isWrongWay: backtrackM >= wrongWayLimitM && !findOtherPass(route, { candidates }),
    };
}

/**
 * `fix` must be recent and accurate. A finish holds until the hiker walks away along the route:
 * one who only went back to the car still needs guidance and alerts.
 */
export function advanceProgress(
    route: ComputedRoute,
    progress: HikeProgress,
    fix: LocationFix,
): HikeProgress {
    if (progress.finishedAtMs === null) {
        return matchFix(route, progress, fix);
    }
    const finish = getRoutePosition(route.steps, route.totals.distanceM);
    if (computeDistanceM(fix, finish) < RESUME_DISTANCE_M) {
        return progress;
    }
    const resumedProgress = matchFix(route, INITIAL_PROGRESS, fix);
    return resumedProgress.matchedAtMs === null ? progress : resumedProgress;
}

/** Returns the route's next pass over the matched position; after the last pass, the first. */
export function findOtherPass(
    { steps }: ComputedRoute,
    { candidates }: Pick<HikeProgress, 'candidates'>,
): Candidate | undefined {
    const matched = getRoutePosition(steps, candidates[0].distanceM);
    const otherPasses = sort(candidates, (candidate) => candidate.distanceM).filter(
        ({ distanceM }) => {
            const position = getRoutePosition(steps, distanceM);
            return (
                position.stepIndex !== matched.stepIndex &&
                Math.abs(distanceM - matched.distanceM) >= MIN_PASS_SEPARATION_M &&
                computeDistanceM(position, matched) <= SAME_POSITION_RADIUS_M
            );
        },
    );
    return otherPasses.find(({ distanceM }) => distanceM > matched.distanceM) ?? otherPasses.at(0);
}

/** Applies the user's correction, which also revokes a finish. */
export function switchToOtherPass(route: ComputedRoute, progress: HikeProgress): HikeProgress {
    const otherPass = findOtherPass(route, progress);
    if (!otherPass) {
        return progress;
    }
    const candidates = promoteCandidate(progress.candidates, otherPass);
    return { ...progress, candidates, finishedAtMs: null };
}
