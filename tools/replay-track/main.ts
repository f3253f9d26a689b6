import path from 'node:path';

import { z } from 'zod';

import type { LocationFix } from '../../src/domain/location/locationFix';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { computeRoute } from '../../src/domain/routing/computeRoute';
import { runMain } from '../runMain';
import { readTable } from '../trail-data/readTable';
import { labelTrack } from './labelTrack';
import { type ReplayResult, replaySparseTrack, replayTrack } from './replayTrack';

const USAGE = 'Usage: npm run replay:track -- TRACK.csv POINT_ID POINT_ID...';
/** A recording has no accuracy column. */
const ASSUMED_ACCURACY_M = 10;
/** No seasonal closure applies on this date. */
const SUMMER_DATE = '2027-07-15';

const trackRowSchema = z.object({
    elapsed_s: z.coerce.number(),
    lat: z.coerce.number(),
    lon: z.coerce.number(),
});

function readTrack(trackPath: string): LocationFix[] {
    return readTable(path.resolve(trackPath), trackRowSchema).map((row) => ({
        lat: row.lat,
        lon: row.lon,
        accuracyM: ASSUMED_ACCURACY_M,
        altitudeM: null,
        timestampMs: row.elapsed_s * 1000,
    }));
}

function formatReplayResult(result: ReplayResult): string {
    const { fixCount, correctLegCount, offRouteCount, wrongWayCount } = result;
    const correctPercent = ((100 * correctLegCount) / fixCount).toFixed(2);
    return `${correctLegCount} of ${fixCount} on the right leg (${correctPercent}%), ${offRouteCount} reported off route, ${wrongWayCount} reported as wrong way`;
}

function runReplay([trackPath, ...pointIds]: string[]): void {
    if (pointIds.length < 2) {
        throw new Error(USAGE);
    }
    const network = loadBundledNetwork();
    const result = computeRoute(network, pointIds, { goal: 'quickest', tripDate: SUMMER_DATE });
    if (result.status === 'failed') {
        throw new Error(
            `No route from "${result.failure.fromPointId}" to "${result.failure.toPointId}"`,
        );
    }
    const { route } = result;
    const track = labelTrack(network, route, readTrack(trackPath));
    console.log(`Every fix: ${formatReplayResult(replayTrack(route, track))}`);
    for (const intervalMin of [30, 60]) {
        console.log(
            `Every ${intervalMin} min: ${formatReplayResult(replaySparseTrack(route, track, intervalMin))}`,
        );
    }
}

void runMain(() => runReplay(process.argv.slice(2)));
