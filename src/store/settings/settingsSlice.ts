import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Settings, settingsEntry } from '../../storage/settingsEntry';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: settingsEntry.defaultValue,
    reducers: {
        settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
            Object.assign(state, payload);
        },
    },
    selectors: {
        selectMapMode: (state) => state.mapMode,
        selectSearchMode: (state) => state.searchMode,
        selectGoal: (state) => state.goal,
        selectPacePercent: (state) => state.pacePercent,
        selectLanguageSetting: (state) => state.language,
    },
});

export const { settingsChanged } = settingsSlice.actions;
export const {
    selectMapMode,
    selectSearchMode,
    selectGoal,
    selectPacePercent,
    selectLanguageSetting,
} = settingsSlice.selectors;
