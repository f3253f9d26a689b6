import { startPlanningStore } from '../../../test/support/startPlanningStore';
import { snackbarDismissed } from '../snackbar/snackbarSlice';
import { allowSection, avoidSection } from './optionEditing';
import { planOptionsChanged, selectIsPlanning, selectPlanOptions } from './planningSlice';
import { appendWaypoint, removeLastWaypoint } from './waypointEditing';

describe('removeLastWaypoint', () => {
    it('names the removed point', async () => {
        const { dispatch, getWaypointIds, getSnackbar } = await startPlanningStore(['a', 'b', 'c']);

        dispatch(removeLastWaypoint());

        expect(getWaypointIds()).toEqual(['a', 'b']);
        expect(getSnackbar().message).toBe('Removed c');
    });

    it.each([[[]], [['a']]])('exits planning mode from the waypoints %j', async (pointIds) => {
        const { dispatch, getState } = await startPlanningStore(pointIds);

        dispatch(removeLastWaypoint());

        expect(selectIsPlanning(getState())).toBe(false);
    });

    it('restores the whole plan with one undo after repeated removals', async () => {
        const plan = await startPlanningStore(['a', 'b', 'c'], { maxDifficulty: 3 });
        plan.dispatch(removeLastWaypoint());
        plan.dispatch(removeLastWaypoint());
        plan.dispatch(removeLastWaypoint());
        expect(plan.getSnackbar().message).toBe('Removed 3 stops');

        plan.pressSnackbarButton();

        expect(plan.getWaypointIds()).toEqual(['a', 'b', 'c']);
        expect(selectPlanOptions(plan.getState())).toEqual({ maxDifficulty: 3 });
    });

    it('starts a new undo once the snackbar has timed out', async () => {
        const plan = await startPlanningStore(['a', 'b', 'c']);
        plan.dispatch(removeLastWaypoint());
        plan.dispatch(snackbarDismissed());
        plan.dispatch(removeLastWaypoint());

        plan.pressSnackbarButton();

        expect(plan.getWaypointIds()).toEqual(['a', 'b']);
    });
});

it.each([
    ['a pick', appendWaypoint('d')],
    ['an option change', planOptionsChanged({ startTime: '07:00' })],
])('dismisses an undo that would discard %s', async (_title, laterEdit) => {
    const { dispatch, getSnackbar } = await startPlanningStore(['a', 'b', 'c']);
    dispatch(removeLastWaypoint());

    dispatch(laterEdit);

    expect(getSnackbar()).toBeNull();
});

describe('avoided sections', () => {
    it('lists a section once', async () => {
        const { dispatch, getState } = await startPlanningStore(['a', 'b']);

        dispatch(avoidSection('c-d'));
        dispatch(avoidSection('c-d'));

        expect(selectPlanOptions(getState()).avoidedSectionIds).toEqual(['c-d']);
    });

    it('allows one section and keeps avoiding the others', async () => {
        const { dispatch, getState } = await startPlanningStore([], {
            avoidedSectionIds: ['a-b', 'c-d'],
        });

        dispatch(allowSection('a-b'));

        expect(selectPlanOptions(getState()).avoidedSectionIds).toEqual(['c-d']);
    });

    it('can undo avoiding a section', async () => {
        const { dispatch, getState, pressSnackbarButton } = await startPlanningStore(['a', 'b']);
        dispatch(avoidSection('a-b'));

        pressSnackbarButton();

        expect(selectPlanOptions(getState())).toEqual({});
    });
});
