import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CameraGoal } from '../../domain/map/cameraGoal';
import type { MapFeature } from '../../domain/map/mapFeature';

interface MapState {
    /** The feature whose sheet is open. */
    selectedFeature: MapFeature | null;
    /** The map executes each new request object, within the area that panels leave free. */
    cameraRequest: CameraGoal | null;
}

const initialState: MapState = { selectedFeature: null, cameraRequest: null };

export const mapSlice = createSlice({
    name: 'map',
    initialState,
    reducers: {
        featureSelected(state, { payload }: PayloadAction<MapFeature>) {
            state.selectedFeature = payload;
        },
        selectionCleared(state) {
            state.selectedFeature = null;
        },
        cameraRequested(state, { payload }: PayloadAction<CameraGoal>) {
            state.cameraRequest = payload;
        },
    },
    selectors: {
        selectSelectedFeature: (state) => state.selectedFeature,
        selectCameraRequest: (state) => state.cameraRequest,
    },
});

/** The user moved the map by hand. */
export const mapPanned = createAction('map/mapPanned');

export const { featureSelected, selectionCleared, cameraRequested } = mapSlice.actions;
export const { selectSelectedFeature, selectCameraRequest } = mapSlice.selectors;
