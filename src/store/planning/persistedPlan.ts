import { type PlanDraft, planEntry } from '../../storage/planEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { draftRestored, selectPlanDraft } from './planningSlice';

export const persistedPlan: PersistedValue<PlanDraft | null> = {
    entry: planEntry,
    // A read that is retried after start-up must not replace a plan made in the meantime.
    createRestoreAction: (draft, state) => draftRestored(selectPlanDraft(state) ?? draft),
    selectAutosavedValue: selectPlanDraft,
};
