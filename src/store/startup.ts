import type { Services } from '../services/services';
import { combineSubscriptions, type Unsubscribe } from '../services/subscription';
import { watchEnvironment } from './environment/watchEnvironment';
import { sendQueuedFeedback } from './feedback/sendQueuedFeedback';
import { watchLocation } from './location/watchLocation';
import { restoreStoredValues } from './persistence/restoreStoredValues';
import { watchAutosavedValues } from './persistence/watchAutosavedValues';
import { watchPlanUndo } from './planning/planUndo';
import { installReliefTiles } from './relief/installReliefTiles';
import { watchLanguage } from './settings/language';
import type { AppStore, AppThunk } from './types';
import type { Watcher } from './watchState';

/** `watchLanguage` is first, so that a failure of any other is reported in the user's language. */
const WATCHERS: Watcher[] = [
    watchLanguage,
    watchEnvironment,
    watchAutosavedValues,
    watchPlanUndo,
    watchLocation,
];

function startWatchers(store: AppStore, services: Services): Unsubscribe {
    const subscriptions: Unsubscribe[] = [];
    const stopWatchers = combineSubscriptions(subscriptions);
    try {
        WATCHERS.forEach((startWatcher) => subscriptions.push(startWatcher(store, services)));
    } catch (error) {
        stopWatchers();
        throw error;
    }
    return stopWatchers;
}

/** Loads the stored values and starts the watchers. The first frame waits for this. */
export async function initializeStore(store: AppStore, services: Services): Promise<Unsubscribe> {
    await store.dispatch(restoreStoredValues());
    return startWatchers(store, services);
}

/** Work that waits until the first frame is on screen. */
export function runDeferredStartup(): AppThunk {
    return (dispatch) => {
        void dispatch(installReliefTiles());
        void dispatch(sendQueuedFeedback());
    };
}
