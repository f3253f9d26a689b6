import { routesEntry } from '../../storage/routesEntry';
import { readFailed } from '../persistence/persistenceSlice';
import { retryUnreadableValues } from '../persistence/restoreStoredValues';
import type { AppThunk } from '../types';

/** Retries a failed read whose dialog the user has dismissed. */
export function reloadSavedRoutes(): AppThunk<Promise<void>> {
    return (dispatch) => {
        dispatch(readFailed(routesEntry.name));
        return dispatch(retryUnreadableValues());
    };
}
