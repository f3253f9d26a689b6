import type { MapFeature } from '../../domain/map/mapFeature';
import { selectIsPlanning } from '../planning/planningSlice';
import { appendWaypoint } from '../planning/waypointEditing';
import type { AppThunk } from '../types';
import { featureSelected, selectionCleared } from './mapSlice';

/** `feature` is null for a tap on empty map. */
export function pressMapFeature(feature: MapFeature | null): AppThunk {
    return (dispatch, getState) => {
        if (!feature) {
            dispatch(selectionCleared());
        } else if (feature.type === 'point' && selectIsPlanning(getState())) {
            dispatch(selectionCleared());
            dispatch(appendWaypoint(feature.pointId));
        } else {
            dispatch(featureSelected(feature));
        }
    };
}

export function longPressMapFeature(feature: MapFeature | null): AppThunk {
    return (dispatch, _getState, { haptics }) => {
        if (feature) {
            haptics.playSelection();
            dispatch(featureSelected(feature));
        }
    };
}
