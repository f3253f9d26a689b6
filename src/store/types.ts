import type {
    StateFromReducersMapObject,
    Store,
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from '@reduxjs/toolkit';

import type { TrailNetwork } from '../domain/network/types';
import type { Services } from '../services/services';
import type { sliceReducers } from './reducers';

export interface RootState extends StateFromReducersMapObject<typeof sliceReducers> {
    network: TrailNetwork;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
