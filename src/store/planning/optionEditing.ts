import type { PlanOptions } from '../../domain/plan/routePlan';
import { i18n } from '../../i18n/i18n';
import type { AppThunk } from '../types';
import { planOptionsChanged, selectPlanDraft, selectPlanOptions } from './planningSlice';
import { offerUndo } from './planUndo';

/** For a change whose control disappears once used, so that only the snackbar can revert it. */
export function changeOptionsWithUndo(
    options: PlanOptions,
    undoMessage: string = i18n.t('planning.edit.optionsChanged'),
): AppThunk {
    return (dispatch, getState) => {
        const draft = selectPlanDraft(getState());
        if (draft) {
            dispatch(planOptionsChanged(options));
            dispatch(offerUndo(undoMessage, draft));
        }
    };
}

/** Does nothing outside planning mode. */
export function avoidSection(sectionId: string): AppThunk {
    return (dispatch, getState) => {
        const { avoidedSectionIds = [] } = selectPlanOptions(getState());
        if (!avoidedSectionIds.includes(sectionId)) {
            const options = { avoidedSectionIds: [...avoidedSectionIds, sectionId] };
            dispatch(changeOptionsWithUndo(options, i18n.t('planning.edit.sectionAvoided')));
        }
    };
}

export function allowSection(sectionId: string): AppThunk {
    return (dispatch, getState) => {
        const { avoidedSectionIds = [] } = selectPlanOptions(getState());
        const options = { avoidedSectionIds: avoidedSectionIds.filter((id) => id !== sectionId) };
        dispatch(changeOptionsWithUndo(options, i18n.t('planning.edit.sectionAllowed')));
    };
}
