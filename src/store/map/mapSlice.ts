import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GeoBounds, LatLon } from '../../domain/geo/geometry';
import type { MapFeature } from '../../domain/map/mapFeature';

/** The map carries out each new request object once, within the area that panels leave free. */
export type CameraRequest =
    { type: 'center'; position: LatLon; minZoom?: number } | { type: 'fit'; bounds: GeoBounds };

interface MapState {
    /** The feature whose sheet is open. */
    selectedFeature: MapFeature | null;
    cameraRequest: CameraRequest | null;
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
        cameraRequested(state, { payload }: PayloadAction<CameraRequest>) {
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
