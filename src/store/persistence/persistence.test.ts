import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { flushPromises } from '../../../test/support/flushPromises';
import { getSnackbarMessage, startStore } from '../../../test/support/startStore';
import { settingsEntry } from '../../storage/settingsEntry';
import { getStorageKey } from '../../storage/storageEntry';
import { selectGoal, settingsChanged } from '../settings/settingsSlice';
import { readFailuresDismissed, selectUnreadableNames } from './persistenceSlice';
import { retryUnreadableValues } from './restoreStoredValues';
import { writeStoredValue } from './writeStoredValue';

const SETTINGS_KEY = getStorageKey(settingsEntry);
const STORED_TEXT = JSON.stringify({ ...settingsEntry.defaultValue, goal: 'shortest' });

describe('autosave', () => {
    it('restores changed settings after a restart', async () => {
        const settings = {
            mapMode: 'satellite',
            searchMode: 'peaks',
            goal: 'shortest',
            pacePercent: 120,
            language: 'pl',
        };
        const { store, services } = await startStore();
        store.dispatch(settingsChanged(settings));

        const restarted = await startStore({ services });

        expect(restarted.store.getState().settings).toEqual(settings);
    });

    it('writes nothing at the first start', async () => {
        const { services } = await startStore();

        expect(services.keyValueStore.values.size).toBe(0);
    });

    it('shows a failed write', async () => {
        const { store, services } = await startStore();
        services.keyValueStore.isFull = true;

        store.dispatch(settingsChanged({ goal: 'shortest' }));
        await flushPromises();

        expect(getSnackbarMessage(store)).toMatch('Could not save your settings');
    });
});

describe('unreadable value', () => {
    function startWithUnreadableSettings() {
        const services = createFakeServices({ stored: { settings: STORED_TEXT } });
        services.keyValueStore.unreadableKeys.add(SETTINGS_KEY);
        return startStore({ services });
    }

    it('is not overwritten by an autosave', async () => {
        const { store, services } = await startWithUnreadableSettings();

        store.dispatch(settingsChanged({ mapMode: 'satellite' }));

        expect(services.keyValueStore.values.get(SETTINGS_KEY)).toBe(STORED_TEXT);
    });

    it('is reported again by an explicit write', async () => {
        const { store } = await startWithUnreadableSettings();
        store.dispatch(readFailuresDismissed());

        await store.dispatch(writeStoredValue(settingsEntry, settingsEntry.defaultValue));

        expect(selectUnreadableNames(store.getState())).toEqual(['settings']);
    });

    it('is reported again by a failed retry', async () => {
        const { store } = await startWithUnreadableSettings();

        await store.dispatch(retryUnreadableValues());

        expect(selectUnreadableNames(store.getState())).toEqual(['settings']);
    });

    it('is restored by a successful retry', async () => {
        const { store, services } = await startWithUnreadableSettings();
        services.keyValueStore.unreadableKeys.clear();

        await store.dispatch(retryUnreadableValues());

        expect(selectGoal(store.getState())).toBe('shortest');
    });
});
