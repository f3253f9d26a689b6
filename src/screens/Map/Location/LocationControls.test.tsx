import { screen } from '@testing-library/react-native';

import { getMap } from '../../../../test/fakes/FakeMapView';
import { emitFix, renderAppWithAccess } from '../../../../test/support/location';
import { renderApp, restartApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';

const POSITION = { lat: 49.25, lon: 20 };

it('draws the dot and its accuracy circle after a tap', async () => {
    const services = await renderApp();

    await pressButton('Show my location');
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
    await emitFix(services, POSITION, { accuracyM: 25 });

    expect(getMap().location.accuracyCircle).toMatchObject({ center: POSITION, radiusM: 25 });
    expect(screen.queryByText('Waiting for GPS')).toBeNull();
});

it('does not prompt again after a denial and a restart until the button is tapped', async () => {
    const services = await renderApp();
    services.location.promptAnswer = 'denied';
    await pressButton('Show my location');

    await restartApp(services);
    expect(services.location.requestCount).toBe(1);
    expect(screen.queryByText('No access to your location')).toBeNull();

    await pressButton('Show my location');
    expect(services.location.requestCount).toBe(2);
});

it('explains a denial, with a link to settings', async () => {
    const services = await renderAppWithAccess('denied');

    await pressButton('Show my location');
    await pressButton('Open settings');

    expect(screen.getByText('No access to your location')).toBeOnTheScreen();
    expect(services.system.openAppSettings).toHaveBeenCalled();
});

it('explains a fix with 2000 m accuracy, with a link to settings', async () => {
    const services = await renderApp();
    await pressButton('Show my location');

    await emitFix(services, POSITION, { accuracyM: 2000 });
    await pressButton('Open settings');

    expect(screen.getByText('Location is only approximate')).toBeOnTheScreen();
    expect(services.system.openAppSettings).toHaveBeenCalled();
});

it('links to the switch for location services when they are off', async () => {
    const services = await renderAppWithAccess('servicesOff');

    await pressButton('Show my location');
    await pressButton('Open settings');

    expect(services.location.openServiceSettings).toHaveBeenCalled();
});

it('hides the explanation on request', async () => {
    await renderAppWithAccess('denied');
    await pressButton('Show my location');

    await pressButton('Hide location message');

    expect(screen.queryByText('No access to your location')).toBeNull();
});
