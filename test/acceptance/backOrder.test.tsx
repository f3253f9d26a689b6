import { fireEvent, screen } from '@testing-library/react-native';

import { longPressMapPoint, pressMapPoint } from '../fakes/FakeMapView';
import { getMapWaypointIds, planRoute } from '../support/planning';
import { itOnAndroid, pressDeviceBack, renderApp } from '../support/renderApp';
import { openSearch } from '../support/search';
import { pressButton } from '../support/userActions';

const WAYPOINT_IDS = ['palenica-bialczanska', 'morskie-oko', 'rysy'];
const INCLUDING_COVERED = { includeHiddenElements: true };

/** Omits the side panel, whose status HomeDrawer.test.tsx checks. */
function listOpenLayers() {
    const elementsByLayer = {
        dialog: screen.queryByText('Replace your route?'),
        search: screen.queryByLabelText('Close search', INCLUDING_COVERED),
        sheet: screen.queryByTestId('feature-sheet', INCLUDING_COVERED),
    };
    return Object.keys(elementsByLayer).filter((layer) => elementsByLayer[layer]);
}

async function openSheetOverRoute() {
    await renderApp();
    await planRoute(...WAYPOINT_IDS);
    await longPressMapPoint('murowaniec');
}

itOnAndroid('closes a dialog before the sheet', async () => {
    await openSheetOverRoute();
    await pressButton('Start route here');
    expect(listOpenLayers()).toEqual(['dialog', 'sheet']);

    await pressDeviceBack();

    expect(listOpenLayers()).toEqual(['sheet']);
    expect(getMapWaypointIds()).toEqual(WAYPOINT_IDS);
});

itOnAndroid('closes the side panel, the search and the sheet in that order', async () => {
    await openSheetOverRoute();
    const handle = screen.getByRole('button', { name: 'Open side panel' });
    await openSearch();
    // Stands in for the edge swipe, which also works while the search covers the handle.
    await fireEvent.press(handle);

    for (const expectedLayers of [['search', 'sheet'], ['sheet'], []]) {
        await pressDeviceBack();
        expect(listOpenLayers()).toEqual(expectedLayers);
    }
    expect(getMapWaypointIds()).toEqual(WAYPOINT_IDS);
});

itOnAndroid('removes the last point only after the sheet has closed, with undo', async () => {
    await openSheetOverRoute();

    await pressDeviceBack();
    await pressDeviceBack();
    expect(getMapWaypointIds()).toEqual(WAYPOINT_IDS.slice(0, 2));

    await pressButton('Undo');
    expect(getMapWaypointIds()).toEqual(WAYPOINT_IDS);
});

itOnAndroid('returns from a section to the point from which it was opened', async () => {
    await renderApp();
    await pressMapPoint('zawrat');
    await pressButton(/^To Świnica/);

    await pressDeviceBack();

    expect(screen.getByRole('heading', { name: 'Zawrat' })).toBeOnTheScreen();
});

itOnAndroid('leaves another screen without closing the sheet under it', async () => {
    await openSheetOverRoute();
    await pressButton('Report wrong info');
    expect(screen.queryByTestId('feature-sheet')).toBeNull();

    await pressDeviceBack();

    expect(screen.getByTestId('feature-sheet')).toBeOnTheScreen();
    expect(getMapWaypointIds()).toEqual(WAYPOINT_IDS);
});
