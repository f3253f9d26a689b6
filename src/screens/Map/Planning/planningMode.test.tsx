import { screen } from '@testing-library/react-native';

import { confirmPickerValue } from '../../../../test/fakes/FakeDateTimePicker';
import { pressMapPoint } from '../../../../test/fakes/FakeMapView';
import {
    editTripOptions,
    getMapWaypointIds,
    getSummaryFigures,
    planRoute,
} from '../../../../test/support/planning';
import { renderApp, restartApp } from '../../../../test/support/renderApp';
import { chooseOption, pressButton } from '../../../../test/support/userActions';

const POINT_IDS = ['kuznice', 'murowaniec', 'zawrat'];

it('prompts for a start point, then for a destination', async () => {
    await renderApp();

    await planRoute();
    expect(screen.getByText('Pick a start point')).toBeOnTheScreen();

    await pressMapPoint('kuznice');
    expect(screen.getByText('Pick a destination')).toBeOnTheScreen();
});

it('rejects a summit that no trail reaches', async () => {
    await renderApp();

    await planRoute('hrebienok', 'gerlachovsky-stit');

    expect(screen.getByText('No trail connects these points')).toBeOnTheScreen();
    expect(getMapWaypointIds()).toEqual(['hrebienok']);
});

it('keeps an unsaved route when the exit confirmation is cancelled', async () => {
    await renderApp();
    await planRoute(...POINT_IDS);
    await pressButton('Stop planning');
    expect(await screen.findByText('Discard this route?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(getMapWaypointIds()).toEqual(POINT_IDS);
});

it('exits planning once the route has been saved from the exit confirmation', async () => {
    await renderApp();
    await planRoute(...POINT_IDS);
    await pressButton('Stop planning');

    await pressButton('Save it first');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Plan a route' })).toBeOnTheScreen();
    expect(screen.getByText('Route saved')).toBeOnTheScreen();
});

it('shows the same points, goal and date after a process kill', async () => {
    const services = await renderApp();
    await planRoute('strbske-pleso', 'rysy', 'krivan', 'strbske-pleso');
    await pressButton(/^Switch route\. Shortest/);
    await editTripOptions(async () => {
        await chooseOption('Other date');
        await confirmPickerValue('2027-08-20');
    });
    const expectedFigures = getSummaryFigures();

    await restartApp(services);

    expect(await screen.findByText('20 August')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Switch route\. Quickest/ })).toBeOnTheScreen();
    expect(getMapWaypointIds()).toEqual(['strbske-pleso', 'rysy', 'krivan']);
    expect(getSummaryFigures()).toEqual(expectedFigures);
});
