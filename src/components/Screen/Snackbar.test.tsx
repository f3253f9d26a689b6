import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderWithProviders } from '../../../test/support/renderApp';
import { snackbarShown } from '../../store/snackbar/snackbarSlice';
import { Snackbar } from './Snackbar';

async function showSnackbarAndAdvanceTime(durationMs: number, services = createFakeServices()) {
    const { store } = await renderWithProviders(<Snackbar bottomInset={0} />, { services });
    await act(() => store.dispatch(snackbarShown({ message: 'Route saved' })));
    await act(() => jest.advanceTimersByTime(durationMs));
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

it('is dismissed after its timeout', async () => {
    await showSnackbarAndAdvanceTime(10_000);

    expect(screen.queryByText('Route saved')).toBeNull();
});

it('stays for the timeout that the accessibility settings require', async () => {
    const services = createFakeServices();
    services.system.getAccessibleTimeoutMs = async () => 60_000;

    await showSnackbarAndAdvanceTime(10_000, services);

    expect(screen.getByText('Route saved')).toBeOnTheScreen();
});
