import { act, screen } from '@testing-library/react-native';

import { createNetwork, createPoint, createSection } from '../../../../test/fixtures/network';
import { WINTER_CLOSURE } from '../../../../test/fixtures/routing';
import { renderWithProviders } from '../../../../test/support/renderApp';
import { chooseOption, pressButton } from '../../../../test/support/userActions';
import { formatDuration } from '../../../domain/format/quantities';
import { featureSelected } from '../../../store/map/mapSlice';
import {
    planningStarted,
    selectPlanOptions,
    selectWaypointIds,
} from '../../../store/planning/planningSlice';
import { FeatureSheet } from './FeatureSheet';

const CLIMB = createSection('hut', 'pass', {
    markColor: 'red',
    extraMarkColors: ['green'],
    distanceM: 3200,
    ascentM: 670,
    descentM: 20,
    timeForwardMin: 120,
    timeBackwardMin: 80,
    timeForwardSource: 'published',
    timeBackwardSource: 'estimated',
    difficulty: 4,
    hasChains: true,
    seasonalClosure: WINTER_CLOSURE,
});
const NETWORK = createNetwork(
    [CLIMB, createSection('ridge', 'pass', { isOneWay: true })],
    [
        createPoint('hut', { name: 'Low Hut', type: 'hut', lat: 49.2 }),
        createPoint('pass', {
            name: 'High Pass',
            type: 'pass',
            lat: 49.22,
            elevationM: 2150,
            isOnBorder: true,
            description: 'A narrow pass.',
        }),
        createPoint('ridge', { name: 'Ridge', lat: 49.23 }),
        createPoint('crag', { name: 'Crag', type: 'peak', lat: 49.205 }),
    ],
);

async function renderSheet(feature, planDraft?) {
    const onHeightChange = jest.fn();
    const { store } = await renderWithProviders(
        <FeatureSheet onHeightChange={onHeightChange} onExpansionChange={jest.fn()} />,
        {
            network: NETWORK,
        },
    );
    if (planDraft) {
        await act(() => store.dispatch(planningStarted(planDraft)));
    }
    await act(() => store.dispatch(featureSelected(feature)));
    return { store, onHeightChange };
}

function queryButton(name) {
    return screen.queryByRole('button', { name });
}

describe('point sheet', () => {
    it('shows the name, type, side, elevation and description', async () => {
        await renderSheet({ type: 'point', pointId: 'pass' });

        for (const text of ['High Pass', 'Pass · Poland / Slovakia', '2150 m', 'A narrow pass.']) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
    });

    it('gives every fact of a trail in the direction away from the point', async () => {
        await renderSheet({ type: 'point', pointId: 'pass' });

        expect(queryButton(/^To Low Hut/)).toHaveAccessibleName(
            'To Low Hut, Red trail, Green trail, ' +
                `Time there: ${formatDuration(80, true)}, Time back: ${formatDuration(120)}, ` +
                'Distance: 3.2 km, Ascent: 20 m, Descent: 670 m, ' +
                'Difficulty 4 of 5: Difficult (chains), Chains, Closed 1 November – 31 May',
        );
    });

    it('names the marks of a trail in visible text', async () => {
        await renderSheet({ type: 'point', pointId: 'pass' });

        expect(queryButton(/^To Low Hut/)).toHaveTextContent(/Red trail, Green trail/);
    });

    it('gives the ban and no time for a forbidden direction', async () => {
        await renderSheet({ type: 'point', pointId: 'pass' });

        expect(queryButton(/^To Ridge/)).toHaveAccessibleName(/no entry this way/);
        expect(queryButton(/^To Ridge/)).not.toHaveAccessibleName(/Time there/);
    });

    it('has no "Add to route" outside planning mode', async () => {
        await renderSheet({ type: 'point', pointId: 'hut' });

        expect(queryButton('Add to route')).toBeNull();
    });

    it('starts a route', async () => {
        const { store } = await renderSheet({ type: 'point', pointId: 'hut' });

        await pressButton('Start route here');

        expect(selectWaypointIds(store.getState())).toEqual(['hut']);
    });

    it('offers no route action for an off-trail point', async () => {
        await renderSheet({ type: 'point', pointId: 'crag' }, { pointIds: ['pass'] });

        expect(screen.getByText('No marked trail leads here')).toBeOnTheScreen();
        expect(queryButton(/route/i)).toBeNull();
    });

    it('leads from an off-trail point to the nearest trail point', async () => {
        await renderSheet({ type: 'point', pointId: 'crag' });
        expect(screen.getByText(/560 m away .* not a walking route/)).toBeOnTheScreen();

        await pressButton(/^Low Hut, Hut/);

        expect(screen.getByRole('heading', { name: 'Low Hut' })).toBeOnTheScreen();
    });

    it('reports its resting height, and 0 once closed', async () => {
        const { onHeightChange } = await renderSheet({ type: 'point', pointId: 'hut' });
        expect(onHeightChange.mock.lastCall[0]).toBeGreaterThan(0);

        await pressButton('Close details');

        expect(onHeightChange).toHaveBeenLastCalledWith(0);
    });
});

describe('section sheet', () => {
    const feature = { type: 'section', sectionId: CLIMB.id };

    it('opens from a row in its direction, and returns to the point', async () => {
        await renderSheet({ type: 'point', pointId: 'pass' });

        await pressButton(/^To Low Hut/);
        expect(screen.getByRole('heading', { name: 'High Pass – Low Hut' })).toBeOnTheScreen();

        await pressButton('Back to High Pass');
        expect(screen.getByRole('heading', { name: 'High Pass' })).toBeOnTheScreen();
    });

    it('names the colours of the trail marks in text', async () => {
        await renderSheet(feature);

        expect(screen.getByText('Red trail, Green trail')).toBeOnTheScreen();
    });

    it('reverses the profile with the direction', async () => {
        await renderSheet(feature);
        expect(screen.getByTestId('profile-chart')).toHaveAccessibleName(/Ascent 670 m/);

        await chooseOption(/^To Low Hut/);

        expect(screen.getByTestId('profile-chart')).toHaveAccessibleName(/Ascent 20 m/);
    });

    it('has no "Avoid this section" outside planning mode', async () => {
        await renderSheet(feature);

        expect(queryButton('Avoid this section')).toBeNull();
    });

    it('avoids the section and closes', async () => {
        const { store } = await renderSheet(feature, { pointIds: [] });

        await pressButton('Avoid this section');

        expect(selectPlanOptions(store.getState()).avoidedSectionIds).toEqual([CLIMB.id]);
        expect(screen.queryByTestId('feature-sheet')).toBeNull();
    });

    it('allows an avoided section again', async () => {
        const { store } = await renderSheet(feature, {
            options: { avoidedSectionIds: [CLIMB.id] },
        });

        await pressButton('Stop avoiding this section');

        expect(selectPlanOptions(store.getState()).avoidedSectionIds).toEqual([]);
    });
});
