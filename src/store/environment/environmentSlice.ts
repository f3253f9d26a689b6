import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../domain/language';

interface EnvironmentState {
    /** The time of the last refresh, at most 30 s old while the app is in the foreground. */
    nowMs: number;
    /** `YYYY-MM-DD` in Tatra time. */
    today: string;
    deviceLanguage: Language;
    isOnline: boolean;
    isForeground: boolean;
}

const initialState: EnvironmentState = {
    nowMs: 0,
    today: '1970-01-01',
    deviceLanguage: 'en',
    isOnline: true,
    isForeground: true,
};

export const environmentSlice = createSlice({
    name: 'environment',
    initialState,
    reducers: {
        environmentChanged(state, { payload }: PayloadAction<Partial<EnvironmentState>>) {
            Object.assign(state, payload);
        },
    },
    selectors: {
        selectNowMs: (state) => state.nowMs,
        selectToday: (state) => state.today,
        selectDeviceLanguage: (state) => state.deviceLanguage,
        selectIsOnline: (state) => state.isOnline,
        selectIsForeground: (state) => state.isForeground,
    },
});

export const { environmentChanged } = environmentSlice.actions;
export const {
    selectNowMs,
    selectToday,
    selectDeviceLanguage,
    selectIsOnline,
    selectIsForeground,
} = environmentSlice.selectors;
