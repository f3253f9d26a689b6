import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import type { AppStore, RootState } from './types';

/** A side effect that runs from start-up until the app is unmounted. */
export type Watcher = (store: AppStore, services: Services) => Unsubscribe;

/** Calls `onChange` after each action that changes the identity of the selected value. */
export function watchState<Value>(
    store: AppStore,
    selectValue: (state: RootState) => Value,
    onChange: (value: Value) => void,
): Unsubscribe {
    let previousValue = selectValue(store.getState());
    return store.subscribe(() => {
        const value = selectValue(store.getState());
        if (value !== previousValue) {
            previousValue = value;
            onChange(value);
        }
    });
}
