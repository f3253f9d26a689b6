import type { UnknownAction } from '@reduxjs/toolkit';

import type { StorageEntry } from '../../storage/storageEntry';
import type { RootState } from '../types';

/** Connects a storage entry to the store. */
export interface PersistedValue<Value> {
    entry: StorageEntry<Value>;
    createRestoreAction(value: Value, state: RootState): UnknownAction;
    /** When present, each change of the selected value's identity is written to `entry`. */
    selectAutosavedValue?: (state: RootState) => Value;
}
