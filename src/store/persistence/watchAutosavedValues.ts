import { combineSubscriptions } from '../../services/subscription';
import { type Watcher, watchState } from '../watchState';
import { PERSISTED_VALUES } from './persistedValues';
import { writeStoredValue } from './writeStoredValue';

export const watchAutosavedValues: Watcher = (store, { storage }) => {
    const subscriptions = PERSISTED_VALUES.flatMap(({ entry, selectAutosavedValue }) => {
        if (!selectAutosavedValue) {
            return [];
        }
        return watchState(store, selectAutosavedValue, (value) => {
            // An unreadable entry was reported at start-up; each later change must not repeat that.
            if (storage.isWritable(entry)) {
                void store.dispatch(writeStoredValue(entry, value));
            }
        });
    });
    return combineSubscriptions(subscriptions);
};
