import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { findGoalAlternative } from '../../domain/plan/goalAlternative';
import { isSamePlan, type RoutePlan } from '../../domain/plan/routePlan';
import type { RouteGoal } from '../../domain/routing/types';
import { i18n } from '../../i18n/i18n';
import { selectToday } from '../environment/environmentSlice';
import { requestPlan } from '../planning/planLifecycle';
import { planningExited } from '../planning/planningSlice';
import { selectCurrentPlan } from '../planning/routeSelectors';
import { selectNetwork } from '../selectNetwork';
import { selectGoal } from '../settings/settingsSlice';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk, RootState } from '../types';
import { selectIdeaDate } from './ideaSelectors';
import { ideaDateSelected, ideaOpened, selectLastOpenedPlan } from './ideasSlice';

function selectIsPlanUneditedIdea(state: RootState): boolean {
    const lastOpenedPlan = selectLastOpenedPlan(state);
    return lastOpenedPlan !== null && isSamePlan(lastOpenedPlan, selectCurrentPlan(state));
}

/** Returns the user's goal, unless it would route the waypoints of `idea` differently. */
function selectIdeaGoal(state: RootState, { route, options }: HikeIdea): RouteGoal {
    const hasAlternative = findGoalAlternative(selectNetwork(state), route, options) !== null;
    return hasAlternative ? options.goal : selectGoal(state);
}

/** Replaces every option, so that planning mode shows the figures of the card. */
export function openIdea(idea: HikeIdea): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const { tripDate, maxDifficulty } = idea.options;
        const isToday = tripDate === selectToday(state);
        const plan: RoutePlan = {
            pointIds: [...idea.route.pointIds],
            goal: selectIdeaGoal(state, idea),
            options: { tripDate: isToday ? undefined : tripDate, maxDifficulty },
        };
        // A closed hike is planned for summer. Following that date would hide the winter warnings.
        dispatch(ideaDateSelected(selectIdeaDate(state)));
        // An unedited idea holds no user input, so it is replaced without a confirmation.
        if (selectIsPlanUneditedIdea(state)) {
            dispatch(planningExited());
        }
        dispatch(ideaOpened(plan));
        dispatch(requestPlan(plan));
        if (plan.goal !== selectGoal(state)) {
            const goal = i18n.t(`common.goal.${plan.goal}`);
            dispatch(snackbarShown({ message: i18n.t('ideas.goalChanged', { goal }) }));
        }
    };
}
