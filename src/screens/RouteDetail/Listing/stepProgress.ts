import { selectDisplayedRoute } from '../../../store/displayedRoute';
import { selectMatchedDistanceM } from '../../../store/itinerary/hikerPosition';
import type { RootState } from '../../../store/types';

export type StepProgress = 'walked' | 'current' | 'ahead';

/**
 * Returns the index of the step that the hiker is on, the step count at the finish, and null
 * without a position. It changes only at a point, so a fix does not re-render the listing.
 */
export function selectMatchedStepIndex(state: RootState): number | null {
    const walkedDistanceM = selectMatchedDistanceM(state);
    const steps = selectDisplayedRoute(state)?.steps;
    if (walkedDistanceM === null || !steps) {
        return null;
    }
    return steps.filter((step) => step.startDistanceM + step.section.distanceM <= walkedDistanceM)
        .length;
}

export function getStepProgress(stepIndex: number, currentStepIndex: number | null): StepProgress {
    if (currentStepIndex === null || stepIndex > currentStepIndex) {
        return 'ahead';
    }
    return stepIndex === currentStepIndex ? 'current' : 'walked';
}
