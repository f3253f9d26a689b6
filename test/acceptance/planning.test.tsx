import { screen } from '@testing-library/react-native';
import { sum } from 'd3-array';

import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getMapLines } from '../fakes/FakeMapView';
import { computeTestRoute } from '../fixtures/routing';
import {
    getMapWaypointIds,
    getSummaryFigures,
    openRouteDetail,
    planRoute,
} from '../support/planning';
import { itOnAndroid, pressDeviceBack, renderApp } from '../support/renderApp';
import { parseDurationMin } from '../support/summaryLabel';
import { chooseOption, openSidePanel, pressButton } from '../support/userActions';

async function checkUndo(undoLastPoint: () => Promise<void>) {
    await renderApp();
    await planRoute('palenica-bialczanska', 'morskie-oko', 'rysy');
    const threePointFigures = getSummaryFigures();

    await undoLastPoint();

    expect(getMapWaypointIds()).toEqual(['palenica-bialczanska', 'morskie-oko']);
    expect(getSummaryFigures().timeMin).toBeLessThan(threePointFigures.timeMin);
    expect(getSummaryFigures().distanceKm).toBeLessThan(threePointFigures.distanceKm);

    await undoLastPoint();
    await undoLastPoint();

    expect(screen.getByRole('button', { name: 'Plan a route' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Pick /)).toBeNull();
}

it('2. draws the quickest route, whose time is the sum of the listed section times', async () => {
    await renderApp();

    await planRoute('palenica-bialczanska', 'rysy');

    expect(getMapLines('route')).not.toEqual([]);
    const { timeMin } = getSummaryFigures();
    await openRouteDetail();
    const rows = await screen.findAllByTestId('listing-row');
    expect(sum(rows.map((row) => parseDurationMin(row.props.accessibilityLabel)))).toBe(timeMin);
});

it('3. redraws a route that is no longer after a switch to the shortest goal', async () => {
    await renderApp();
    await planRoute('strbske-pleso', 'rysy');
    const quickestFigures = getSummaryFigures();
    const quickestLines = getMapLines('route');

    await openSidePanel();
    await chooseOption('Shortest');

    expect(getSummaryFigures().distanceKm).toBeLessThanOrEqual(quickestFigures.distanceKm);
    expect(getMapLines('route')).not.toEqual(quickestLines);
});

itOnAndroid('4. removes the last point on device Back, and finally exits planning', () =>
    checkUndo(pressDeviceBack),
);

it('4. removes the last point with the undo button, and finally exits planning', () =>
    checkUndo(() => pressButton('Undo last stop')));

it('5. swaps ascent and descent and uses the backward times in the other direction', async () => {
    const { steps } = computeTestRoute(loadBundledNetwork(), ['hrebienok', 'teryho-chata']);
    const returnTimesMin = steps.map(({ section, isForward }) =>
        isForward ? section.timeBackwardMin : section.timeForwardMin,
    );
    await renderApp();
    await planRoute('hrebienok', 'teryho-chata');
    const outboundFigures = getSummaryFigures();
    await pressButton('Stop planning');
    await pressButton('Discard');

    await planRoute('teryho-chata', 'hrebienok');

    expect(getSummaryFigures()).toEqual({
        ...outboundFigures,
        ascentM: outboundFigures.descentM,
        descentM: outboundFigures.ascentM,
        timeMin: sum(returnTimesMin),
    });
    expect(getSummaryFigures().timeMin).toBeLessThan(outboundFigures.timeMin);
});
