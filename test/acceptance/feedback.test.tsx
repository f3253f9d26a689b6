import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp, restartApp } from '../support/renderApp';
import { openPointBySearch } from '../support/search';
import { openSidePanelLink, pressButton } from '../support/userActions';

it('12. queues an offline wrong-info report and sends it after reconnecting and restarting', async () => {
    const message = 'The signpost gives a different time.';
    const services = await renderApp(createFakeServices({ isOnline: false }));
    await openPointBySearch('Giewont');
    await pressButton('Report wrong info');
    await fireEvent.changeText(screen.getByLabelText('Message'), message);
    await pressButton('Send');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(services.feedbackGateway.requests).toEqual([]);

    await act(() => services.connectivity.setValue(true));
    await restartApp(services);
    await openSidePanelLink('Feedback');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(services.feedbackGateway.requests).toMatchObject([
        { item: { category: 'wrong_information', message, pointId: 'giewont' } },
    ]);
});
