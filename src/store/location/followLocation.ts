import { computeDistanceM } from '../../domain/geo/geometry';
import type { LocationFix } from '../../domain/location/locationFix';
import { isFixInTatras } from '../../domain/location/locationStatus';
import { cameraRequested, selectSelectedFeature } from '../map/mapSlice';
import type { AppThunk } from '../types';
import {
    fixFollowed,
    selectFollowedFix,
    selectIsFollowing,
    selectLocationFix,
} from './locationSlice';

/** Each camera move lays out the markers again, so the jitter of a resting hiker is ignored. */
const MIN_CAMERA_MOVE_M = 15;
const TRAIL_ZOOM = 14.5;
const OVERVIEW_ZOOM = 11;
/** A larger accuracy circle does not fit on the screen at `TRAIL_ZOOM`. */
const MAX_TRAIL_ZOOM_ACCURACY_M = 500;

function getFixZoom({ accuracyM }: LocationFix): number {
    return accuracyM <= MAX_TRAIL_ZOOM_ACCURACY_M ? TRAIL_ZOOM : OVERVIEW_ZOOM;
}

/** Centres the camera on the latest fix while following is on and no sheet is open. */
export function followLocation(): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const fix = selectLocationFix(state);
        if (
            !fix ||
            !isFixInTatras(fix) ||
            !selectIsFollowing(state) ||
            selectSelectedFeature(state)
        ) {
            return;
        }
        const followedFix = selectFollowedFix(state);
        const isZoomNeeded = !followedFix || getFixZoom(fix) > getFixZoom(followedFix);
        if (isZoomNeeded || computeDistanceM(followedFix, fix) >= MIN_CAMERA_MOVE_M) {
            const minZoom = isZoomNeeded ? getFixZoom(fix) : 0;
            // Every camera request ends following, so the order of these two actions matters.
            dispatch(cameraRequested({ type: 'center', position: fix, minZoom }));
            dispatch(fixFollowed(fix));
        }
    };
}
