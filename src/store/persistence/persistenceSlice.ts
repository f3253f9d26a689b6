import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageEntryName } from '../../storage/storageEntry';

/** The storage problems that the user has yet to acknowledge. */
interface PersistenceState {
    unreadableNames: StorageEntryName[];
    recoveredNames: StorageEntryName[];
}

const initialState: PersistenceState = { unreadableNames: [], recoveredNames: [] };

export const persistenceSlice = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        readFailed(state, { payload: name }: PayloadAction<StorageEntryName>) {
            state.unreadableNames = [...new Set([...state.unreadableNames, name])];
        },
        readFailuresDismissed(state) {
            state.unreadableNames = [];
        },
        valueRecovered(state, { payload: name }: PayloadAction<StorageEntryName>) {
            state.recoveredNames.push(name);
        },
        recoveriesDismissed(state) {
            state.recoveredNames = [];
        },
    },
    selectors: {
        selectUnreadableNames: (state) => state.unreadableNames,
        selectRecoveredNames: (state) => state.recoveredNames,
    },
});

export const { readFailed, readFailuresDismissed, valueRecovered, recoveriesDismissed } =
    persistenceSlice.actions;
export const { selectUnreadableNames, selectRecoveredNames } = persistenceSlice.selectors;
