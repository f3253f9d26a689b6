import { findPoint } from '../../domain/network/lookup';
import { isTrailPoint } from '../../domain/network/traversal';
import {
    findWaypointError,
    isProperPrefix,
    removeConsecutiveDuplicates,
    type WaypointError,
} from '../../domain/plan/waypoints';
import { MAX_WAYPOINT_COUNT } from '../../domain/routing/types';
import { i18n } from '../../i18n/i18n';
import { featureSelected } from '../map/mapSlice';
import { selectNetwork } from '../selectNetwork';
import { selectLanguage } from '../settings/language';
import { type SnackbarContent, snackbarDismissed, snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk, RootState } from '../types';
import {
    planningExited,
    selectInsertionIndex,
    selectPlanDraft,
    selectWaypointIds,
    waypointsChanged,
} from './planningSlice';
import { offerUndo, selectUndoDraft } from './planUndo';
import { getWaypointName } from './waypointName';

function selectPointName(state: RootState, pointId: string): string {
    return getWaypointName(selectNetwork(state), pointId, selectLanguage(state));
}

/** For an off-trail point, links to its sheet, which offers the nearest trail point. */
function refuseEdit(error: WaypointError, pointIds: readonly string[]): AppThunk {
    return (dispatch, getState, { haptics }) => {
        const network = selectNetwork(getState());
        const content: SnackbarContent = {
            message: i18n.t(`planning.error.${error}`, { limit: MAX_WAYPOINT_COUNT }),
        };
        const pointId = pointIds.find((id) => findPoint(network, id) && !isTrailPoint(network, id));
        if (error === 'noTrail' && pointId) {
            const action = featureSelected({ type: 'point', pointId });
            content.button = { label: i18n.t('planning.error.showPoint'), action };
        }
        haptics.playWarning();
        dispatch(snackbarShown(content));
    };
}

/** Applies `editedIds`, or shows why they are refused. An `undoMessage` adds the undo snackbar. */
function editWaypoints(editedIds: readonly string[], undoMessage?: string): AppThunk {
    return (dispatch, getState, { haptics }) => {
        const draft = selectPlanDraft(getState());
        const pointIds = removeConsecutiveDuplicates(editedIds);
        if (!draft || pointIds.join() === draft.pointIds.join()) {
            return;
        }
        const error = findWaypointError(selectNetwork(getState()), draft.pointIds, pointIds);
        if (error) {
            dispatch(refuseEdit(error, pointIds));
            return;
        }
        haptics.playSelection();
        dispatch(waypointsChanged(pointIds));
        if (undoMessage) {
            dispatch(offerUndo(undoMessage, draft));
        } else {
            dispatch(snackbarDismissed());
        }
    };
}

export function insertWaypoint(pointId: string, index: number): AppThunk {
    return (dispatch, getState) => {
        const pointIds = selectWaypointIds(getState());
        const editedIds = [...pointIds.slice(0, index), pointId, ...pointIds.slice(index)];
        const name = selectPointName(getState(), pointId);
        dispatch(editWaypoints(editedIds, i18n.t('planning.edit.added', { name })));
    };
}

/** Adds a picked point at the end, or at the index of a pending insertion. */
export function appendWaypoint(pointId: string): AppThunk {
    return (dispatch, getState) => {
        const insertionIndex = selectInsertionIndex(getState());
        dispatch(
            insertionIndex === null
                ? editWaypoints([...selectWaypointIds(getState()), pointId])
                : insertWaypoint(pointId, insertionIndex),
        );
    };
}

export function removeWaypoint(removedIndex: number): AppThunk {
    return (dispatch, getState) => {
        const pointIds = selectWaypointIds(getState());
        const editedIds = pointIds.filter((_, index) => index !== removedIndex);
        const name = selectPointName(getState(), pointIds[removedIndex]);
        dispatch(editWaypoints(editedIds, i18n.t('planning.edit.removed', { name })));
    };
}

export function moveWaypoint(fromIndex: number, toIndex: number): AppThunk {
    return (dispatch, getState) => {
        const editedIds = [...selectWaypointIds(getState())];
        const [pointId] = editedIds.splice(fromIndex, 1);
        editedIds.splice(toIndex, 0, pointId);
        const name = selectPointName(getState(), pointId);
        dispatch(editWaypoints(editedIds, i18n.t('planning.edit.moved', { name })));
    };
}

export function reverseWaypoints(): AppThunk {
    return (dispatch, getState) => {
        const editedIds = [...selectWaypointIds(getState())].reverse();
        dispatch(editWaypoints(editedIds, i18n.t('planning.edit.reversed')));
    };
}

export function appendStartWaypoint(): AppThunk {
    return (dispatch, getState) => {
        const pointIds = selectWaypointIds(getState());
        const editedIds = [...pointIds, ...pointIds.slice(0, 1)];
        dispatch(editWaypoints(editedIds, i18n.t('planning.edit.returnAdded')));
    };
}

/**
 * Handles device Back and the undo button, and exits planning mode when no point remains.
 * Consecutive removals share one undo, so that repeated presses cannot lose a route.
 */
export function removeLastWaypoint(): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const pointIds = selectWaypointIds(state);
        const remainingIds = pointIds.slice(0, -1);
        dispatch(remainingIds.length > 0 ? waypointsChanged(remainingIds) : planningExited());
        if (pointIds.length === 0) {
            return;
        }
        const undoDraft = selectUndoDraft(state);
        if (undoDraft && isProperPrefix(pointIds, undoDraft.pointIds)) {
            const count = undoDraft.pointIds.length - remainingIds.length;
            dispatch(offerUndo(i18n.t('planning.edit.removedSeveral', { count }), undoDraft));
        } else {
            const name = selectPointName(state, pointIds[remainingIds.length]);
            dispatch(offerUndo(i18n.t('planning.edit.removed', { name }), selectPlanDraft(state)));
        }
    };
}
