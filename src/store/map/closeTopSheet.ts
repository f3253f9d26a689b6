import type { AppThunk } from '../types';
import { featureSelected, selectionCleared, selectSelectedFeature } from './mapSlice';

/** A section that was opened from a point's sheet returns to that sheet. Any other sheet closes. */
export function closeTopSheet(): AppThunk {
    return (dispatch, getState) => {
        const feature = selectSelectedFeature(getState());
        const pointId = feature?.type === 'section' ? feature.fromPointId : undefined;
        dispatch(pointId ? featureSelected({ type: 'point', pointId }) : selectionCleared());
    };
}
