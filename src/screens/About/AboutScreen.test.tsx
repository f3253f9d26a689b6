import { fireEvent, screen } from '@testing-library/react-native';

import { createNetwork, createSection } from '../../../test/fixtures/network';
import { renderWithProviders } from '../../../test/support/renderApp';
import { AboutScreen } from './AboutScreen';

const NETWORK = {
    ...createNetwork([
        createSection('a', 'b', { distanceM: 1500 }),
        createSection('b', 'c', { distanceM: 2700 }),
    ]),
    dataVersion: '2030-01-02.abc',
};

function renderAbout() {
    return renderWithProviders(<AboutScreen />, { network: NETWORK });
}

async function pressMapCredit() {
    await fireEvent.press(screen.getByRole('link', { name: /^© OpenStreetMap contributors/ }));
}

it('reads the versions and counts from the app and its data', async () => {
    await renderAbout();

    expect(screen.getByText('Limba 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('Data 2030-01-02.abc')).toBeOnTheScreen();
    for (const label of ['Trails: 4.2 km', 'Sections: 2', 'Places: 3']) {
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
});

it('links a credit to its licence', async () => {
    const { services } = await renderAbout();

    await pressMapCredit();

    expect(services.system.openUrl).toHaveBeenCalledWith(expect.stringContaining('/odbl/'));
});

it('shows a snackbar when no app opens the link', async () => {
    const { services } = await renderAbout();
    services.system.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressMapCredit();

    expect(await screen.findByText(/^Could not open https:/)).toBeOnTheScreen();
});
