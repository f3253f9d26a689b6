import type { LocationFix } from '../../domain/location/locationFix';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { selectIsForeground } from '../environment/environmentSlice';
import { updateHikeProgress } from '../hike/hikeTracking';
import type { AppStore, AppThunk, RootState } from '../types';
import { type Watcher, watchState } from '../watchState';
import { followLocation } from './followLocation';
import { selectCurrentFix } from './locationSelectors';
import {
    accessChanged,
    fixReceived,
    selectIsAccessGranted,
    selectIsLocationActive,
} from './locationSlice';

/** Android's quick settings switch location on and off with no event and no change of app state. */
export const ACCESS_POLL_INTERVAL_MS = 5000;

export function receiveFix(fix: LocationFix): AppThunk {
    return (dispatch) => {
        dispatch(fixReceived(fix));
        dispatch(updateHikeProgress());
        dispatch(followLocation());
    };
}

function selectIsLocationNeeded(state: RootState): boolean {
    return selectIsLocationActive(state) && selectIsForeground(state);
}

function selectCanReceiveFixes(state: RootState): boolean {
    return selectIsLocationNeeded(state) && selectIsAccessGranted(state);
}

/** Holds the subscription that `subscribe` creates for as long as `selectCondition` is true. */
function subscribeWhile(
    store: AppStore,
    selectCondition: (state: RootState) => boolean,
    subscribe: () => Unsubscribe,
): Unsubscribe {
    let unsubscribe: Unsubscribe | undefined;
    function applyCondition(isMet: boolean): void {
        unsubscribe?.();
        unsubscribe = isMet ? subscribe() : undefined;
    }
    applyCondition(selectCondition(store.getState()));
    return combineSubscriptions([
        watchState(store, selectCondition, applyCondition),
        () => applyCondition(false),
    ]);
}

const watchAccess: Watcher = ({ dispatch, getState }, { location }) => {
    async function refreshAccess(): Promise<void> {
        dispatch(accessChanged(await location.checkAccess()));
    }
    void refreshAccess();
    const pollTimer = setInterval(() => {
        if (!selectCurrentFix(getState())) {
            void refreshAccess();
        }
    }, ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
};

/** After an error, the next poll of the access either names the cause or restarts the watch. */
const watchFixes: Watcher = ({ dispatch }, { location }) =>
    location.subscribe({
        onFix: (fix) => dispatch(receiveFix(fix)),
        onError: () => dispatch(accessChanged('servicesOff')),
    });

export const watchLocation: Watcher = (store, services) =>
    combineSubscriptions([
        subscribeWhile(store, selectIsLocationNeeded, () => watchAccess(store, services)),
        subscribeWhile(store, selectCanReceiveFixes, () => watchFixes(store, services)),
    ]);
