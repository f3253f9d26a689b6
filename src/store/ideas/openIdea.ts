import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { isSamePlan, type RoutePlan } from '../../domain/plan/routePlan';
import { selectToday } from '../environment/environmentSlice';
import { requestPlan } from '../planning/planLifecycle';
import { planningExited } from '../planning/planningSlice';
import { selectCurrentPlan } from '../planning/routeSelectors';
import type { AppThunk, RootState } from '../types';
import { ideaOpened, selectLastOpenedPlan } from './ideasSlice';

function selectIsPlanUneditedIdea(state: RootState): boolean {
    const lastOpenedPlan = selectLastOpenedPlan(state);
    return lastOpenedPlan !== null && isSamePlan(lastOpenedPlan, selectCurrentPlan(state));
}

/** Replaces the goal and every option, so that planning mode shows the figures of the card. */
export function openIdea({ route, options }: HikeIdea): AppThunk {
    return (dispatch, getState) => {
        const { goal, tripDate, maxDifficulty } = options;
        const isToday = tripDate === selectToday(getState());
        const plan: RoutePlan = {
            pointIds: [...route.pointIds],
            goal,
            options: { tripDate: isToday ? undefined : tripDate, maxDifficulty },
        };
        // An unedited idea holds no user input, so it is replaced without a confirmation.
        if (selectIsPlanUneditedIdea(getState())) {
            dispatch(planningExited());
        }
        dispatch(ideaOpened(plan));
        dispatch(requestPlan(plan));
    };
}
