import type { AppThunk } from '../types';
import { followLocation } from './followLocation';
import { accessRequestAnswered } from './locationSlice';

/** Handles the location button, the only control that may cause the permission prompt. */
export function requestLocation(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { location }) => {
        dispatch(accessRequestAnswered(await location.requestAccess()));
        dispatch(followLocation());
    };
}
