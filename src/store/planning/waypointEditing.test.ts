import { startPlanningStore } from '../../../test/support/startPlanningStore';
import { selectSelectedFeature } from '../map/mapSlice';
import { insertionStarted, selectInsertionIndex } from './planningSlice';
import { selectRouteFailure } from './routeSelectors';
import {
    appendStartWaypoint,
    appendWaypoint,
    insertWaypoint,
    moveWaypoint,
    removeWaypoint,
    reverseWaypoints,
} from './waypointEditing';

const TWENTY_POINT_IDS = [...'ab'.repeat(10)];

describe('appendWaypoint', () => {
    it('appends the point with a haptic', async () => {
        const { dispatch, getWaypointIds, services } = await startPlanningStore(['a']);

        dispatch(appendWaypoint('c'));

        expect(getWaypointIds()).toEqual(['a', 'c']);
        expect(services.haptics.playSelection).toHaveBeenCalledTimes(1);
    });

    it('ignores the same point twice in a row', async () => {
        const { dispatch, getWaypointIds, getSnackbar } = await startPlanningStore(['a', 'b']);

        dispatch(appendWaypoint('b'));

        expect(getWaypointIds()).toEqual(['a', 'b']);
        expect(getSnackbar()).toBeNull();
    });

    it.each([
        ['a point of another component', ['a'], 'island'],
        ['an off-trail point', ['a'], 'lake'],
        ['an off-trail start', [], 'lake'],
        ['a point against a one-way section', ['exit'], 'd'],
    ])('rejects %s', async (_title, pointIds, pointId) => {
        const { dispatch, getWaypointIds, getSnackbar } = await startPlanningStore(pointIds);

        dispatch(appendWaypoint(pointId));

        expect(getWaypointIds()).toEqual(pointIds);
        expect(getSnackbar().message).toBe('No trail connects these points');
    });

    it('links to the sheet of a rejected off-trail point', async () => {
        const { dispatch, getState, pressSnackbarButton } = await startPlanningStore(['a']);
        dispatch(appendWaypoint('lake'));

        pressSnackbarButton();

        expect(selectSelectedFeature(getState())).toEqual({ type: 'point', pointId: 'lake' });
    });

    it('accepts a point that only an option blocks, and names the option', async () => {
        const { dispatch, getState, getSnackbar } = await startPlanningStore(['a'], {
            maxDifficulty: 3,
        });

        dispatch(appendWaypoint('peak'));

        expect(getSnackbar()).toBeNull();
        expect(selectRouteFailure(getState()).blockingConstraints).toEqual(['maxDifficulty']);
    });

    it('rejects an unconnected point while an option blocks an earlier leg', async () => {
        const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'peak'], {
            maxDifficulty: 3,
        });

        dispatch(appendWaypoint('island'));

        expect(getWaypointIds()).toEqual(['a', 'peak']);
    });

    it('accepts the 20th point and refuses the 21st', async () => {
        const { dispatch, getWaypointIds, getSnackbar } = await startPlanningStore(
            TWENTY_POINT_IDS.slice(0, -1),
        );

        dispatch(appendWaypoint('b'));
        dispatch(appendWaypoint('c'));

        expect(getWaypointIds()).toEqual(TWENTY_POINT_IDS);
        expect(getSnackbar().message).toBe('A route can have at most 20 stops');
    });

    it('uses a pending insertion index for one pick', async () => {
        const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'c']);
        dispatch(insertionStarted(1));

        dispatch(appendWaypoint('b'));
        dispatch(appendWaypoint('d'));

        expect(getWaypointIds()).toEqual(['a', 'b', 'c', 'd']);
    });

    it('keeps a pending insertion after a rejected pick', async () => {
        const { dispatch, getState } = await startPlanningStore(['a', 'c']);
        dispatch(insertionStarted(1));

        dispatch(appendWaypoint('lake'));

        expect(selectInsertionIndex(getState())).toBe(1);
    });
});

describe.each([
    ['insertWaypoint', insertWaypoint('d', 0), ['d', 'a', 'b', 'c']],
    ['removeWaypoint', removeWaypoint(1), ['a', 'c']],
    ['moveWaypoint', moveWaypoint(2, 1), ['a', 'c', 'b']],
    ['reverseWaypoints', reverseWaypoints(), ['c', 'b', 'a']],
    ['appendStartWaypoint', appendStartWaypoint(), ['a', 'b', 'c', 'a']],
])('%s', (_name, edit, expectedIds) => {
    it(`turns a,b,c into ${expectedIds}`, async () => {
        const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'b', 'c']);

        dispatch(edit);

        expect(getWaypointIds()).toEqual(expectedIds);
    });

    it('can be undone', async () => {
        const { dispatch, getWaypointIds, pressSnackbarButton } = await startPlanningStore([
            'a',
            'b',
            'c',
        ]);
        dispatch(edit);

        pressSnackbarButton();

        expect(getWaypointIds()).toEqual(['a', 'b', 'c']);
    });
});

it('merges two visits to a point that a removal makes consecutive', async () => {
    const { dispatch, getWaypointIds } = await startPlanningStore(['a', 'b', 'a', 'c']);

    dispatch(removeWaypoint(1));

    expect(getWaypointIds()).toEqual(['a', 'c']);
});

it('refuses to reverse a route that has no legal way back', async () => {
    const { dispatch, getWaypointIds, getSnackbar } = await startPlanningStore(['a', 'exit']);

    dispatch(reverseWaypoints());

    expect(getWaypointIds()).toEqual(['a', 'exit']);
    expect(getSnackbar().message).toBe('No trail connects these points');
});

it('removes one of two consecutive unknown points of a stored plan', async () => {
    const { dispatch, getWaypointIds } = await startPlanningStore([
        'a',
        'removed1',
        'removed2',
        'c',
    ]);

    dispatch(removeWaypoint(1));

    expect(getWaypointIds()).toEqual(['a', 'removed2', 'c']);
});
