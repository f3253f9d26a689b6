import type { AppThunk } from '../types';
import type { PersistedValue } from './persistedValue';
import { PERSISTED_VALUES } from './persistedValues';
import {
    readFailed,
    readFailuresDismissed,
    selectUnreadableNames,
    valueRecovered,
} from './persistenceSlice';

type Operation = (persisted: PersistedValue<unknown>) => AppThunk<Promise<void>>;

const restoreValue: Operation =
    ({ entry, createRestoreAction }) =>
    async (dispatch, getState, { storage }) => {
        const decoded = await storage.readValue(entry).catch(() => null);
        if (!decoded) {
            dispatch(readFailed(entry.name));
            return;
        }
        dispatch(createRestoreAction(decoded.value, getState()));
        if (decoded.isDamaged) {
            dispatch(valueRecovered(entry.name));
        }
    };

const resetValue: Operation =
    (persisted) =>
    async (dispatch, _getState, { storage }) => {
        await storage.resetValue(persisted.entry).then(
            () => dispatch(restoreValue(persisted)),
            () => dispatch(readFailed(persisted.entry.name)),
        );
    };

function applyToUnreadableValues(operation: Operation): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const names = selectUnreadableNames(getState());
        const unreadableValues = PERSISTED_VALUES.filter(({ entry }) => names.includes(entry.name));
        dispatch(readFailuresDismissed());
        await Promise.all(unreadableValues.map((persisted) => dispatch(operation(persisted))));
    };
}

export function restoreStoredValues(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await Promise.all(PERSISTED_VALUES.map((persisted) => dispatch(restoreValue(persisted))));
    };
}

export function retryUnreadableValues(): AppThunk<Promise<void>> {
    return applyToUnreadableValues(restoreValue);
}

export function resetUnreadableValues(): AppThunk<Promise<void>> {
    return applyToUnreadableValues(resetValue);
}
