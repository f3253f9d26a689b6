import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `checking` lasts until the tile store reports either progress or an existing installation. */
type ReliefStatus = 'checking' | 'installing' | 'installed' | 'failed';

type ReliefFailureReason = 'insufficientStorage' | 'unknown';

interface ReliefState {
    status: ReliefStatus;
    /** Integer from 0 to 100. */
    progressPercent: number;
    failureReason: ReliefFailureReason | null;
}

const initialState: ReliefState = { status: 'checking', progressPercent: 0, failureReason: null };

export const reliefSlice = createSlice({
    name: 'relief',
    initialState,
    reducers: {
        reliefInstallProgressed(state, { payload: progressPercent }: PayloadAction<number>) {
            state.status = 'installing';
            state.progressPercent = progressPercent;
            state.failureReason = null;
        },
        reliefInstallSucceeded(state) {
            state.status = 'installed';
            state.progressPercent = 100;
            state.failureReason = null;
        },
        reliefInstallFailed(state, { payload: reason }: PayloadAction<ReliefFailureReason>) {
            state.status = 'failed';
            state.progressPercent = 0;
            state.failureReason = reason;
        },
    },
    selectors: {
        selectReliefStatus: (state) => state.status,
        selectIsReliefInstalled: (state) => state.status === 'installed',
        selectReliefProgressPercent: (state) => state.progressPercent,
        selectReliefFailureReason: (state) => state.failureReason,
    },
});

export const { reliefInstallProgressed, reliefInstallSucceeded, reliefInstallFailed } =
    reliefSlice.actions;

export const {
    selectReliefStatus,
    selectIsReliefInstalled,
    selectReliefProgressPercent,
    selectReliefFailureReason,
} = reliefSlice.selectors;
