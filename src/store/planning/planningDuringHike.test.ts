import { startPlanningStore } from '../../../test/support/startPlanningStore';
import { startHike } from '../hike/hikeLifecycle';
import { startPlanning } from './planLifecycle';
import { selectIsPlanning, selectPendingDiscard } from './planningSlice';
import { selectUndoDraft } from './planUndo';
import { removeLastWaypoint } from './waypointEditing';

const HIKED_PLAN = { pointIds: ['a', 'c'], goal: 'quickest', options: {} };

it('requires a confirmation before planning starts during a hike', async () => {
    const { dispatch, getState } = await startPlanningStore([]);
    dispatch(startHike(HIKED_PLAN));

    dispatch(startPlanning());

    expect(selectIsPlanning(getState())).toBe(false);
    expect(selectPendingDiscard(getState())).toMatchObject({ type: 'replace' });
});

it('dismisses the undo of an exited plan when a hike starts', async () => {
    const { dispatch, getState } = await startPlanningStore(['a']);
    dispatch(removeLastWaypoint());

    dispatch(startHike(HIKED_PLAN));

    expect(selectUndoDraft(getState())).toBeNull();
});
