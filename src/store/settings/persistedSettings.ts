import { type Settings, settingsEntry } from '../../storage/settingsEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { settingsChanged } from './settingsSlice';

export const persistedSettings: PersistedValue<Settings> = {
    entry: settingsEntry,
    createRestoreAction: (settings) => settingsChanged(settings),
    selectAutosavedValue: (state) => state.settings,
};
