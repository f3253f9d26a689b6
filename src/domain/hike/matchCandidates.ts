import { minIndex } from 'd3-array';
import { z } from 'zod';

import { clamp } from '../interpolation';
import type { RouteProjection } from './routeProjection';

// An online Viterbi search over the passes of a route. One unit of cost equals one metre walked
// against the route's direction. docs/route-matching.md explains each constant.

const MAX_BACKWARD_COST = 200;
const MAX_FORWARD_COST = 150;
const SKIPPED_PASS_COST = 30;
const UNTIMED_SKIPPED_PASS_COST = 60;
/** For a walking time that differs from the elapsed time by the whole elapsed time. */
const TIMING_COST = 100;
const TIMING_TOLERANCE_MIN = 5;
/** A longer move may be a change of pass, or may follow a gap. */
const MAX_SHORT_MOVE_M = 50;
const DEPARTURE_DISTANCE_M = 500;
const FINAL_APPROACH_M = 150;
/** A third of all fixes lie outside their accuracy circle, and few outside twice its radius. */
const ACCURACY_FACTOR = 2;
export const MAX_BACKTRACK_M = 150;

/** A position on the route at which the hiker may be. */
export const candidateSchema = z.object({
    distanceM: z.number(),
    timeMin: z.number(),
    /** Of the cheapest sequence of moves that ends here, relative to the best candidate. */
    cost: z.number(),
    /** The backward distance in that sequence that no later forward move has cancelled. */
    backtrackM: z.number(),
});

export type Candidate = z.infer<typeof candidateSchema>;

export const START_CANDIDATE: Candidate = { distanceM: 0, timeMin: 0, cost: 0, backtrackM: 0 };

interface Observation {
    /** In walking order. Must not be empty. */
    projections: readonly RouteProjection[];
    accuracyM: number;
    routeDistanceM: number;
    /** Since the previous observation. Null when it does not predict the distance walked. */
    elapsedMin: number | null;
}

function computeTimingCost(walkingTimeMin: number, elapsedMin: number): number {
    const excessMin = Math.max(0, Math.abs(walkingTimeMin - elapsedMin) - TIMING_TOLERANCE_MIN);
    return (TIMING_COST * excessMin) / Math.max(elapsedMin, TIMING_TOLERANCE_MIN);
}

function computeMoveCost(
    from: Candidate,
    to: RouteProjection,
    { projections, routeDistanceM, elapsedMin }: Observation,
): number {
    const advanceM = to.distanceM - from.distanceM;
    if (advanceM < 0) {
        return Math.min(-advanceM, MAX_BACKWARD_COST);
    }
    if (advanceM <= MAX_SHORT_MOVE_M) {
        // Negative, so that the jitter of a resting hiker accumulates no cost.
        return -Math.min(advanceM, from.backtrackM);
    }
    const skippedPass = projections.find(
        ({ distanceM }) =>
            distanceM >= from.distanceM - MAX_BACKTRACK_M &&
            distanceM < to.distanceM - MAX_SHORT_MOVE_M,
    );
    if (skippedPass && routeDistanceM - to.distanceM <= FINAL_APPROACH_M) {
        return MAX_FORWARD_COST;
    }
    if (elapsedMin === null) {
        if (!skippedPass) {
            return 0;
        }
        const hasJustDeparted = skippedPass.distanceM - from.distanceM <= DEPARTURE_DISTANCE_M;
        return hasJustDeparted ? MAX_FORWARD_COST : UNTIMED_SKIPPED_PASS_COST;
    }
    const timingCost = Math.min(
        computeTimingCost(to.timeMin - from.timeMin, elapsedMin),
        advanceM - MAX_SHORT_MOVE_M,
        MAX_FORWARD_COST - SKIPPED_PASS_COST,
    );
    return timingCost + (skippedPass ? SKIPPED_PASS_COST : 0);
}

function moveCandidate(from: Candidate, to: RouteProjection, observation: Observation): Candidate {
    const deviationCost = Math.max(0, to.deviationM - ACCURACY_FACTOR * observation.accuracyM);
    const backtrackM = from.backtrackM + Math.min(from.distanceM - to.distanceM, MAX_SHORT_MOVE_M);
    return {
        distanceM: to.distanceM,
        timeMin: to.timeMin,
        cost: from.cost + computeMoveCost(from, to, observation) + deviationCost,
        backtrackM: clamp(backtrackM, 0, MAX_BACKTRACK_M),
    };
}

/** Returns one candidate for each projection of `observation`, the best one first. */
export function advanceCandidates(
    previousCandidates: readonly Candidate[],
    observation: Observation,
): Candidate[] {
    const candidates = observation.projections
        .map((projection) => {
            const moves = previousCandidates.map((previous) =>
                moveCandidate(previous, projection, observation),
            );
            return moves[minIndex(moves, (move) => move.cost)];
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
        { ...chosen, cost: 0, backtrackM: 0 },
        ...others.map((other) => ({ ...other, cost: MAX_BACKWARD_COST, backtrackM: 0 })),
    ];
}
