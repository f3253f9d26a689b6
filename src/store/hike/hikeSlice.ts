import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type HikeProgress, INITIAL_PROGRESS } from '../../domain/hike/hikeProgress';
import type { Hike } from '../../storage/hikeEntry';
import { environmentChanged } from '../environment/environmentSlice';

interface HikeState {
    /** Null outside hike mode. Each change is written to storage. */
    hike: Hike | null;
    progress: HikeProgress;
    /** A stored hike that the trail data no longer supports, until the user has been told. */
    obsoleteHike: Hike | null;
}

const initialState: HikeState = { hike: null, progress: INITIAL_PROGRESS, obsoleteHike: null };

function updateCheckpoint(state: HikeState): void {
    if (state.hike) {
        state.hike.checkpoint = state.progress;
    }
}

export const hikeSlice = createSlice({
    name: 'hike',
    initialState,
    reducers: {
        /** Starts or resumes a hike at its checkpoint. Null ends hike mode. */
        hikeChanged: (_state, { payload: hike }: PayloadAction<Hike | null>) => ({
            hike,
            progress: hike?.checkpoint ?? INITIAL_PROGRESS,
            obsoleteHike: null,
        }),
        obsoleteHikeRestored(state, { payload }: PayloadAction<Hike>) {
            state.obsoleteHike = payload;
        },
        progressChanged(state, { payload }: PayloadAction<HikeProgress>) {
            state.progress = payload;
        },
        checkpointReached: updateCheckpoint,
    },
    extraReducers(builder) {
        // The system may kill a background process without notice.
        builder.addCase(environmentChanged, (state, { payload }) => {
            if (payload.isForeground === false) {
                updateCheckpoint(state);
            }
        });
    },
    selectors: {
        selectHike: (state) => state.hike,
        selectStoredHike: (state) => state.hike ?? state.obsoleteHike,
        selectHasObsoleteHike: (state) => state.obsoleteHike !== null,
        selectIsHiking: (state) => state.hike !== null,
        selectHikeProgress: (state) => state.progress,
        selectFinishedAtMs: (state) => state.progress.finishedAtMs,
    },
});

export const { hikeChanged, obsoleteHikeRestored, progressChanged, checkpointReached } =
    hikeSlice.actions;
export const {
    selectHike,
    selectStoredHike,
    selectHasObsoleteHike,
    selectIsHiking,
    selectHikeProgress,
    selectFinishedAtMs,
} = hikeSlice.selectors;
