import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { createStoredPlan } from '../fixtures/storedPlan';
import { getSummaryFigures, openRouteDetail } from '../support/planning';
import { itOnAndroid, pressDeviceBack, renderApp } from '../support/renderApp';
import { layOutVisibleChart, swipeToProfile } from '../support/routeDetail';
import { pressButton } from '../support/userActions';

/** Starts the app with a route being planned, and opens its summary. */
async function openDetail(...pointIds: string[]) {
    await renderApp(createFakeServices({ stored: { plan: createStoredPlan(pointIds) } }));
    const summaryFigures = getSummaryFigures();
    await openRouteDetail();
    return summaryFigures;
}

function getLastDistanceLabel(chart) {
    return within(chart).getByText(/ km$/).props.children;
}

it('6. Profile: ends at the total distance and peaks at the highest point', async () => {
    const { distanceKm } = await openDetail('palenica-bialczanska', 'rysy', 'strbske-pleso');
    expect(screen.queryByTestId('profile-chart')).toBeNull();

    await swipeToProfile();

    const chart = await layOutVisibleChart();
    expect(parseFloat(getLastDistanceLabel(chart))).toBe(distanceKm);
    expect(within(chart).getByText(/ m$/)).toHaveTextContent('Rysy 2499 m');
});

it('7. Section profile: shows only the section of the tapped row', async () => {
    await openDetail('palenica-bialczanska', 'rysy');
    const [, row] = await screen.findAllByTestId('listing-row');
    const [, from, to, distance] = row.props.accessibilityLabel.match(
        /^(.+?) to (.+?),.*Distance: (.+? km)/,
    );

    await fireEvent.press(row);

    expect(await screen.findByRole('heading', { name: `${from} – ${to}` })).toBeOnTheScreen();
    expect(getLastDistanceLabel(await layOutVisibleChart())).toBe(distance);
});

it('returns to a listing without the section after "Avoid this section"', async () => {
    await openDetail('zawrat', 'swinica');
    await pressButton(/^Zawrat to Świnica/);

    await pressButton('Avoid this section');

    expect((await screen.findAllByTestId('listing-row')).length).toBeGreaterThan(1);
    expect(screen.queryByRole('button', { name: /^Zawrat to Świnica/ })).toBeNull();
});

itOnAndroid('returns from the profile to the unchanged plan on device Back', async () => {
    const summaryFigures = await openDetail('kuznice', 'giewont');
    await swipeToProfile();

    await pressDeviceBack();

    expect(getSummaryFigures()).toEqual(summaryFigures);
});
