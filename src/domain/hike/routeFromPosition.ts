import { least, pairs } from 'd3-array';

import { isSectionClosed } from '../network/closure';
import type { NearestSection } from '../network/nearestSection';
import {
    createBothTraversals,
    getTraversalsFrom,
    isTraversalAllowed,
    type Traversal,
} from '../network/traversal';
import type { Point, PointType, TrailNetwork } from '../network/types';
import { findPath, findPathToNearest, type PathOptions } from '../routing/findPath';
import type { ComputedRoute, RoutingOptions } from '../routing/types';
import { createHikePath, createHikeRoute, type HikePath } from './hikePath';

/** A hiker this close to a point may take any of its trails, whichever section is nearest. */
const POINT_RADIUS_M = 25;

export type TrailPosition = Pick<NearestSection, 'section' | 'offsetM'>;

export type Destination =
    { type: 'waypoints'; pointIds: readonly string[] } | { type: 'nearest'; pointType: PointType };

export interface PositionRoute {
    path: HikePath;
    route: ComputedRoute;
}

export type PositionRouteResult =
    ({ status: 'found' } & PositionRoute) | { status: 'alreadyThere' | 'noPath' };

export interface PositionRoutingOptions extends RoutingOptions {
    /** Set only to measure the detour that closures and one-way sections cause. */
    areParkRulesIgnored?: boolean;
}

/** The way from a trail position to the first point of the network. */
interface Approach {
    pointId: string;
    /** Empty when the position is at the point. */
    traversals: Traversal[];
    startOffsetM: number;
}

function listApproaches({ section, offsetM }: TrailPosition, isOneWayIgnored: boolean): Approach[] {
    const offsetFromEndM = section.distanceM - offsetM;
    if (Math.min(offsetM, offsetFromEndM) <= POINT_RADIUS_M) {
        const pointId = offsetM <= offsetFromEndM ? section.fromPointId : section.toPointId;
        return [{ pointId, traversals: [], startOffsetM: 0 }];
    }
    return createBothTraversals(section)
        .filter((traversal) => isOneWayIgnored || isTraversalAllowed(traversal))
        .map((traversal) => ({
            pointId: traversal.toPointId,
            traversals: [traversal],
            startOffsetM: traversal.isForward ? offsetM : offsetFromEndM,
        }));
}

/** True when every trail to `point` is closed, as for a hut that shuts for the winter. */
function isPointClosed(network: TrailNetwork, point: Point, tripDate: string | undefined): boolean {
    return (
        tripDate !== undefined &&
        getTraversalsFrom(network, point.id).every(({ section }) =>
            isSectionClosed(section, tripDate),
        )
    );
}

function findPathVia(
    network: TrailNetwork,
    { pointId, traversals, startOffsetM }: Approach,
    destination: Destination,
    requestedOptions: PathOptions,
): HikePath | undefined {
    const { tripDate } = requestedOptions;
    // No fully open path starts on a closed section, so closures must not cause a detour.
    const isApproachClosed =
        tripDate !== undefined &&
        traversals.some(({ section }) => isSectionClosed(section, tripDate));
    const options = { ...requestedOptions, tripDate: isApproachClosed ? undefined : tripDate };
    const legPaths =
        destination.type === 'nearest'
            ? [
                  findPathToNearest(
                      network,
                      pointId,
                      (point) =>
                          point.type === destination.pointType &&
                          !isPointClosed(network, point, tripDate),
                      options,
                  ),
              ]
            : pairs([pointId, ...destination.pointIds], (fromId, toId) =>
                  findPath(network, fromId, toId, options),
              );
    if (!legPaths.every((legPath) => legPath !== undefined)) {
        return undefined;
    }
    const [firstLegPath, ...laterLegPaths] = legPaths;
    return createHikePath([[...traversals, ...firstLegPath], ...laterLegPaths], startOffsetM);
}

/** As between two points, an open first leg is preferred to any closed one. */
function chooseBestRoute(
    routes: PositionRoute[],
    { goal }: RoutingOptions,
): PositionRoute | undefined {
    const openRoutes = routes.filter(({ route }) =>
        route.steps.every((step) => step.legIndex > 0 || !step.isClosed),
    );
    return least(openRoutes.length > 0 ? openRoutes : routes, ({ route }) =>
        goal === 'quickest' ? route.totals.timeMin : route.totals.distanceM,
    );
}

/**
 * Routes from a position on a section, in each direction that the section allows. The hiker has to
 * leave that section, so neither a closure nor a constraint in `options` excludes it.
 */
export function findRouteFromPosition(
    network: TrailNetwork,
    position: TrailPosition,
    destination: Destination,
    { areParkRulesIgnored = false, ...options }: PositionRoutingOptions,
): PositionRouteResult {
    const pathOptions = areParkRulesIgnored
        ? { ...options, tripDate: undefined, isOneWayIgnored: true }
        : options;
    const paths = listApproaches(position, areParkRulesIgnored).flatMap(
        (approach) => findPathVia(network, approach, destination, pathOptions) ?? [],
    );
    if (paths.some((path) => path.legs.length === 0)) {
        return { status: 'alreadyThere' };
    }
    const routes = paths.map((path) => ({ path, route: createHikeRoute(network, path, options) }));
    const bestRoute = chooseBestRoute(routes, options);
    return bestRoute ? { status: 'found', ...bestRoute } : { status: 'noPath' };
}
