import type { StorageEntryName } from '../../storage/storageEntry';
import type { AppThunk } from '../types';
import { readFailed } from './persistenceSlice';
import { retryUnreadableValues } from './restoreStoredValues';

/** Retries a failed read whose dialog the user has dismissed. */
export function reloadStoredValue(entryName: StorageEntryName): AppThunk<Promise<void>> {
    return (dispatch) => {
        dispatch(readFailed(entryName));
        return dispatch(retryUnreadableValues());
    };
}
