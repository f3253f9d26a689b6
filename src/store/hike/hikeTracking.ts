import {
    advanceProgress,
    getMatchedDistanceM,
    type HikeProgress,
    isOffRoute,
    switchToOtherPass,
} from '../../domain/hike/hikeProgress';
import { selectCurrentFix } from '../location/locationSelectors';
import type { AppThunk } from '../types';
import { selectHikeRoute } from './hikeSelectors';
import { checkpointReached, progressChanged, selectHike, selectHikeProgress } from './hikeSlice';

const CHECKPOINT_INTERVAL_M = 100;

function isCheckpointDue(checkpoint: HikeProgress, progress: HikeProgress): boolean {
    const movedM = Math.abs(getMatchedDistanceM(progress) - getMatchedDistanceM(checkpoint));
    return movedM >= CHECKPOINT_INTERVAL_M || progress.finishedAtMs !== checkpoint.finishedAtMs;
}

/** Matches the current fix, if there is one, to the route of the hike. */
export function updateHikeProgress(): AppThunk {
    return (dispatch, getState, { haptics }) => {
        const state = getState();
        const hike = selectHike(state);
        const route = selectHikeRoute(state);
        const fix = selectCurrentFix(state);
        if (!hike || !route || !fix) {
            return;
        }
        const previousProgress = selectHikeProgress(state);
        const progress = advanceProgress(route, previousProgress, fix);
        dispatch(progressChanged(progress));
        if (isCheckpointDue(hike.checkpoint, progress)) {
            dispatch(checkpointReached());
        }
        const hasLeftRoute = isOffRoute(progress) && !isOffRoute(previousProgress);
        if (hasLeftRoute || (progress.isWrongWay && !previousProgress.isWrongWay)) {
            haptics.playWarning();
        }
    };
}

export function correctLeg(): AppThunk {
    return (dispatch, getState, { haptics }) => {
        const route = selectHikeRoute(getState());
        if (route) {
            haptics.playSelection();
            dispatch(progressChanged(switchToOtherPass(route, selectHikeProgress(getState()))));
            dispatch(checkpointReached());
        }
    };
}
