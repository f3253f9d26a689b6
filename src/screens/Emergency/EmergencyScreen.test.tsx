import { fireEvent, screen } from '@testing-library/react-native';

import { getHikePosition } from '../../../test/fixtures/storedHike';
import { emitFix, renderAppWithAccess } from '../../../test/support/location';
import { restartApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const NEAR_TERYHO_CHATA = { lat: 49.1895, lon: 20.1995 };

async function openEmergency(access = 'undetermined') {
    const services = await renderAppWithAccess(access);
    await pressButton('SOS: emergency');
    return services;
}

it('dials with no fix and no permission prompt', async () => {
    const services = await openEmergency();

    await pressButton(/^Call \+48/);

    expect(services.system.openUrl).toHaveBeenCalledWith('tel:+48601100300');
    expect(services.location.requestCount).toBe(0);
});

it('shows the number when the call cannot be started', async () => {
    const services = await openEmergency();
    services.system.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton(/^Call 18/);

    expect(screen.getByText('Could not start the call')).toBeOnTheScreen();
    expect(screen.getByText('18 300')).toBeOnTheScreen();
});

it('lists the rescue service of the current side first', async () => {
    const services = await openEmergency('precise');

    await emitFix(services, NEAR_TERYHO_CHATA);

    expect(screen.getAllByRole('heading', { name: /TOPR|HZS/ })[0]).toHaveTextContent(
        'Slovakia: HZS',
    );
});

it.each([
    ['Copy', 'copyText'],
    ['Share', 'shareText'],
])('%s includes the coordinates, accuracy, time and nearest point', async (label, method) => {
    const services = await openEmergency('precise');
    await emitFix(services, NEAR_TERYHO_CHATA);

    await pressButton(label);

    const [firstLine, secondLine] = services.system[method].mock.lastCall[0].split('\n');
    expect(firstLine).toBe('My position: 49.18950° N, 20.19950° E (±10 m, 15 July 08:00)');
    expect(secondLine).toMatch(/^\d+ m [a-z-]+ of Téryho chata$/);
});

it('names the last matched section of a resumed hike while there is no fix', async () => {
    const pointIds = ['hrebienok', 'teryho-chata'];
    const services = await renderAppWithAccess('precise', pointIds);
    await emitFix(services, getHikePosition(pointIds, 0.9));

    await restartApp(services);
    await pressButton('SOS: emergency');

    expect(
        screen.getByText(/^On 15 July at 08:00 you were between .+ and Téryho chata/),
    ).toBeOnTheScreen();
});

it('opens the official avalanche report', async () => {
    const services = await openEmergency();

    await fireEvent.press(screen.getByRole('link', { name: 'Avalanche report, Slovakia' }));

    expect(services.system.openUrl).toHaveBeenCalledWith('https://www.laviny.sk/');
});
