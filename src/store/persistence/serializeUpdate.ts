import type { JsonStorage } from '../../storage/JsonStorage';
import type { AppThunk } from '../types';

const lastUpdateByStorage = new WeakMap<JsonStorage, Promise<unknown>>();

/** Runs `update` after all earlier ones have settled, so that it reads the state they stored. */
export function serializeUpdate<Result>(
    update: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
    return (dispatch, _getState, { storage }) => {
        const result = Promise.allSettled([lastUpdateByStorage.get(storage)]).then(() =>
            dispatch(update),
        );
        lastUpdateByStorage.set(storage, result);
        return result;
    };
}
