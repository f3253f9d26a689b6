import type { Point } from '../../domain/network/types';
import { cameraRequested, featureSelected } from '../map/mapSlice';
import type { AppThunk } from '../types';
import { recentPointAdded } from './recentPointsSlice';

/** Opens the point's sheet, centres the map on the point and records it as recent. */
export function openSearchResult({ id, lat, lon }: Point): AppThunk {
    return (dispatch) => {
        dispatch(featureSelected({ type: 'point', pointId: id }));
        dispatch(cameraRequested({ type: 'center', position: { lat, lon } }));
        dispatch(recentPointAdded(id));
    };
}
