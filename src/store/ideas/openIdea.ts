import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { selectToday } from '../environment/environmentSlice';
import { requestPlan } from '../planning/planLifecycle';
import type { AppThunk } from '../types';

/** Replaces the goal and every option, so that planning mode shows the figures of the card. */
export function openIdea({ route, options }: HikeIdea): AppThunk {
    return (dispatch, getState) => {
        const isToday = options.tripDate === selectToday(getState());
        dispatch(
            requestPlan({
                pointIds: [...route.pointIds],
                goal: options.goal,
                options: {
                    tripDate: isToday ? undefined : options.tripDate,
                    maxDifficulty: options.maxDifficulty,
                },
            }),
        );
    };
}
