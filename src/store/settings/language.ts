import type { Language } from '../../domain/language';
import { i18n } from '../../i18n/i18n';
import { selectDeviceLanguage } from '../environment/environmentSlice';
import type { RootState } from '../types';
import { type Watcher, watchState } from '../watchState';
import { selectLanguageSetting } from './settingsSlice';

export function selectLanguage(state: RootState): Language {
    const setting = selectLanguageSetting(state);
    return setting === 'system' ? selectDeviceLanguage(state) : setting;
}

export const watchLanguage: Watcher = (store) => {
    void i18n.changeLanguage(selectLanguage(store.getState()));
    return watchState(store, selectLanguage, (language) => void i18n.changeLanguage(language));
};
