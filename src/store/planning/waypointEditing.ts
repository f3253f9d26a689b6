import type { AppThunk } from '../types';
import { selectWaypointIds, waypointsChanged } from './planningSlice';

export function appendWaypoint(pointId: string): AppThunk {
    return (dispatch, getState, { haptics }) => {
        const pointIds = selectWaypointIds(getState());
        if (pointIds.at(-1) !== pointId) {
            haptics.playSelection();
            dispatch(waypointsChanged([...pointIds, pointId]));
        }
    };
}
