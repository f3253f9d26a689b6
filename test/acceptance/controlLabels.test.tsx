import { Pressable } from 'react-native';

import { Touchable } from '../../src/components/Controls/Touchable';
import { Icon } from '../../src/components/Icon';
import { SidePanel } from '../../src/screens/SidePanel/SidePanel';
import { createFakeServices } from '../fakes/createFakeServices';
import { longPressMapPoint } from '../fakes/FakeMapView';
import { createFeedbackItem, FAILED } from '../fixtures/feedback';
import { createSavedRoutes } from '../fixtures/savedRoutes';
import { getHikePosition } from '../fixtures/storedHike';
import { createStoredPlan } from '../fixtures/storedPlan';
import { listControls } from '../support/accessibility';
import { emitFix } from '../support/location';
import { openRouteDetail, openTripOptions } from '../support/planning';
import { advanceFrame, renderApp, renderWithProviders } from '../support/renderApp';
import { openSearch, typeQuery } from '../support/search';
import { chooseOption, openSidePanelLink, pressButton } from '../support/userActions';

const POINT_IDS = ['kuznice', 'giewont', 'kuznice'];
const SIDE_PANEL_LINKS = [
    'Hike ideas',
    'Saved routes',
    'Backup & restore',
    'Feedback',
    'About data',
    'Emergency',
];
const STORED_VALUES = {
    plan: createStoredPlan(POINT_IDS),
    routes: createSavedRoutes(1),
    feedback: [createFeedbackItem(1, FAILED)],
    recentPoints: ['rysy'],
};

/** The controls are checked after each step. */
const STEPS_BY_FLOW = {
    ...Object.fromEntries(SIDE_PANEL_LINKS.map((name) => [name, [() => openSidePanelLink(name)]])),
    Search: [openSearch, () => typeQuery('rysy'), () => pressButton('Search only: Peaks')],
    Sheets: [() => longPressMapPoint('zawrat'), () => pressButton(/^To Świnica/)],
    Planning: [
        () => pressButton('Undo last stop'),
        () => pressButton('Stop planning'),
        () => pressButton('Save it first'),
    ],
    'Route detail': [openRouteDetail, () => pressButton(/^Kuźnice to /)],
    'Trip options': [
        openTripOptions,
        () => pressButton(/^Stop 2/),
        () => pressButton('Insert a stop before'),
    ],
    Suggestions: [
        () => openSidePanelLink('Hike ideas'),
        () => chooseOption('From my start'),
        () => pressButton('Kuźnice'),
    ],
    Hike: [
        () => pressButton('Show my location'),
        () => pressButton('Start'),
        (services) => emitFix(services, getHikePosition(POINT_IDS, 0.2)),
        () => pressButton('Routes from my position'),
    ],
};

function listUnlabelledControls() {
    const controls = listControls();
    expect(controls).not.toEqual([]);
    return controls.filter(({ label, hasRole }) => label === '' || !hasRole);
}

jest.useFakeTimers();

it.each(Object.entries(STEPS_BY_FLOW))(
    '%s: every control has a role and a label',
    async (_flowName, steps) => {
        const services = await renderApp(createFakeServices({ stored: STORED_VALUES }));

        for (const runStep of steps) {
            await runStep(services);
            await advanceFrame();

            expect(listUnlabelledControls()).toEqual([]);
        }
    },
);

// In Jest the drawer marks its content as hidden even while it is open.
it('Side panel: every control has a role and a label', async () => {
    await renderWithProviders(<SidePanel onClose={jest.fn()} />);

    expect(listUnlabelledControls()).toEqual([]);
});

it('detects a control without a label', async () => {
    await renderWithProviders(
        <Touchable>
            <Icon name="close" />
        </Touchable>,
    );

    expect(listUnlabelledControls()).toEqual([{ label: '', hasRole: true }]);
});

it('detects a control without a role', async () => {
    await renderWithProviders(<Pressable aria-label="Close" />);

    expect(listUnlabelledControls()).toEqual([{ label: 'Close', hasRole: false }]);
});
