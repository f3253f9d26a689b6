import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { WINTER_MORNING } from '../../../test/fakes/FakeClock';
import { confirmPickerValue } from '../../../test/fakes/FakeDateTimePicker';
import { pressMapPoint } from '../../../test/fakes/FakeMapView';
import { createStoredPlan } from '../../../test/fixtures/storedPlan';
import {
    editTripOptions,
    getMapWaypointIds,
    getSummaryFigures,
    openTripOptions,
    planRoute,
} from '../../../test/support/planning';
import { renderApp } from '../../../test/support/renderApp';
import { chooseOption, pressButton } from '../../../test/support/userActions';

describe('options', () => {
    it('replaces a January detour with the direct route for a trip on 15 July', async () => {
        await renderApp(createFakeServices({ now: WINTER_MORNING }));
        await planRoute('morskie-oko', 'schronisko-w-dolinie-pieciu-stawow');
        const januaryTimeMin = getSummaryFigures().timeMin;
        expect(screen.getByLabelText(/Closure detour \+/)).toBeOnTheScreen();

        await editTripOptions(async () => {
            await chooseOption('Other date');
            await confirmPickerValue('2027-07-15');
        });

        expect(getSummaryFigures().timeMin).toBeLessThan(januaryTimeMin);
        expect(screen.queryByLabelText(/Closure detour|Seasonally closed/)).toBeNull();
    });

    it('warns of a late finish until the offered start time is applied', async () => {
        await renderApp();
        await planRoute('kuznice', 'murowaniec');
        await openTripOptions();

        await chooseOption('Set a time');
        await confirmPickerValue('19:30');
        expect(screen.getByText('Ends after sunset')).toBeOnTheScreen();

        await pressButton(/^Start at/);
        expect(screen.getByText(/^Ends 1:0\d\sh before sunset$/)).toBeOnTheScreen();
    });

    it('names the marking of an avoided section', async () => {
        const plan = createStoredPlan(['zawrat', 'swinica'], {
            avoidedSectionIds: ['zawrat--swinica'],
        });
        await renderApp(createFakeServices({ stored: { plan } }));

        await openTripOptions();

        expect(screen.getByText('Red trail')).toBeOnTheScreen();
    });

    it('scales the time with the pace, down to 70%', async () => {
        await renderApp();
        await planRoute('kuznice', 'murowaniec');
        const listedTimeMin = getSummaryFigures().timeMin;

        await editTripOptions(async () => {
            await pressButton('Faster');
            await pressButton('Faster');
            await pressButton('Faster');
            expect(screen.getByRole('button', { name: 'Faster' })).toBeDisabled();
        });

        expect(screen.getByLabelText('Active options: Time 70%')).toBeOnTheScreen();
        expect(getSummaryFigures().timeMin / listedTimeMin).toBeCloseTo(0.7, 1);
    });
});

describe('waypoints', () => {
    beforeEach(async () => {
        await renderApp();
        await planRoute('zawrat', 'swinica');
        await openTripOptions();
    });

    it('explains the detour when a one-way route is reversed', async () => {
        await pressButton('Reverse');
        await pressButton('Back');

        await pressButton(/One-way detour \+/);

        expect(screen.getByText(/Open only in the other direction/)).toBeOnTheScreen();
    });

    it('inserts a waypoint found by search', async () => {
        await pressButton(/^Stop 1/);
        await pressButton('Insert a stop before');

        await fireEvent.changeText(await screen.findByLabelText('Place name'), 'murowaniec');
        await pressButton(/^Murowaniec/);

        expect(getMapWaypointIds()).toEqual(['murowaniec', 'zawrat', 'swinica']);
    });

    it('inserts a waypoint picked on the map', async () => {
        await pressButton(/^Stop 2/);
        await pressButton('Insert a stop before');
        await pressButton('Pick on the map');
        expect(screen.getByText('Pick a stop before Świnica')).toBeOnTheScreen();

        await pressMapPoint('murowaniec');

        expect(getMapWaypointIds()).toEqual(['zawrat', 'murowaniec', 'swinica']);
    });

    it('keeps the buttons with a waypoint that has moved', async () => {
        await pressButton(/^Stop 2/);
        await pressButton('Move up');

        await pressButton('Remove stop');

        expect(getMapWaypointIds()).toEqual(['zawrat']);
    });

    it('undoes "Back to start" from the snackbar', async () => {
        await pressButton('Back to start');
        expect(screen.getByLabelText(/^Stop 3: Zawrat/)).toBeOnTheScreen();

        await pressButton('Undo');

        expect(screen.queryByLabelText(/^Stop 3/)).toBeNull();
    });
});
