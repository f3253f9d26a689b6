import { getPoint } from '../network/lookup';
import type { Traversal } from '../network/traversal';
import type { Difficulty, TrailNetwork } from '../network/types';
import { findReachablePoints, type ReachablePoint } from '../routing/reachablePoints';
import { getHighlightsByPointId, type Highlight } from './highlights';

export interface SuggestionRequest {
    startPointId: string;
    /** The budget of walking time, at `pacePercent`. */
    maxTimeMin: number;
    maxDifficulty?: Difficulty;
    tripDate: string;
    pacePercent: number;
}

interface TripDestination extends Highlight {
    outbound: ReachablePoint;
    inbound: ReachablePoint;
    /** The quickest time there and back. */
    directTimeMin: number;
}

export interface RoundTrip {
    destination: TripDestination;
    pointIds: string[];
    path: Traversal[];
    timeMin: number;
    /** From the destination to its nearest trailhead. Infinity when none is in reach. */
    trailheadTimeMin: number;
}

/** The quickest paths from the start and back to it, by point id. */
type StartPaths = Record<'outbound' | 'inbound', Map<string, ReachablePoint>>;

/** Bounds the number of path searches, whatever the size of the network. */
const MAX_DESTINATION_COUNT = 24;

/** The longest time of a round trip, as a multiple of `directTimeMin`. */
const MAX_DETOUR_FACTOR = 1.4;

function getDirectTimeMin({ outbound, inbound }: StartPaths, pointId: string): number {
    return (
        (outbound.get(pointId)?.timeMin ?? Infinity) + (inbound.get(pointId)?.timeMin ?? Infinity)
    );
}

function listDestinations(
    network: TrailNetwork,
    { startPointId, maxTimeMin }: SuggestionRequest,
    startPaths: StartPaths,
): TripDestination[] {
    const destinations: TripDestination[] = [];
    for (const [pointId, highlight] of getHighlightsByPointId(network)) {
        const outbound = startPaths.outbound.get(pointId);
        const inbound = startPaths.inbound.get(pointId);
        if (outbound && inbound && pointId !== startPointId) {
            const directTimeMin = getDirectTimeMin(startPaths, pointId);
            destinations.push({ ...highlight, outbound, inbound, directTimeMin });
        }
    }
    return destinations
        .filter(({ directTimeMin }) => directTimeMin <= maxTimeMin)
        .slice(0, MAX_DESTINATION_COUNT);
}

function findTrailheadTimeMin(
    network: TrailNetwork,
    reachablePoints: Map<string, ReachablePoint>,
): number {
    for (const [pointId, { timeMin }] of reachablePoints) {
        if (getPoint(network, pointId).type === 'trailhead') {
            return timeMin;
        }
    }
    return Infinity;
}

/** Returns the direct round trip, and one for each different way back through a nearer point. */
function listDestinationTrips(
    network: TrailNetwork,
    request: SuggestionRequest,
    startPaths: StartPaths,
    destination: TripDestination,
): RoundTrip[] {
    const { startPointId } = request;
    const { point, outbound, inbound, directTimeMin } = destination;
    const maxTimeMin = Math.min(request.maxTimeMin, MAX_DETOUR_FACTOR * directTimeMin);
    const outboundPath = outbound.getPath();
    const viaPoints = findReachablePoints(network, point.id, {
        ...request,
        direction: 'outbound',
        maxTimeMin: maxTimeMin - outbound.timeMin,
    });
    const trailheadTimeMin = findTrailheadTimeMin(network, viaPoints);

    // All points of one way back give the same time, so the time identifies a trip.
    const tripsByTimeMin = new Map<number, RoundTrip>();
    function addTrip(viaPointIds: string[], returnPath: Traversal[], timeMin: number): void {
        const pointIds = [startPointId, point.id, ...viaPointIds, startPointId];
        const path = [...outboundPath, ...returnPath];
        tripsByTimeMin.set(timeMin, { destination, pointIds, path, timeMin, trailheadTimeMin });
    }
    addTrip([], inbound.getPath(), directTimeMin);

    for (const [viaPointId, toVia] of viaPoints) {
        const fromVia = startPaths.inbound.get(viaPointId);
        if (!fromVia || getDirectTimeMin(startPaths, viaPointId) > directTimeMin) {
            continue;
        }
        const timeMin = outbound.timeMin + toVia.timeMin + fromVia.timeMin;
        if (timeMin > maxTimeMin || tripsByTimeMin.has(timeMin)) {
            continue;
        }
        const pathToVia = toVia.getPath();
        const pathFromVia = fromVia.getPath();
        const isTurnaround = pathToVia.at(-1)?.section === pathFromVia.at(0)?.section;
        if (!isTurnaround && viaPointId !== startPointId) {
            addTrip([viaPointId], [...pathToVia, ...pathFromVia], timeMin);
        }
    }
    return [...tripsByTimeMin.values()];
}

/** Returns the round trips to the best highlights in reach. Each meets every limit of `request`. */
export function listRoundTrips(network: TrailNetwork, request: SuggestionRequest): RoundTrip[] {
    const { startPointId } = request;
    const startPaths = {
        outbound: findReachablePoints(network, startPointId, { ...request, direction: 'outbound' }),
        inbound: findReachablePoints(network, startPointId, { ...request, direction: 'inbound' }),
    };
    return listDestinations(network, request, startPaths).flatMap((destination) =>
        listDestinationTrips(network, request, startPaths, destination),
    );
}
