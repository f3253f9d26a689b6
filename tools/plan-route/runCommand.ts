import { getTatraDate } from '../../src/domain/calendar/tatraTime';
import { findPoint } from '../../src/domain/network/lookup';
import type { TrailNetwork } from '../../src/domain/network/types';
import { computeRoute } from '../../src/domain/routing/computeRoute';
import { searchPoints } from '../../src/domain/search/searchPoints';
import { formatRouteFailure, formatRouteJson, formatRouteListing } from './formatRoute';
import { parseArguments, USAGE, type CommandArguments } from './parseArguments';

const NO_ROUTE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

export interface CommandResult {
    exitCode: number;
    output: string;
}

function planRoute(
    network: TrailNetwork,
    { pointQueries, options, isJson }: CommandArguments,
): CommandResult {
    const pointIds: string[] = [];
    for (const query of pointQueries) {
        const point = findPoint(network, query) ?? searchPoints(network, query, 'all').at(0)?.point;
        if (!point) {
            return {
                exitCode: NO_ROUTE_EXIT_CODE,
                output: `No point id or name matches "${query}"`,
            };
        }
        pointIds.push(point.id);
    }
    const result = computeRoute(network, pointIds, options);
    if (result.status === 'failed') {
        return {
            exitCode: NO_ROUTE_EXIT_CODE,
            output: formatRouteFailure(network, result.failure),
        };
    }
    const { route } = result;
    return {
        exitCode: 0,
        output: isJson ? formatRouteJson(route) : formatRouteListing(network, route, options),
    };
}

export function runCommand(args: string[], network: TrailNetwork, nowMs: number): CommandResult {
    if (args.includes('--help')) {
        return { exitCode: 0, output: USAGE };
    }
    let commandArguments: CommandArguments;
    try {
        commandArguments = parseArguments(args, getTatraDate(nowMs));
    } catch (error) {
        return { exitCode: USAGE_EXIT_CODE, output: `${(error as Error).message}\n\n${USAGE}` };
    }
    return planRoute(network, commandArguments);
}
