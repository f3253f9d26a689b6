import { sort, sum } from 'd3-array';

import { sumDistanceM } from '../network/traversal';
import type { Section, TrailNetwork } from '../network/types';
import { computeRouteTotals } from '../routing/routeTotals';
import { MIN_WARNING_DIFFICULTY } from '../routing/routeWarnings';
import { createHikeIdea, type HikeIdea } from './hikeIdea';
import { computeDaylightBudgetMin } from './ideaDaylight';
import { getSeasonStatus, RANKS_BY_STATUS, type SeasonStatus } from './ideaStatus';
import { listRoundTrips, type RoundTrip, type SuggestionRequest } from './roundTrips';
import { scoreTrip } from './scoreTrip';

export const MAX_SUGGESTION_COUNT = 5;
/** The largest fraction of its trails that a suggestion may share with a better one. */
const MAX_SHARED_FRACTION = 0.7;

const MIN_HIKE_TIME_MIN = 30;
/** A longer day hike is mostly forest road. */
const MAX_HIKE_DISTANCE_M = 25_000;
/** The longest return from a destination, as a multiple of the time to its nearest trailhead. */
const MAX_RETURN_FACTOR = 3;
/** A return up to this time is exempt from `MAX_RETURN_FACTOR`. */
const MAX_SHORT_RETURN_MIN = 90;
/** The minimum score of a suggestion, as a fraction of the first one's. */
const MIN_RELATIVE_SCORE = 0.15;

interface RankedTrip {
    trip: RoundTrip;
    status: SeasonStatus;
    score: number;
}

function isDayHike({ path, timeMin }: RoundTrip): boolean {
    return timeMin >= MIN_HIKE_TIME_MIN && sumDistanceM(path) <= MAX_HIKE_DISTANCE_M;
}

/** False for a destination that hikers reach from another trailhead. */
function isLocalHike({ destination, trailheadTimeMin }: RoundTrip): boolean {
    const maxReturnMin = Math.max(MAX_SHORT_RETURN_MIN, MAX_RETURN_FACTOR * trailheadTimeMin);
    return destination.inbound.timeMin <= maxReturnMin;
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

function isSuitableForSeason({ trip, status }: RankedTrip, maxDifficulty = Infinity): boolean {
    // Grades assume summer conditions, so winter mountaineering needs the same limit as chains.
    if (status === 'winterMountaineering' && maxDifficulty < MIN_WARNING_DIFFICULTY) {
        return false;
    }
    // A detour would add slopes that the hiker has not seen on the way up.
    return status === 'open' || trip.timeMin === trip.destination.directTimeMin;
}

/** Returns the candidate trips by status, then by descending score. */
function rankTrips(network: TrailNetwork, request: SuggestionRequest): RankedTrip[] {
    const { maxTimeMin, maxDifficulty, tripDate } = request;
    const rankedTrips = listRoundTrips(network, request)
        .filter((trip) => isDayHike(trip) && isLocalHike(trip))
        .map((trip) => ({
            trip,
            status: getSeasonStatus(computeRouteTotals(trip.path), tripDate),
            score: scoreTrip(network, trip, maxTimeMin),
        }))
        .filter((rankedTrip) => isSuitableForSeason(rankedTrip, maxDifficulty));
    return sort(
        rankedTrips,
        ({ status }) => RANKS_BY_STATUS[status],
        ({ score }) => -score,
    );
}

/**
 * Returns up to `MAX_SUGGESTION_COUNT` different hikes that return to the start, best first.
 * Each fits both `request.maxTimeMin` and the daylight of `request.tripDate`.
 */
export function suggestHikes(network: TrailNetwork, request: SuggestionRequest): HikeIdea[] {
    const { maxDifficulty, tripDate, pacePercent } = request;
    const maxTimeMin = Math.min(request.maxTimeMin, computeDaylightBudgetMin(tripDate));
    const candidates = rankTrips(network, { ...request, maxTimeMin });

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
