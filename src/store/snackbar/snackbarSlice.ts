import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

export interface SnackbarContent {
    message: string;
    button?: { label: string; action: UnknownAction };
}

interface SnackbarState {
    content: SnackbarContent | null;
}

const initialState: SnackbarState = { content: null };

export const snackbarSlice = createSlice({
    name: 'snackbar',
    initialState,
    reducers: {
        snackbarShown(state, { payload }: PayloadAction<SnackbarContent>) {
            state.content = payload;
        },
        snackbarDismissed(state) {
            state.content = null;
        },
    },
    selectors: { selectSnackbarContent: (state) => state.content },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { selectSnackbarContent } = snackbarSlice.selectors;
