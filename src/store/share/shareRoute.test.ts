import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { CLIMB_NETWORK } from '../../../test/fixtures/chart';
import { parseGpx } from '../../../test/support/parseGpx';
import { getSnackbarMessage, startStore } from '../../../test/support/startStore';
import { requestPlan } from '../planning/planLifecycle';
import { appendWaypoint, removeWaypoint } from '../planning/waypointEditing';
import { saveCurrentPlan } from '../savedRoutes/routeEditing';
import { settingsChanged } from '../settings/settingsSlice';
import { shareRoute } from './shareRoute';

async function startWithPlan({ options = {}, languageCode = 'en', pacePercent = 100 } = {}) {
    const services = createFakeServices({ languageCode });
    const { store } = await startStore({ services, network: CLIMB_NETWORK });
    store.dispatch(settingsChanged({ pacePercent }));
    store.dispatch(requestPlan({ pointIds: ['valley', 'summit'], options }));
    return { store, services };
}

async function sharePlanText(planOverrides = {}) {
    const { store, services } = await startWithPlan(planOverrides);
    await store.dispatch(shareRoute('text'));
    return services.system.shareText.mock.calls[0][0];
}

describe('sharing a GPX file', () => {
    it('names the file after the route and gives its type', async () => {
        const { store, services } = await startWithPlan();

        await store.dispatch(shareRoute('gpx'));

        expect(services.files.shareFile.mock.calls[0][0]).toMatchObject({
            name: 'limba-valley-summit.gpx',
            mimeType: 'application/gpx+xml',
            uti: 'com.topografix.gpx',
        });
    });

    it('carries the name of the saved route, and a safe form of it as the file name', async () => {
        const { store, services } = await startWithPlan();
        await store.dispatch(
            saveCurrentPlan(services.system.createUuid(), 'Rysy & <Łomnica> 1/2: PL?'),
        );

        await store.dispatch(shareRoute('gpx'));

        const [file] = services.files.shareFile.mock.calls[0];
        expect(file.name).toBe('limba-rysy-lomnica-1-2-pl.gpx');
        expect(parseGpx(file.text).track.properties.name).toBe('Rysy & <Łomnica> 1/2: PL?');
    });

    it('names the waypoints in the interface language', async () => {
        const { store, services } = await startWithPlan({ languageCode: 'pl' });

        await store.dispatch(shareRoute('gpx'));

        const { waypoints } = parseGpx(services.files.shareFile.mock.calls[0][0].text);
        expect(waypoints.map(({ properties }) => properties.name)).toEqual([
            'valley',
            'Hut',
            'Pass',
            'Szczyt',
        ]);
    });
});

describe('sharing the plan as text', () => {
    it('gives the date, the start and the finish with breaks', async () => {
        const text = await sharePlanText({
            options: { tripDate: '2027-08-01', startTime: '06:00' },
        });

        expect(text).toContain('Date: 1 August 2027\nStart: 06:00\nExpected finish: 07:12\n');
    });

    it('lists every point with its arrival time', async () => {
        const text = await sharePlanText({ options: { startTime: '06:00' } });

        expect(text).toContain(
            [
                '06:00 valley, 1000 m → Red trail',
                '06:24 Hut, 1500 m',
                '06:48 Pass, 2100 m',
                '07:12 Summit, 2345 m',
            ].join('\n'),
        );
    });

    it('gives the date of a finish on the next day', async () => {
        const text = await sharePlanText({ options: { startTime: '23:30' } });

        expect(text).toContain('Expected finish: 16 July 2027, 00:42');
    });

    it('gives walking times when there is no start time', async () => {
        expect(await sharePlanText()).toContain(
            '0:40\u00a0h Pass, 2100 m\n1:00\u00a0h Summit, 2345 m',
        );
    });

    it('drops the saved name once the waypoints differ from those saved', async () => {
        const { store, services } = await startWithPlan();
        await store.dispatch(saveCurrentPlan(services.system.createUuid(), 'Summit day'));
        store.dispatch(removeWaypoint(1));
        store.dispatch(appendWaypoint('hut'));

        await store.dispatch(shareRoute('text'));

        expect(services.system.shareText.mock.calls[0][0]).toMatch(/^Hiking plan: valley – Hut\n/);
    });

    it('states a pace other than the usual one', async () => {
        expect(await sharePlanText({ pacePercent: 150 })).toContain('150% of the usual time');
    });

    it.each(['en', 'pl', 'sk'])('ends with the rescue numbers in %s', async (languageCode) => {
        expect(await sharePlanText({ languageCode })).toMatch(
            /\(TOPR\): \+48 601 100 300, 985\n.*\(HZS\): 18 300, \+421 52 787 77 11\n.*: 112$/,
        );
    });
});

it.each(['gpx', 'text'])('shows a failure to share %s', async (format) => {
    const { store, services } = await startWithPlan();
    services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));
    services.system.shareText.mockRejectedValue(new Error('No activity found'));

    await store.dispatch(shareRoute(format));

    expect(getSnackbarMessage(store)).toMatch(/Could not share the route/);
});
