import { i18n } from '../../i18n/i18n';
import type { Hike } from '../../storage/hikeEntry';
import type { PlanDraft } from '../../storage/planEntry';
import { selectHike } from '../hike/hikeSlice';
import { selectSnackbarContent, snackbarDismissed, snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk, RootState } from '../types';
import { type Watcher, watchState } from '../watchState';
import { draftRestored, selectPlanDraft } from './planningSlice';

/** Call this after the edit, with the draft as it was before. */
export function offerUndo(message: string, previousDraft: PlanDraft | null): AppThunk {
    return (dispatch) => {
        const button = {
            label: i18n.t('common.action.undo'),
            action: draftRestored(previousDraft),
        };
        dispatch(snackbarShown({ message, button }));
    };
}

/** The draft that the visible snackbar would restore, if any. */
export function selectUndoDraft(state: RootState): PlanDraft | null {
    const action = selectSnackbarContent(state)?.button?.action;
    return draftRestored.match(action) ? action.payload : null;
}

function selectHikeOrDraft(state: RootState): Hike | PlanDraft | null {
    return selectHike(state) ?? selectPlanDraft(state);
}

/** Dismisses the undo snackbar when it would revert a later edit, or open a plan during a hike. */
export const watchPlanUndo: Watcher = (store) =>
    watchState(store, selectHikeOrDraft, () => {
        if (selectUndoDraft(store.getState())) {
            store.dispatch(snackbarDismissed());
        }
    });
