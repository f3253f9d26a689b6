import { configureStore } from '@reduxjs/toolkit';

import type { TrailNetwork } from '../domain/network/types';
import type { Services } from '../services/services';
import { refreshEnvironment } from './environment/watchEnvironment';
import { sliceReducers } from './reducers';
import type { AppStore } from './types';

export function createAppStore(services: Services, network: TrailNetwork): AppStore {
    const store = configureStore({
        reducer: { ...sliceReducers, network: () => network },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // These development checks would traverse the whole network on each action.
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
    store.dispatch(refreshEnvironment());
    return store;
}
