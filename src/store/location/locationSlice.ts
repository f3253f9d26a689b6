import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
    isAccessGranted,
    type LocationAccess,
    type LocationFix,
} from '../../domain/location/locationFix';
import { hikeChanged } from '../hike/hikeSlice';
import { cameraRequested, mapPanned } from '../map/mapSlice';
import { waypointsChanged } from '../planning/planningSlice';

interface LocationState {
    /** True once any feature has needed the position since the app started. */
    isActive: boolean;
    /** Null until it is first checked. */
    access: LocationAccess | null;
    fix: LocationFix | null;
    isFollowing: boolean;
    /** The fix on which the camera was last centred since following began. */
    followedFix: LocationFix | null;
    /** Whether the map explains a status other than `current`. */
    isNoticeEnabled: boolean;
}

const initialState: LocationState = {
    isActive: false,
    access: null,
    fix: null,
    isFollowing: false,
    followedFix: null,
    isNoticeEnabled: false,
};

function startFollowing(state: LocationState): void {
    state.isActive = true;
    state.isFollowing = true;
    state.followedFix = null;
}

export const locationSlice = createSlice({
    name: 'location',
    initialState,
    reducers: {
        /** Starts watching if the permission is already granted. It never causes a prompt. */
        locationActivated(state) {
            state.isActive = true;
        },
        accessRequestAnswered(state, { payload }: PayloadAction<LocationAccess>) {
            startFollowing(state);
            state.access = payload;
            state.isNoticeEnabled = true;
        },
        accessChanged(state, { payload }: PayloadAction<LocationAccess>) {
            state.access = payload;
        },
        fixReceived(state, { payload }: PayloadAction<LocationFix>) {
            state.fix = payload;
        },
        fixFollowed(state, { payload }: PayloadAction<LocationFix>) {
            state.isFollowing = true;
            state.followedFix = payload;
        },
        locationNoticeDismissed(state) {
            state.isNoticeEnabled = false;
        },
    },
    extraReducers(builder) {
        builder.addCase(hikeChanged, (state, { payload: hike }) => {
            if (hike) {
                startFollowing(state);
            } else {
                state.isFollowing = false;
            }
        });
        builder.addMatcher(isAnyOf(mapPanned, cameraRequested, waypointsChanged), (state) => {
            state.isFollowing = false;
        });
    },
    selectors: {
        selectIsLocationActive: (state) => state.isActive,
        selectLocationAccess: (state) => state.access,
        selectIsAccessGranted: (state) => state.access !== null && isAccessGranted(state.access),
        /** The latest fix, however old or inaccurate. */
        selectLocationFix: (state) => state.fix,
        selectIsFollowing: (state) => state.isFollowing,
        selectFollowedFix: (state) => state.followedFix,
        selectIsLocationNoticeEnabled: (state) => state.isNoticeEnabled,
    },
});

export const {
    locationActivated,
    accessRequestAnswered,
    accessChanged,
    fixReceived,
    fixFollowed,
    locationNoticeDismissed,
} = locationSlice.actions;
export const {
    selectIsLocationActive,
    selectLocationAccess,
    selectIsAccessGranted,
    selectLocationFix,
    selectIsFollowing,
    selectFollowedFix,
    selectIsLocationNoticeEnabled,
} = locationSlice.selectors;
