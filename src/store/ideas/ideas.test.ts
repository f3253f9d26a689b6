import { startStore } from '../../../test/support/startStore';
import { confirmDiscard } from '../planning/planLifecycle';
import {
    planningStarted,
    planOptionsChanged,
    selectPlanOptions,
    selectWaypointIds,
    waypointsChanged,
} from '../planning/planningSlice';
import { selectPlannedRoute } from '../planning/routeSelectors';
import { selectNetwork } from '../selectNetwork';
import { selectGoal, settingsChanged } from '../settings/settingsSlice';
import { selectSnackbarContent } from '../snackbar/snackbarSlice';
import { findIdeas } from './findIdeas';
import { selectDaylightLimitMin, selectIdeaDate, selectIdeaQuery } from './ideaSelectors';
import { categorySelected, criteriaChanged, filterChanged, ideaDateSelected } from './ideasSlice';
import { openIdea } from './openIdea';

const JANUARY_DATE = '2028-01-08';

async function startIdeas(...actions) {
    const { store } = await startStore();
    actions.forEach((action) => store.dispatch(action));
    const state = store.getState();
    return { store, ideas: findIdeas(selectNetwork(state), selectIdeaQuery(state)) };
}

function findClassic(ideas, classicId) {
    return ideas.find((idea) => idea.classicId === classicId);
}

describe('findIdeas', () => {
    it.each([
        [{ duration: 'short' }, 'vodopadSkok', 'giewont'],
        [{ duration: 'medium' }, 'giewont', 'rysyPoland'],
        [{ duration: 'long' }, 'rysyPoland', 'giewont'],
        [{ maxDifficulty: 3 }, 'teryhoChata', 'giewont'],
        [{ side: 'SK' }, 'rysySlovakia', 'rysyPoland'],
        [{ isOpenOnly: true }, 'morskieOko', 'krivan'],
    ])('with the filter %j, lists %s and not %s', async (filter, includedId, excludedId) => {
        const { ideas } = await startIdeas(ideaDateSelected(JANUARY_DATE), filterChanged(filter));
        const classicIds = ideas.map((idea) => idea.classicId);
        expect(classicIds).toContain(includedId);
        expect(classicIds).not.toContain(excludedId);
    });

    it('suggests nothing until a start is chosen', async () => {
        const { ideas } = await startIdeas(categorySelected('suggestions'));
        expect(ideas).toEqual([]);
    });

    it('suggests no chains by default', async () => {
        const { ideas } = await startIdeas(
            categorySelected('suggestions'),
            criteriaChanged({ startPointId: 'murowaniec', budgetHours: 7 }),
        );
        const steps = ideas.flatMap((idea) => idea.route.steps);
        expect(new Set(steps.map((step) => step.section.hasChains))).toEqual(new Set([false]));
    });
});

describe('selectIdeaDate', () => {
    const planStart = planningStarted({ options: { tripDate: '2027-08-01' } });

    it('follows the trip date of planning mode', async () => {
        const { store } = await startIdeas(planStart);
        expect(selectIdeaDate(store.getState())).toBe('2027-08-01');
    });

    it('uses the date that was chosen last', async () => {
        const { store } = await startIdeas(planStart, ideaDateSelected('2027-08-02'));
        expect(selectIdeaDate(store.getState())).toBe('2027-08-02');
        store.dispatch(planOptionsChanged({ tripDate: '2027-08-03' }));
        expect(selectIdeaDate(store.getState())).toBe('2027-08-03');
    });

    it('stays in winter after a closed hike is planned for summer', async () => {
        const winterPlanStart = planningStarted({ options: { tripDate: JANUARY_DATE } });
        const { store, ideas } = await startIdeas(winterPlanStart);
        store.dispatch(openIdea(findClassic(ideas, 'krivan')));
        expect(selectIdeaDate(store.getState())).toBe(JANUARY_DATE);
    });

    it('counts a past date as today', async () => {
        const { store } = await startIdeas(ideaDateSelected('2027-07-14'));
        expect(selectIdeaDate(store.getState())).toBe('2027-07-15');
    });
});

describe('selectDaylightLimitMin', () => {
    it.each([
        [6, undefined],
        [7, expect.any(Number)],
    ])('for %i hours in January returns %s', async (budgetHours, expected) => {
        const { store } = await startIdeas(
            ideaDateSelected(JANUARY_DATE),
            criteriaChanged({ budgetHours }),
        );
        expect(selectDaylightLimitMin(store.getState())).toEqual(expected);
    });
});

describe('openIdea', () => {
    it('gives each classic hike the route of its card, whatever the goal and pace', async () => {
        const { store, ideas } = await startIdeas(
            settingsChanged({ pacePercent: 130 }),
            ideaDateSelected(JANUARY_DATE),
        );
        for (const idea of ideas) {
            store.dispatch(settingsChanged({ goal: 'shortest' }));
            store.dispatch(openIdea(idea));
            store.dispatch(confirmDiscard());
            const { legs, totals } = idea.route;
            expect(selectPlannedRoute(store.getState())).toMatchObject({ legs, totals });
        }
    });

    it('keeps the shortest goal when it gives the same route', async () => {
        const { store, ideas } = await startIdeas(settingsChanged({ goal: 'shortest' }));
        store.dispatch(openIdea(findClassic(ideas, 'morskieOko')));
        expect(selectGoal(store.getState())).toBe('shortest');
        expect(selectSnackbarContent(store.getState())).toBeNull();
    });

    it('reports a change of the goal', async () => {
        const { store, ideas } = await startIdeas(settingsChanged({ goal: 'shortest' }));
        ideas.forEach((idea) => store.dispatch(openIdea(idea)));
        expect(selectSnackbarContent(store.getState())).toEqual({
            message: 'This hike switches your route goal to “Quickest”',
        });
    });

    it('drops the options of the previous plan', async () => {
        const options = { maxDifficulty: 1, startTime: '15:00', avoidedSectionIds: ['section'] };
        const { store, ideas } = await startIdeas(planningStarted({ options }));
        store.dispatch(openIdea(ideas[0]));
        expect(selectPlanOptions(store.getState())).toEqual({});
    });

    it('replaces an unedited idea without a confirmation', async () => {
        const { store, ideas } = await startIdeas();
        store.dispatch(openIdea(ideas[0]));
        store.dispatch(openIdea(ideas[1]));
        expect(selectWaypointIds(store.getState())).toEqual(ideas[1].route.pointIds);
    });

    it('keeps an edited idea until the user confirms', async () => {
        const { store, ideas } = await startIdeas();
        const editedIds = ideas[0].route.pointIds.slice(0, -1);
        store.dispatch(openIdea(ideas[0]));
        store.dispatch(waypointsChanged(editedIds));
        store.dispatch(openIdea(ideas[1]));
        expect(selectWaypointIds(store.getState())).toEqual(editedIds);
    });

    it('keeps an unsaved route until the user confirms', async () => {
        const pointIds = ['kuznice', 'giewont'];
        const { store, ideas } = await startIdeas(planningStarted({ pointIds }));
        store.dispatch(openIdea(ideas[0]));
        expect(selectWaypointIds(store.getState())).toEqual(pointIds);
    });
});
