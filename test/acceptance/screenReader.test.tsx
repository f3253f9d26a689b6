import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { longPressMapPoint, pressMapPoint } from '../fakes/FakeMapView';
import { createStoredPlan } from '../fixtures/storedPlan';
import { openRouteDetail, openTripOptions, querySummary } from '../support/planning';
import { renderApp } from '../support/renderApp';
import { openSearch } from '../support/search';
import { chooseOption, pressButton } from '../support/userActions';

let services;

beforeEach(async () => {
    const plan = createStoredPlan(['kuznice', 'murowaniec']);
    services = await renderApp(createFakeServices({ stored: { plan } }));
    services.system.announceText.mockClear();
});

function listAnnouncements() {
    return services.system.announceText.mock.calls.map(([text, isQueued]) => ({ text, isQueued }));
}

describe('announcements', () => {
    it('give the figures and warnings of a changed route', async () => {
        await pressMapPoint('zawrat');

        expect(listAnnouncements().at(-1).text).toMatch(
            /^Route updated\. Time: .*Distance: .*Chains/,
        );
    });

    it('queue the snackbar of an edit after the changed route', async () => {
        await pressMapPoint('zawrat');

        await pressButton('Undo last stop');

        expect(listAnnouncements().slice(-2)).toEqual([
            { text: expect.stringMatching(/^Route updated/), isQueued: false },
            { text: 'Removed Zawrat', isQueued: true },
        ]);
    });

    it.each([
        ['Trip options', openTripOptions],
        ['Kuźnice – Murowaniec', openRouteDetail],
    ])('give the title "%s" of an opened screen', async (title, openScreen) => {
        await openScreen();

        expect(listAnnouncements()).toMatchObject([{ text: title }]);
    });

    it('report the loss of the map background', async () => {
        await chooseOption('Satellite');

        await act(() => services.connectivity.setValue(false));

        expect(listAnnouncements()).toMatchObject([{ text: 'Map background unavailable offline' }]);
    });
});

describe('covered content', () => {
    it('hides the map controls under an open search', async () => {
        await openSearch();

        expect(screen.queryByRole('button', { name: 'Open side panel' })).toBeNull();
    });

    it('exposes the map controls once the search closes', async () => {
        await openSearch();

        await pressButton('Close search');

        expect(screen.getByRole('button', { name: 'Open side panel' })).toBeOnTheScreen();
    });

    it('hides the route summary under a sheet', async () => {
        await longPressMapPoint('zawrat');

        expect(querySummary()).toBeNull();
    });
});
