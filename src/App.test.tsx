import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/fakes/createFakeServices';
import { itOnAndroid, pressDeviceBack, renderApp, restartApp } from '../test/support/renderApp';
import { pressButton } from '../test/support/userActions';

const SETTINGS_KEY = 'limba/settings/v1';

describe('start-up', () => {
    it('opens on the map', async () => {
        await renderApp();

        expect(screen.getByRole('button', { name: 'Open side panel' })).toBeOnTheScreen();
    });

    it('uses the device language', async () => {
        await renderApp(createFakeServices({ languageCode: 'sk' }));

        expect(screen.getByRole('button', { name: 'Otvoriť bočný panel' })).toBeOnTheScreen();
    });
});

describe('damaged stored data', () => {
    async function renderWithDamagedSettings() {
        return renderApp(createFakeServices({ stored: { settings: '{"mapMode":' } }));
    }

    it('names the damaged data in a dialog', async () => {
        await renderWithDamagedSettings();

        expect(screen.getByText(/could not fully read your settings/)).toBeOnTheScreen();
    });

    it('does not repeat the dialog after a restart', async () => {
        await restartApp(await renderWithDamagedSettings());

        expect(screen.queryByText('Some data was damaged')).toBeNull();
    });

    it('hides the map from screen readers while the dialog is open', async () => {
        await renderWithDamagedSettings();

        expect(screen.queryByRole('button', { name: 'Open side panel' })).toBeNull();
    });

    itOnAndroid('closes the dialog on device Back', async () => {
        await renderWithDamagedSettings();

        await pressDeviceBack();

        expect(screen.queryByText('Some data was damaged')).toBeNull();
    });
});

describe('unreadable stored data', () => {
    async function renderWithUnreadableSettings() {
        const services = createFakeServices({ stored: { settings: '{}' } });
        services.keyValueStore.unreadableKeys.add(SETTINGS_KEY);
        return renderApp(services);
    }

    it('keeps the data when the reset is cancelled', async () => {
        const { keyValueStore } = await renderWithUnreadableSettings();

        await pressButton('Reset this data');
        await pressButton('Cancel');

        expect(keyValueStore.values.get(SETTINGS_KEY)).toBe('{}');
    });

    it('deletes the data when the reset is confirmed', async () => {
        const { keyValueStore } = await renderWithUnreadableSettings();

        await pressButton('Reset this data');
        await pressButton('Reset');

        expect(keyValueStore.values.has(SETTINGS_KEY)).toBe(false);
    });
});
