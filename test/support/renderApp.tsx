import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { App } from '../../src/App';
import { AppProviders } from '../../src/providers/AppProviders';
import { DialogHost } from '../../src/providers/DialogHost';
import { deviceBackButton } from '../../src/services/backButton';
import { JsonStorage } from '../../src/storage/JsonStorage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeMapView } from '../fakes/FakeMapView';
import { startStore } from './startStore';

const VIEW_SERVICES = {
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    backButton: deviceBackButton,
};

/** Starts the whole app on the real network, and resolves once the map screen is shown. */
export async function renderApp(services = createFakeServices()) {
    services.storage = new JsonStorage(services.keyValueStore);
    await render(<App services={{ ...VIEW_SERVICES, ...services }} />);
    return services;
}

/** Simulates a process kill: only what the services hold survives. */
export async function restartApp(services: FakeServices) {
    await screen.unmount();
    return renderApp(services);
}

/** Renders one component inside the app's providers. */
export async function renderWithProviders(element: ReactElement, storeOptions = {}) {
    const { store, services } = await startStore(storeOptions);
    const allServices = { ...VIEW_SERVICES, ...services };
    await render(element, {
        wrapper: ({ children }) => (
            <AppProviders services={allServices} store={store}>
                <DialogHost>{children}</DialogHost>
            </AppProviders>
        ),
    });
    return { store, services };
}

/** Requires fake timers. */
export async function advanceFrame() {
    await act(() => jest.advanceTimersByTime(20));
}

/** iOS has no device Back button. */
export const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

export async function pressDeviceBack() {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
