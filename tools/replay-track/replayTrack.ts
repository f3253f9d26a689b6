import { groups, range, sum } from 'd3-array';

import { MINUTE_MS } from '../../src/domain/calendar/tatraTime';
import {
    advanceProgress,
    getMatchedDistanceM,
    INITIAL_PROGRESS,
    isOffRoute,
} from '../../src/domain/hike/hikeProgress';
import { getRoutePosition } from '../../src/domain/profile/routePosition';
import type { ComputedRoute } from '../../src/domain/routing/types';
import type { LabeledFix } from './labelTrack';

const ON_TRAIL_DISTANCE_M = 40;
const PHASE_STEP_MS = 10_000;

/** Every count is of fixes within `ON_TRAIL_DISTANCE_M` of the route. */
export interface ReplayResult {
    fixCount: number;
    correctLegCount: number;
    offRouteCount: number;
    wrongWayCount: number;
}

export function replayTrack(route: ComputedRoute, track: readonly LabeledFix[]): ReplayResult {
    const result = { fixCount: 0, correctLegCount: 0, offRouteCount: 0, wrongWayCount: 0 };
    let progress = INITIAL_PROGRESS;
    for (const { fix, legIndexes, deviationM } of track) {
        progress = advanceProgress(route, progress, fix);
        if (deviationM <= ON_TRAIL_DISTANCE_M) {
            const { stepIndex } = getRoutePosition(route.steps, getMatchedDistanceM(progress));
            result.fixCount++;
            result.correctLegCount += Number(legIndexes.includes(route.steps[stepIndex].legIndex));
            result.offRouteCount += Number(isOffRoute(progress));
            result.wrongWayCount += Number(progress.isWrongWay);
        }
    }
    return result;
}

/** Keeps one fix in each `intervalMin`, and sums the replays of every phase offset. */
export function replaySparseTrack(
    route: ComputedRoute,
    track: readonly LabeledFix[],
    intervalMin: number,
): ReplayResult {
    const intervalMs = intervalMin * MINUTE_MS;
    const results = range(0, intervalMs, PHASE_STEP_MS).map((phaseMs) => {
        const startMs = track[0].fix.timestampMs + phaseMs;
        const laterFixes = track.filter(({ fix }) => fix.timestampMs >= startMs);
        const intervals = groups(laterFixes, ({ fix }) =>
            Math.floor((fix.timestampMs - startMs) / intervalMs),
        );
        return replayTrack(
            route,
            intervals.map(([, [firstFix]]) => firstFix),
        );
    });
    return {
        fixCount: sum(results, (result) => result.fixCount),
        correctLegCount: sum(results, (result) => result.correctLegCount),
        offRouteCount: sum(results, (result) => result.offRouteCount),
        wrongWayCount: sum(results, (result) => result.wrongWayCount),
    };
}
