import { parseArgs } from 'node:util';

import { z } from 'zod';

import { DIFFICULTIES } from '../../src/domain/network/types';
import {
    MAX_WAYPOINT_COUNT,
    ROUTE_GOALS,
    type RoutingOptions,
} from '../../src/domain/routing/types';

export const USAGE = `Usage: npm run plan:route -- [OPTION...] POINT POINT...

POINT is a point id, or a search query whose first result is taken.

  --goal GOAL          quickest (default) or shortest
  --date YYYY-MM-DD    trip date, which decides the closures (default: today in the Tatras)
  --max-difficulty N   use no section above this difficulty, from 1 to 5
  --json               print the ids and totals as JSON
  --help               print this text

Exit status: 0 for a route, 1 when there is none, 2 for invalid arguments.`;

export interface CommandArguments {
    pointQueries: string[];
    options: RoutingOptions;
    isJson: boolean;
}

function parseOption<Value>(
    name: string,
    value: string | undefined,
    schema: z.ZodType<Value>,
    expected: string,
): Value | undefined {
    const result = schema.optional().safeParse(value);
    if (!result.success) {
        throw new Error(`--${name} must be ${expected}, not "${value}"`);
    }
    return result.data;
}

/** Throws an error that names the invalid argument. `today` is the default trip date. */
export function parseArguments(args: string[], today: string): CommandArguments {
    const { values, positionals } = parseArgs({
        args,
        allowPositionals: true,
        options: {
            goal: { type: 'string' },
            date: { type: 'string' },
            'max-difficulty': { type: 'string' },
            json: { type: 'boolean', default: false },
        },
    });
    const goal = parseOption('goal', values.goal, z.enum(ROUTE_GOALS), ROUTE_GOALS.join(' or '));
    const tripDate = parseOption('date', values.date, z.iso.date(), 'a valid YYYY-MM-DD date');
    const maxDifficulty = parseOption(
        'max-difficulty',
        values['max-difficulty'],
        z.coerce.number().pipe(z.literal(DIFFICULTIES)),
        'an integer from 1 to 5',
    );
    if (positionals.length < 2 || positionals.length > MAX_WAYPOINT_COUNT) {
        throw new Error(
            `Expected 2 to ${MAX_WAYPOINT_COUNT} POINT arguments, got ${positionals.length}`,
        );
    }
    return {
        pointQueries: positionals,
        options: { goal: goal ?? 'quickest', tripDate: tripDate ?? today, maxDifficulty },
        isJson: values.json,
    };
}
