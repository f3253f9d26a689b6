import { isTraversalAllowed } from '../network/traversal';
import type { Section, TrailNetwork } from '../network/types';
import { MIN_WARNING_DIFFICULTY } from '../routing/routeWarnings';
import type { ComputedRoute, RoutingOptions } from '../routing/types';
import {
    type Destination,
    findRouteFromPosition,
    type PositionRoute,
    type TrailPosition,
} from './routeFromPosition';

/** A longer detour is no longer the safer way. */
const MAX_EASIER_DETOUR_MIN = 4 * 60;

interface ParkRuleDetour {
    cause: 'closure' | 'oneWay';
    addedTimeMin: number;
}

export type RouteChoices =
    | {
          status: 'found';
          best: PositionRoute;
          easier: PositionRoute | undefined;
          detour: ParkRuleDetour | undefined;
          /** True when no route meets the difficulty limit and the avoided sections. */
          areConstraintsIgnored: boolean;
      }
    | { status: 'alreadyThere' | 'noPath' };

function isSectionTechnical({ hasChains, difficulty }: Section): boolean {
    return hasChains || difficulty >= MIN_WARNING_DIFFICULTY;
}

function countTechnicalSteps({ steps }: ComputedRoute): number {
    return steps.filter((step) => isSectionTechnical(step.section)).length;
}

function isRouteEasier(route: ComputedRoute, reference: ComputedRoute): boolean {
    if (route.totals.timeMin > reference.totals.timeMin + MAX_EASIER_DETOUR_MIN) {
        return false;
    }
    const difficultyDifference = route.totals.difficulty - reference.totals.difficulty;
    return difficultyDifference === 0
        ? countTechnicalSteps(route) < countTechnicalSteps(reference)
        : difficultyDifference < 0;
}

/** Tries to avoid every technical section, and then only those of the highest grade. */
function findEasierRoute(
    network: TrailNetwork,
    position: TrailPosition,
    destination: Destination,
    options: RoutingOptions,
    reference: ComputedRoute,
): PositionRoute | undefined {
    const technicalIds = network.sections.filter(isSectionTechnical).map((section) => section.id);
    const constraintSets: Partial<RoutingOptions>[] = [
        { avoidedSectionIds: [...(options.avoidedSectionIds ?? []), ...technicalIds] },
        { maxDifficulty: MIN_WARNING_DIFFICULTY },
    ];
    for (const constraints of constraintSets) {
        const result = findRouteFromPosition(network, position, destination, {
            ...options,
            ...constraints,
        });
        if (result.status === 'found' && isRouteEasier(result.route, reference)) {
            return result;
        }
    }
    return undefined;
}

function describeDetour(
    route: ComputedRoute,
    unrestrictedRoute: ComputedRoute,
): ParkRuleDetour | undefined {
    const addedTimeMin = route.totals.timeMin - unrestrictedRoute.totals.timeMin;
    const cause = unrestrictedRoute.steps.every(isTraversalAllowed) ? 'closure' : 'oneWay';
    return addedTimeMin > 0 ? { cause, addedTimeMin } : undefined;
}

/** Returns the best route from `position`, and an easier one if that has chains or a scramble. */
export function findRouteChoices(
    network: TrailNetwork,
    position: TrailPosition,
    destination: Destination,
    requestedOptions: RoutingOptions,
): RouteChoices {
    let options = requestedOptions;
    let best = findRouteFromPosition(network, position, destination, options);
    const areConstraintsIgnored = best.status === 'noPath';
    if (areConstraintsIgnored) {
        options = { ...options, maxDifficulty: undefined, avoidedSectionIds: undefined };
        best = findRouteFromPosition(network, position, destination, options);
    }
    if (best.status !== 'found') {
        return best;
    }
    const easier =
        countTechnicalSteps(best.route) > 0
            ? findEasierRoute(network, position, destination, options, best.route)
            : undefined;
    const unrestricted = findRouteFromPosition(network, position, destination, {
        ...options,
        areParkRulesIgnored: true,
    });
    const detour =
        unrestricted.status === 'found'
            ? describeDetour(best.route, unrestricted.route)
            : undefined;
    return { status: 'found', best, easier, detour, areConstraintsIgnored };
}
