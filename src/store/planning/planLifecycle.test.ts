import { startPlanningStore } from '../../../test/support/startPlanningStore';
import { selectCameraRequest } from '../map/mapSlice';
import { deleteSavedRoute, saveCurrentPlan } from '../savedRoutes/routeEditing';
import { settingsChanged } from '../settings/settingsSlice';
import {
    confirmDiscard,
    confirmDiscardIfSaved,
    requestExitPlanning,
    requestPlan,
    startPlanning,
} from './planLifecycle';
import { planOptionsChanged, selectIsPlanning, selectPendingDiscard } from './planningSlice';
import { selectCurrentPlan } from './routeSelectors';
import { appendWaypoint } from './waypointEditing';

const ROUTE_ID = '00000000-0000-4000-8000-000000000001';

describe('requestPlan', () => {
    it('loads the points, goal and options over a single point, and fits the camera', async () => {
        const { dispatch, getState } = await startPlanningStore(['a'], { maxDifficulty: 2 });
        const plan = { pointIds: ['b', 'd'], goal: 'shortest', options: { startTime: '06:00' } };

        dispatch(requestPlan(plan));

        expect(selectCurrentPlan(getState())).toEqual(plan);
        expect(selectCameraRequest(getState()).type).toBe('fit');
    });

    it('keeps the difficulty limit when the request has no options', async () => {
        const { dispatch, getState } = await startPlanningStore(['a'], { maxDifficulty: 2 });

        dispatch(requestPlan({ pointIds: ['c'] }));

        expect(selectCurrentPlan(getState()).options).toEqual({ maxDifficulty: 2 });
    });

    it('replaces an unsaved route only after confirmation', async () => {
        const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'b']);

        dispatch(requestPlan({ pointIds: ['c'] }));
        expect(getWaypointIds()).toEqual(['a', 'b']);

        dispatch(confirmDiscard());
        expect(getWaypointIds()).toEqual(['c']);
    });
});

describe('requestExitPlanning', () => {
    it('exits without a confirmation from a saved route', async () => {
        const { dispatch, getState } = await startPlanningStore(['a', 'b'], { maxDifficulty: 3 });
        await dispatch(saveCurrentPlan(ROUTE_ID, 'Walk'));

        dispatch(requestExitPlanning());

        expect(selectIsPlanning(getState())).toBe(false);
    });

    it.each([
        ['extended', appendWaypoint('c')],
        ['given another option', planOptionsChanged({ startTime: '07:00' })],
        ['given another goal', settingsChanged({ goal: 'shortest' })],
        ['deleted', deleteSavedRoute(ROUTE_ID)],
    ])('requires a confirmation when the saved route has since been %s', async (_title, change) => {
        const { dispatch, getState } = await startPlanningStore(['a', 'b']);
        await dispatch(saveCurrentPlan(ROUTE_ID, 'Walk'));
        await dispatch(change);

        dispatch(requestExitPlanning());

        expect(selectPendingDiscard(getState())).toEqual({ type: 'exit' });
    });

    it('keeps the route when saving it first is cancelled', async () => {
        const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'b']);
        dispatch(requestExitPlanning());

        dispatch(confirmDiscardIfSaved());

        expect(getWaypointIds()).toEqual(['a', 'b']);
    });
});

it('keeps the route when startPlanning is dispatched again', async () => {
    const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'b']);

    dispatch(startPlanning());

    expect(getWaypointIds()).toEqual(['a', 'b']);
});
