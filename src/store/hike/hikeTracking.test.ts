import { createLineWalk, getGridPosition } from '../../../test/fixtures/hike';
import { startHikeStore, startLocationStore } from '../../../test/support/startLocationStore';
import { selectDisplayedRoute, selectWalkedDistanceM } from '../displayedRoute';
import { selectDisplacementToRoute, selectHikeGuidance } from './hikeSelectors';
import { correctLeg } from './hikeTracking';

jest.useFakeTimers();

function walkLine({ location }, ...northingsM) {
    createLineWalk(...northingsM).forEach((fix) => location.emitFix(fix));
}

async function readDistanceAfterRestart(services) {
    await jest.advanceTimersByTimeAsync(0);
    const { selectValue } = await startLocationStore({ services });
    return Math.round(selectValue(selectWalkedDistanceM));
}

it('leaves half of B-C when the first fix is halfway along it', async () => {
    const { emitFix, selectValue } = await startHikeStore(['a', 'b', 'c']);

    emitFix(getGridPosition(1500));

    expect(selectValue(selectHikeGuidance).toFinish).toMatchObject({
        distanceM: expect.closeTo(500),
        timeMin: 10,
    });
});

it.each([
    ['with 2000 m accuracy', { accuracyM: 2000 }],
    ['with a stale timestamp', { timestampMs: 0 }],
])('does not snap a fix %s to the route', async (_title, overrides) => {
    const { emitFix, selectValue } = await startHikeStore(['a', 'c']);

    emitFix(getGridPosition(1500), overrides);

    expect(selectValue(selectWalkedDistanceM)).toBe(0);
});

describe('off route', () => {
    async function leaveRoute(overrides = {}) {
        const context = await startHikeStore(['a', 'c']);
        for (const eastM of [80, 90, 100, 110, 120]) {
            context.emitFix(getGridPosition(500, eastM), overrides);
        }
        return context;
    }

    it('plays one haptic', async () => {
        const { services } = await leaveRoute();

        expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
    });

    it('gives the distance and direction back', async () => {
        const { selectValue } = await leaveRoute();

        expect(selectValue(selectDisplacementToRoute)).toEqual({
            distanceM: expect.closeTo(120),
            direction: 'w',
        });
    });

    it('is not caused by inaccurate fixes', async () => {
        const { services } = await leaveRoute({ accuracyM: 65 });

        expect(services.haptics.playWarning).not.toHaveBeenCalled();
    });
});

it('plays one haptic when the hiker walks the wrong way', async () => {
    const { services } = await startHikeStore(['a', 'c']);

    walkLine(services, 1000, 500);

    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
});

it('keeps the identity of the route across fixes and checkpoints', async () => {
    const { services, selectValue } = await startHikeStore(['a', 'c']);
    const route = selectValue(selectDisplayedRoute);

    walkLine(services, 0, 500);

    expect(selectValue(selectDisplayedRoute)).toBe(route);
});

describe('storage', () => {
    it('is written about once in 100 m, not for each fix', async () => {
        const { services, advanceTime } = await startHikeStore(['a', 'c']);
        const setItem = jest.spyOn(services.keyValueStore, 'setItem');

        walkLine(services, 0, 350);
        await advanceTime();

        expect(setItem).toHaveBeenCalledTimes(3);
    });

    it('holds the exact progress once the app is in the background', async () => {
        const { services } = await startHikeStore(['a', 'c', 'a']);
        walkLine(services, 0, 2000, 1730);

        services.appLifecycle.setValue(false);

        expect(await readDistanceAfterRestart(services)).toBe(2270);
    });

    it('holds a leg correction', async () => {
        const { dispatch, emitFix, services } = await startHikeStore(['a', 'c', 'a']);
        emitFix(getGridPosition(600));

        dispatch(correctLeg());

        expect(await readDistanceAfterRestart(services)).toBe(3400);
    });
});
