import { startPlanningStore } from '../../../test/support/startPlanningStore';
import { startStore } from '../../../test/support/startStore';
import { environmentChanged } from '../environment/environmentSlice';
import { planningStarted, planOptionsChanged } from './planningSlice';
import { selectPlannedRoute, selectRouteNotices } from './routeSelectors';

async function planFiveLakesRoute() {
    const { store } = await startStore();
    store.dispatch(
        planningStarted({ pointIds: ['kuznice', 'schronisko-w-dolinie-pieciu-stawow'] }),
    );
    return store;
}

function selectVisitedPointIds(state) {
    return selectPlannedRoute(state).steps.map((step) => step.toPointId);
}

describe('Kuźnice to Dolina Pięciu Stawów', () => {
    it('is difficult without a limit, and does not cross Zawrat with limit 3', async () => {
        const { dispatch, getState } = await planFiveLakesRoute();
        expect(selectPlannedRoute(getState()).totals.difficulty).toBeGreaterThan(3);

        dispatch(planOptionsChanged({ maxDifficulty: 3 }));

        expect(selectVisitedPointIds(getState())).not.toContain('zawrat');
        expect(selectPlannedRoute(getState()).totals.difficulty).toBeLessThanOrEqual(3);
    });

    it('has a detour notice and no difficulty warning with limit 3', async () => {
        const { dispatch, getState } = await planFiveLakesRoute();

        dispatch(planOptionsChanged({ maxDifficulty: 3 }));

        expect(selectRouteNotices(getState())).toMatchObject([
            { detour: { cause: 'maxDifficulty' } },
        ]);
    });

    it('is not routed again when only the start time changes', async () => {
        const { dispatch, getState } = await planFiveLakesRoute();
        const route = selectPlannedRoute(getState());

        dispatch(planOptionsChanged({ startTime: '06:00' }));

        expect(selectPlannedRoute(getState())).toBe(route);
    });
});

it.each([
    [{}, [{ kind: 'tooLate', tomorrow: '2027-07-16' }]],
    [{ tripDate: '2027-07-16' }, []],
    [{ startTime: '08:00' }, []],
])(
    'at 19:30, gives a route of one hour with options %j the notices %j',
    async (options, expected) => {
        const { dispatch, getState } = await startPlanningStore(['a', 'd'], options);

        dispatch(environmentChanged({ nowMs: Date.parse('2027-07-15T19:30:00+02:00') }));

        expect(selectRouteNotices(getState())).toEqual(expected);
    },
);
