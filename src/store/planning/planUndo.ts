import { i18n } from '../../i18n/i18n';
import type { PlanDraft } from '../../storage/planEntry';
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

/** Withdraws an undo offer once the draft changes again, since it would discard that change. */
export const watchPlanUndo: Watcher = (store) =>
    watchState(store, selectPlanDraft, () => {
        if (selectUndoDraft(store.getState())) {
            store.dispatch(snackbarDismissed());
        }
    });
