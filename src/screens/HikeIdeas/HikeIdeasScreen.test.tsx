import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { WINTER_MORNING } from '../../../test/fakes/FakeClock';
import { emitFix } from '../../../test/support/location';
import { getMapWaypointIds, querySummary } from '../../../test/support/planning';
import { advanceFrame, renderApp } from '../../../test/support/renderApp';
import { chooseOption, openSidePanelLink, pressButton } from '../../../test/support/userActions';
import { loadBundledNetwork } from '../../domain/network/bundledNetwork';
import { getPoint } from '../../domain/network/lookup';

jest.useFakeTimers();

async function openIdeas(services = createFakeServices()) {
    await renderApp(services);
    await openSidePanelLink('Hike ideas');
    await advanceFrame();
    return services;
}

async function openStartPicker(services?) {
    const result = await openIdeas(services);
    await chooseOption('From my start');
    await advanceFrame();
    return result;
}

describe('classic hikes', () => {
    it('opens a card in planning mode with the same time', async () => {
        await openIdeas();
        const [card] = screen.getAllByTestId('idea-card');
        const timeLabel = within(card).getByLabelText(/^Time:/).props['aria-label'];

        await fireEvent.press(card);

        expect(querySummary()).toHaveAccessibleName(new RegExp(timeLabel.replace(/\s/g, '\\s')));
    });

    it('offers the first open day for a closed hike', async () => {
        await openIdeas(createFakeServices({ now: WINTER_MORNING }));
        await chooseOption('Famous summits');
        await pressButton('Side');
        await chooseOption('Slovakia');
        await advanceFrame();

        await fireEvent.press(screen.getByText('Kriváň'));
        await pressButton('Plan for 1 June');

        expect(getMapWaypointIds()).toContain('krivan');
    });

    it('warns of avalanches on a ridge that has no winter closure', async () => {
        await openIdeas(createFakeServices({ now: WINTER_MORNING }));

        await chooseOption('Ridges and passes');
        await advanceFrame();

        expect(screen.getAllByTestId('idea-card')[0]).toHaveTextContent(/Only with ice axe/);
    });

    it('states on a winter afternoon that it is too late to start', async () => {
        await openIdeas(createFakeServices({ now: '2027-01-08T13:00:00+01:00' }));

        expect(screen.getAllByTestId('idea-card')[0]).toHaveTextContent(/Too late for today/);
    });

    it('states in winter that times and grades assume summer', async () => {
        await openIdeas(createFakeServices({ now: WINTER_MORNING }));

        expect(screen.getByText(/^Times and grades assume summer conditions/)).toBeOnTheScreen();
    });

    it('clears the filters from the empty state', async () => {
        await openIdeas();
        await chooseOption('Family walks');
        await pressButton('Time');
        await chooseOption('Over 7 h');
        await advanceFrame();

        await pressButton('Clear filters');
        await advanceFrame();

        expect(screen.getByText('Dolina Kościeliska')).toBeOnTheScreen();
    });
});

describe('suggestions', () => {
    it('shows the chosen start a frame before the hikes', async () => {
        await openStartPicker();

        await fireEvent.press(screen.getByRole('button', { name: 'Palenica Białczańska' }));

        expect(screen.getByRole('progressbar', { name: 'Finding hikes' })).toBeOnTheScreen();
        await advanceFrame();
        expect(screen.getByText('Morskie Oko')).toBeOnTheScreen();
    });

    it('searches only trailheads and huts', async () => {
        await openStartPicker();
        await pressButton('Search');

        await fireEvent.changeText(screen.getByLabelText('Trailhead or hut'), 'giewont');

        expect(screen.getByText('No trailhead or hut matches')).toBeOnTheScreen();
    });

    it('does not request permission on "Nearest to me"', async () => {
        const { location } = await openStartPicker();

        await pressButton('Nearest to me');

        expect(await screen.findByText('Position unknown')).toBeOnTheScreen();
        expect(location.requestCount).toBe(0);
    });

    it('starts at the nearest hut once the location button has given a fix', async () => {
        const services = await openStartPicker();
        const position = getPoint(loadBundledNetwork(), 'czarny-staw-gasienicowy');
        await pressButton('Nearest to me');
        await pressButton('Show my location');

        await emitFix(services, position);

        expect(
            screen.getByRole('button', { name: 'Murowaniec, Start and finish' }),
        ).toBeOnTheScreen();
    });

    it('offers one more hour when no hike fits', async () => {
        await openStartPicker();
        await pressButton('Palenica Białczańska');
        for (let hours = 5; hours > 1; hours--) {
            await pressButton('One hour less');
        }
        await advanceFrame();

        await pressButton('Add an hour');

        expect(screen.getByText('2 h')).toBeOnTheScreen();
    });
});
