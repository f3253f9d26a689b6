import { max } from 'd3-array';

import { formatDate } from '../../src/domain/format/dates';
import {
    formatDistance,
    formatDuration,
    formatElevation,
} from '../../src/domain/format/quantities';
import { getPoint } from '../../src/domain/network/lookup';
import { getSectionColors } from '../../src/domain/network/traversal';
import type { TrailNetwork } from '../../src/domain/network/types';
import {
    findRouteDetours,
    type DetourCause,
    type RouteDetour,
} from '../../src/domain/routing/routeDetours';
import { computeRouteTotals } from '../../src/domain/routing/routeTotals';
import {
    getRouteWarnings,
    WINTER_WARNING_ELEVATION_M,
    type RouteWarning,
} from '../../src/domain/routing/routeWarnings';
import type {
    ComputedRoute,
    RouteFailure,
    RouteLeg,
    RouteTotals,
    RoutingOptions,
} from '../../src/domain/routing/types';

const DETOUR_CAUSE_LABELS: Record<DetourCause, string> = {
    oneWay: 'a one-way trail',
    closure: 'a seasonal closure',
    maxDifficulty: 'the difficulty limit',
    avoidedSections: 'an avoided section',
};

function formatEndPoints(
    network: TrailNetwork,
    items: readonly Pick<RouteLeg, 'fromPointId' | 'toPointId'>[],
): string {
    const getName = (pointId: string): string => getPoint(network, pointId).name;
    return items
        .map((item) => `${getName(item.fromPointId)} → ${getName(item.toPointId)}`)
        .join('; ');
}

function formatFigures(totals: RouteTotals): string[] {
    return [
        formatDuration(totals.timeMin, totals.isTimeEstimated),
        formatDistance(totals.distanceM, 'en'),
        formatElevation(totals.ascentM),
        formatElevation(totals.descentM),
        String(totals.difficulty),
    ];
}

/** Aligns the first `textColumnCount` columns to the left and the others to the right. */
function formatTable(rows: string[][], textColumnCount: number): string[] {
    const widths = rows[0].map((_, index) => max(rows, (row) => row[index].length) ?? 0);
    const padCell = (cell: string, index: number): string =>
        index < textColumnCount ? cell.padEnd(widths[index]) : cell.padStart(widths[index]);
    return rows.map((row) => row.map(padCell).join('  '));
}

function formatWarning(network: TrailNetwork, warning: RouteWarning): string {
    switch (warning.kind) {
        case 'closed': {
            const { firstOpenDate, steps } = warning;
            const opening = firstOpenDate ? ` (open from ${formatDate(firstOpenDate, 'en')})` : '';
            return `Seasonally closed section${opening}: ${formatEndPoints(network, steps)}`;
        }
        case 'difficult':
            return `Difficult section: ${formatEndPoints(network, warning.steps)}`;
        case 'winter':
            return `Winter conditions above ${formatElevation(WINTER_WARNING_ELEVATION_M)}`;
    }
}

function formatDetour(
    network: TrailNetwork,
    { cause, sections, addedTimeMin }: RouteDetour,
): string {
    const addedTime = addedTimeMin > 0 ? `, adding ${formatDuration(addedTimeMin)}` : '';
    return `Detour for ${DETOUR_CAUSE_LABELS[cause]}${addedTime}: ${formatEndPoints(network, sections)}`;
}

export function formatRouteListing(
    network: TrailNetwork,
    route: ComputedRoute,
    options: RoutingOptions,
): string {
    const waypoints = route.pointIds.map((id) => `${getPoint(network, id).name} [${id}]`);
    const rows = [
        ['Section', 'Marking', 'Time', 'Distance', 'Ascent', 'Descent', 'Difficulty'],
        ...route.steps.map((step) => [
            formatEndPoints(network, [step]),
            getSectionColors(step.section).join(', '),
            ...formatFigures(computeRouteTotals([step])),
        ]),
        ['Total', '', ...formatFigures(route.totals)],
    ];
    return [
        waypoints.join(' → '),
        `The ${options.goal} route on ${formatDate(options.tripDate, 'en')}`,
        '',
        ...formatTable(rows, 2),
        '',
        ...getRouteWarnings(route, options.tripDate).map((warning) =>
            formatWarning(network, warning),
        ),
        ...findRouteDetours(network, route, options).map((detour) => formatDetour(network, detour)),
    ]
        .join('\n')
        .trimEnd();
}

export function formatRouteJson({ pointIds, steps, totals }: ComputedRoute): string {
    const closedSteps = steps.filter((step) => step.isClosed);
    return JSON.stringify({
        pointIds,
        sectionIds: steps.map((step) => step.section.id),
        closedSectionIds: [...new Set(closedSteps.map((step) => step.section.id))],
        timeMin: totals.timeMin,
        distanceM: totals.distanceM,
        ascentM: totals.ascentM,
        descentM: totals.descentM,
        difficulty: totals.difficulty,
    });
}

export function formatRouteFailure(network: TrailNetwork, failure: RouteFailure): string {
    const leg = formatEndPoints(network, [failure]);
    return failure.requiredDifficulty === undefined
        ? `No trail connects these points: ${leg}`
        : `No route is within --max-difficulty: ${leg} needs ${failure.requiredDifficulty}`;
}
