import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';

interface SavedRoutesState {
    /** Always equal to the stored value: a change is dispatched only after it is written. */
    routes: SavedRoute[];
}

const initialState: SavedRoutesState = { routes: [] };

export const savedRoutesSlice = createSlice({
    name: 'savedRoutes',
    initialState,
    reducers: {
        savedRoutesChanged: (_state, { payload: routes }: PayloadAction<SavedRoute[]>) => ({
            routes,
        }),
    },
    selectors: {
        selectSavedRoutes: (state) => state.routes,
        selectSavedRouteCount: (state) => state.routes.length,
        selectSavedRouteById: (state, routeId: string | null) =>
            state.routes.find((route) => route.id === routeId),
    },
});

export const { savedRoutesChanged } = savedRoutesSlice.actions;
export const { selectSavedRoutes, selectSavedRouteCount, selectSavedRouteById } =
    savedRoutesSlice.selectors;
