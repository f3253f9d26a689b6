import { i18n } from '../../i18n/i18n';
import type { StorageEntry } from '../../storage/storageEntry';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { readFailed } from './persistenceSlice';

/** Resolves to true once `value` is stored. Otherwise shows the cause and resolves to false. */
export function writeStoredValue<Value>(
    entry: StorageEntry<Value>,
    value: Value,
): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { storage }) => {
        if (!storage.isWritable(entry)) {
            dispatch(readFailed(entry.name));
            return false;
        }
        try {
            await storage.writeValue(entry, value);
            return true;
        } catch {
            const entryLabel = i18n.t(`storage.entry.${entry.name}`);
            dispatch(
                snackbarShown({ message: i18n.t('storage.writeFailed', { entry: entryLabel }) }),
            );
            return false;
        }
    };
}
