import { sum } from 'd3-array';

import { sumDistanceM } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { listHighlights } from './highlights';
import { computeRetracedFraction } from './hikeShape';
import type { RoundTrip } from './roundTrips';

/** After the destination, each further highlight has this fraction of the previous weight. */
const HIGHLIGHT_DECAY = 0.5;
/** The fraction of its score that a pure out-and-back loses. */
const RETRACING_PENALTY = 0.25;
/** How steeply the score falls with the time that a way back adds to the direct one. */
const DETOUR_EXPONENT = 0.75;
/** A destination that takes a smaller fraction of the budget loses score in proportion. */
const FULL_SCORE_BUDGET_FRACTION = 0.6;
/** A destination loses score when another trailhead is nearer to it by more than this. */
const APPROACH_TOLERANCE_MIN = 30;
/** How steeply the score falls with the fraction of the distance on unmarked road links. */
const ROAD_EXPONENT = 3;

function computeMarkedFraction({ path }: RoundTrip): number {
    const markedPath = path.filter(({ section }) => section.markColor !== 'none');
    return sumDistanceM(markedPath) / sumDistanceM(path);
}

/** No highlight counts more than the destination, so a minor point beyond a summit ranks low. */
function scoreHighlights(network: TrailNetwork, { destination, path }: RoundTrip): number {
    const scores = listHighlights(network, path)
        .map(({ score }) => Math.min(score, destination.score))
        .sort((first, second) => second - first);
    return sum(scores, (score, index) => score * HIGHLIGHT_DECAY ** index);
}

/** Higher is better. Each factor is between 0 and 1. */
export function scoreTrip(network: TrailNetwork, trip: RoundTrip, maxTimeMin: number): number {
    const { directTimeMin, inbound } = trip.destination;
    const loopFactor = 1 - RETRACING_PENALTY * computeRetracedFraction(trip.path);
    const detourFactor = (directTimeMin / trip.timeMin) ** DETOUR_EXPONENT;
    const budgetFactor = Math.min(1, directTimeMin / (FULL_SCORE_BUDGET_FRACTION * maxTimeMin));
    const approachFactor =
        Math.min(1, (trip.trailheadTimeMin + APPROACH_TOLERANCE_MIN) / inbound.timeMin) ** 2;
    const roadFactor = computeMarkedFraction(trip) ** ROAD_EXPONENT;
    const factor = loopFactor * detourFactor * budgetFactor * approachFactor * roadFactor;
    return factor * scoreHighlights(network, trip);
}
