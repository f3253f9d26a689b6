import { fireEvent, screen } from '@testing-library/react-native';

import { getMapLines, pressMapPoint } from '../../../../test/fakes/FakeMapView';
import { getHikePosition } from '../../../../test/fixtures/storedHike';
import { emitFix, renderAppWithAccess } from '../../../../test/support/location';
import { getMapWaypointIds, planRoute, querySummary } from '../../../../test/support/planning';
import { itOnAndroid, pressDeviceBack, renderApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';

const HIKE_IDS = ['hrebienok', 'teryho-chata', 'hrebienok'];
const BELOW_HUT = getHikePosition(HIKE_IDS, 0.45);
const NEIGHBOURING_VALLEY = getHikePosition(['hrebienok', 'zbojnicka-chata'], 0.5);

function queryHeading(name) {
    return screen.queryByRole('heading', { name });
}

async function renderHikeBelowHut() {
    const services = await renderAppWithAccess('precise', HIKE_IDS);
    await emitFix(services, BELOW_HUT);
    return services;
}

async function leaveRoute(services) {
    for (let fixCount = 0; fixCount < 3; fixCount++) {
        await emitFix(services, NEIGHBOURING_VALLEY);
    }
}

describe('hike mode', () => {
    it('leaves the permission prompt to the location button on its card', async () => {
        const services = await renderApp();
        await planRoute('hrebienok', 'teryho-chata');

        await pressButton('Start');
        expect(services.location.requestCount).toBe(0);
        const [, cardButton] = screen.getAllByRole('button', { name: 'Show my location' });
        await fireEvent.press(cardButton);

        expect(services.location.requestCount).toBe(1);
    });

    it('names the colours of the current and the next trail in text', async () => {
        await renderHikeBelowHut();

        expect(screen.getByText('Green trail')).toBeOnTheScreen();
        expect(screen.getByText('Then · Green trail')).toBeOnTheScreen();
    });

    it('corrects the leg in one tap', async () => {
        await renderHikeBelowHut();
        expect(queryHeading('Téryho chata')).toBeOnTheScreen();

        await pressButton('Switch to way back');

        expect(queryHeading('Téryho chata')).toBeNull();
        expect(screen.getByText('Switch to way out')).toBeOnTheScreen();
    });

    it('keeps the trail and route lines as they are when a fix arrives', async () => {
        const services = await renderHikeBelowHut();
        const [trailLine] = getMapLines('trails');
        const [routeLine] = getMapLines('route');

        await emitFix(services, getHikePosition(HIKE_IDS, 0.46));

        expect(getMapLines('trails')[0]).toBe(trailLine);
        expect(getMapLines('route')[0]).toBe(routeLine);
    });

    it('distinguishes a route not yet reached from one that was left', async () => {
        const services = await renderAppWithAccess('precise', HIKE_IDS);

        await leaveRoute(services);
        expect(queryHeading('Not on the route yet')).toBeOnTheScreen();

        await emitFix(services, BELOW_HUT);
        await leaveRoute(services);
        expect(queryHeading('Off route')).toBeOnTheScreen();
    });

    it('shows the age of a stale fix', async () => {
        const services = await renderAppWithAccess('precise', HIKE_IDS);

        await emitFix(services, BELOW_HUT, { timestampMs: services.clock.nowMs - 300_000 });

        expect(screen.getByText('Last position: 5 min ago')).toBeOnTheScreen();
    });

    itOnAndroid('does not remove a point on Back', async () => {
        await renderApp();
        await planRoute('hrebienok', 'teryho-chata');
        await pressButton('Start');

        await pressDeviceBack();

        expect(getMapWaypointIds()).toEqual(['hrebienok', 'teryho-chata']);
    });

    it('returns to the plan after the end of the hike is confirmed', async () => {
        await renderApp();
        await planRoute('hrebienok', 'teryho-chata');
        await pressButton('Start');

        await pressButton('End hike');
        await pressButton('End');

        expect(screen.queryByText('Time left')).toBeNull();
        expect(querySummary()).toBeOnTheScreen();
    });
});

describe('routes from the position', () => {
    it('replans through the remaining waypoints from another valley', async () => {
        const services = await renderHikeBelowHut();
        await leaveRoute(services);

        await pressButton('Replan from here');
        await pressButton(/^Start the hike to Téryho chata – Hrebienok/);

        expect(queryHeading('Off route')).toBeNull();
        expect(getMapWaypointIds()).toEqual(['teryho-chata', 'hrebienok']);
    });

    it('leads to a point from its sheet', async () => {
        const services = await renderAppWithAccess('precise');
        await pressMapPoint('hrebienok');

        await pressButton('Take me there');
        await emitFix(services, BELOW_HUT);
        await pressButton(/^Start the hike to Hrebienok/);

        expect(screen.getByText('Time left')).toBeOnTheScreen();
    });

    it('leads to the point picked in planning mode', async () => {
        const services = await renderAppWithAccess('precise');
        await planRoute('sliezsky-dom');

        await pressButton('Routes from my position');
        await emitFix(services, BELOW_HUT);
        await pressButton(/^Start the hike to Sliezsky dom/);

        expect(screen.getByText('Time left')).toBeOnTheScreen();
    });

    it('stays available while the GPS signal is weak', async () => {
        const services = await renderHikeBelowHut();

        await emitFix(services, BELOW_HUT, { accuracyM: 80 });

        expect(screen.getByRole('button', { name: 'Routes from my position' })).toBeOnTheScreen();
    });

    it('shows a notice when no trail is near', async () => {
        const services = await renderAppWithAccess('precise', HIKE_IDS);
        await emitFix(services, { lat: 49.1, lon: 19.7 });

        await pressButton('Routes from my position');

        expect(screen.getByText('No marked trail nearby')).toBeOnTheScreen();
    });
});
