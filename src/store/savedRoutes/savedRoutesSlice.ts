import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';

interface SavedRoutesState {
    /** Always equal to the stored value: a change is dispatched only after it is written. */
    routes: SavedRoute[];
    /** False while the stored value is unreadable. */
    isLoaded: boolean;
}

const initialState: SavedRoutesState = { routes: [], isLoaded: false };

export const savedRoutesSlice = createSlice({
    name: 'savedRoutes',
    initialState,
    reducers: {
        savedRoutesChanged: (_state, { payload: routes }: PayloadAction<SavedRoute[]>) => ({
            routes,
            isLoaded: true,
        }),
    },
    selectors: {
        selectAreSavedRoutesLoaded: (state) => state.isLoaded,
        selectSavedRoutes: (state) => state.routes,
        selectSavedRouteCount: (state) => state.routes.length,
        selectSavedRouteById: (state, routeId: string | null) =>
            state.routes.find((route) => route.id === routeId),
    },
});

export const { savedRoutesChanged } = savedRoutesSlice.actions;
export const {
    selectAreSavedRoutesLoaded,
    selectSavedRoutes,
    selectSavedRouteCount,
    selectSavedRouteById,
} = savedRoutesSlice.selectors;
