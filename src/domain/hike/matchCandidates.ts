import { z } from 'zod';

import type { RouteProjection } from './routeProjection';

// An online Viterbi search over the passes of a route. One unit of cost equals one metre walked
// against the route's direction. docs/route-matching.md explains each constant.

const MAX_BACKWARD_COST = 200;
const MAX_FORWARD_COST = 150;
const SKIPPED_PASS_COST = 30;
/** For a walking time that differs from the elapsed time by the whole elapsed time. */
const TIMING_COST = 100;
const TIMING_TOLERANCE_MIN = 5;
/** A longer gap probably includes a night, so it does not predict the distance walked. */
const MAX_TIMED_GAP_MIN = 8 * 60;
const REST_RADIUS_M = 50;
const DEPARTURE_DISTANCE_M = 500;

/** A position on the route at which the hiker may be. */
export const candidateSchema = z.object({
    distanceM: z.number(),
    timeMin: z.number(),
    /** Of the cheapest sequence of moves that ends here, relative to the best candidate. */
    cost: z.number(),
});

export type Candidate = z.infer<typeof candidateSchema>;

export const START_CANDIDATE: Candidate = { distanceM: 0, timeMin: 0, cost: 0 };

export interface Observation {
    /** In walking order. Must not be empty. */
    projections: readonly RouteProjection[];
    accuracyM: number;
    /** Since the previous observation. Infinity for the first one. */
    elapsedMin: number;
}

function computeTimingCost(walkingTimeMin: number, elapsedMin: number): number {
    const excessMin = Math.max(0, Math.abs(walkingTimeMin - elapsedMin) - TIMING_TOLERANCE_MIN);
    return (TIMING_COST * excessMin) / Math.max(elapsedMin, TIMING_TOLERANCE_MIN);
}

function computeMoveCost(
    from: Candidate,
    to: RouteProjection,
    { projections, elapsedMin }: Observation,
): number {
    const advanceM = to.distanceM - from.distanceM;
    if (advanceM < 0) {
        return Math.min(-advanceM, MAX_BACKWARD_COST);
    }
    if (advanceM <= REST_RADIUS_M) {
        return 0;
    }
    const skippedPass = projections.find(
        ({ distanceM }) =>
            distanceM >= from.distanceM - REST_RADIUS_M && distanceM < to.distanceM - REST_RADIUS_M,
    );
    const skipCost = skippedPass ? SKIPPED_PASS_COST : 0;
    if (elapsedMin > MAX_TIMED_GAP_MIN) {
        const hasJustDeparted =
            skippedPass && skippedPass.distanceM - from.distanceM <= DEPARTURE_DISTANCE_M;
        return hasJustDeparted ? MAX_FORWARD_COST : skipCost;
    }
    const timingCost = computeTimingCost(to.timeMin - from.timeMin, elapsedMin);
    return Math.min(skipCost + timingCost, MAX_FORWARD_COST);
}

/** Returns one candidate for each projection of `observation`, the best one first. */
export function advanceCandidates(
    previousCandidates: readonly Candidate[],
    observation: Observation,
): Candidate[] {
    const candidates = observation.projections
        .map((projection) => {
            const { distanceM, timeMin, deviationM } = projection;
            const pathCosts = previousCandidates.map(
                (previous) => previous.cost + computeMoveCost(previous, projection, observation),
            );
            const deviationCost = Math.max(0, deviationM - observation.accuracyM);
            return { distanceM, timeMin, cost: Math.min(...pathCosts) + deviationCost };
        })
        .sort((first, second) => first.cost - second.cost);
    return candidates.map((candidate) => ({
        ...candidate,
        cost: candidate.cost - candidates[0].cost,
    }));
}

/** Makes `chosen`, an element of `candidates`, the best one by the largest possible margin. */
export function promoteCandidate(candidates: readonly Candidate[], chosen: Candidate): Candidate[] {
    const others = candidates.filter((candidate) => candidate !== chosen);
    return [
        { ...chosen, cost: 0 },
        ...others.map((other) => ({ ...other, cost: MAX_BACKWARD_COST })),
    ];
}
