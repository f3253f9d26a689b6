import { sum } from 'd3-array';

import { isWinterSeason } from '../calendar/tripDate';
import type { Section, TrailNetwork } from '../network/types';
import { computeRouteTotals } from '../routing/routeTotals';
import { WINTER_WARNING_ELEVATION_M } from '../routing/routeWarnings';
import { createHikeIdea, type HikeIdea } from './hikeIdea';
import { listRoundTrips, type RoundTrip, type SuggestionRequest } from './roundTrips';
import { scoreTrip } from './scoreTrip';

export const MAX_SUGGESTION_COUNT = 5;
/** The largest fraction of its trails that a suggestion may share with a better one. */
export const MAX_SHARED_FRACTION = 0.7;

const MIN_HIKE_TIME_MIN = 30;
/** A longer day hike is mostly forest road. */
const MAX_HIKE_DISTANCE_M = 25_000;
/** A suggestion needs this fraction of the first one's score: a short list beats a padded one. */
const MIN_RELATIVE_SCORE = 0.12;

function isDayHike({ path, timeMin }: RoundTrip): boolean {
    const distanceM = sum(path, (traversal) => traversal.section.distanceM);
    return timeMin >= MIN_HIKE_TIME_MIN && distanceM <= MAX_HIKE_DISTANCE_M;
}

function getSections({ path }: RoundTrip): Set<Section> {
    return new Set(path.map((traversal) => traversal.section));
}

function isCoveredBy(trip: RoundTrip, betterTrip: RoundTrip): boolean {
    if (betterTrip.path.some(({ toPointId }) => toPointId === trip.destination.point.id)) {
        return true;
    }
    const sections = getSections(trip);
    const betterSections = getSections(betterTrip);
    const sharedDistanceM = sum(sections, (section) =>
        betterSections.has(section) ? section.distanceM : 0,
    );
    return sharedDistanceM > MAX_SHARED_FRACTION * sum(sections, (section) => section.distanceM);
}

function isHighLevel({ path }: RoundTrip): boolean {
    return computeRouteTotals(path).maxElevationM > WINTER_WARNING_ELEVATION_M;
}

/**
 * Returns up to `MAX_SUGGESTION_COUNT` different hikes that return to the start, best first.
 * In the winter season, every low-level hike ranks before every high-level one.
 */
export function suggestHikes(network: TrailNetwork, request: SuggestionRequest): HikeIdea[] {
    const { maxTimeMin, maxDifficulty, tripDate, pacePercent } = request;
    const isWinter = isWinterSeason(tripDate);
    const candidates = listRoundTrips(network, request)
        .filter(isDayHike)
        .map((trip) => ({
            trip,
            tier: isWinter && isHighLevel(trip) ? 1 : 0,
            score: scoreTrip(network, trip, maxTimeMin),
        }))
        .sort((first, second) => first.tier - second.tier || second.score - first.score);

    const selectedTrips: RoundTrip[] = [];
    for (const { trip, score } of candidates) {
        if (
            selectedTrips.length < MAX_SUGGESTION_COUNT &&
            score >= MIN_RELATIVE_SCORE * candidates[0].score &&
            !selectedTrips.some((selectedTrip) => isCoveredBy(trip, selectedTrip))
        ) {
            selectedTrips.push(trip);
        }
    }
    const options = { tripDate, maxDifficulty, pacePercent };
    const ideas = selectedTrips.map(({ destination, pointIds }) =>
        createHikeIdea(network, destination.point, pointIds, options),
    );
    // Among equally quick paths, the router can take one whose paced times round to a larger sum.
    return ideas.filter(({ route }) => route.totals.timeMin <= maxTimeMin);
}
