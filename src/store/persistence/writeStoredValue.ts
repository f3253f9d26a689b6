import { i18n } from '../../i18n/i18n';
import type { StorageEntry } from '../../storage/storageEntry';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { readFailed } from './persistenceSlice';

interface WriteOptions {
    /** Omits the snackbar of a failed write, for a caller that shows the failure itself. */
    isSnackbarOmitted?: boolean;
}

/** Resolves to true once `value` is stored. Otherwise shows the cause and resolves to false. */
export function writeStoredValue<Value>(
    entry: StorageEntry<Value>,
    value: Value,
    { isSnackbarOmitted = false }: WriteOptions = {},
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
            if (!isSnackbarOmitted) {
                const entryLabel = i18n.t(`storage.entry.${entry.name}`);
                dispatch(
                    snackbarShown({
                        message: i18n.t('storage.writeFailed', { entry: entryLabel }),
                    }),
                );
            }
            return false;
        }
    };
}
