import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { createHikeInProgress } from '../../../test/fixtures/storedHike';
import { renderWithProviders } from '../../../test/support/renderApp';
import { chooseOption, pressButton } from '../../../test/support/userActions';
import { hikeChanged } from '../../store/hike/hikeSlice';
import { requestPlan } from '../../store/planning/planLifecycle';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { SectionDetailScreen } from '../SectionDetail/SectionDetailScreen';
import { RouteDetailScreen } from './RouteDetailScreen';

const Stack = createNativeStackNavigator();

const NETWORK = createNetwork([
    createSection('A', 'B', {
        extraMarkColors: ['green'],
        ascentM: 300,
        descentM: 20,
        timeForwardMin: 50,
        timeBackwardMin: 30,
        difficulty: 2,
    }),
    createSection('B', 'C', {
        timeForwardSource: 'estimated',
        hasChains: true,
        isOneWay: true,
        seasonalClosure: WINTER_CLOSURE,
    }),
]);

function FeedbackProbe({ route }) {
    return <Text>Feedback on {route.params.sectionId}</Text>;
}

async function renderDetail({ network = NETWORK, pointIds = ['A', 'C'], options = {} } = {}) {
    const { store, services } = await renderWithProviders(
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
            <Stack.Screen name="SectionDetail" component={SectionDetailScreen} />
            <Stack.Screen name="Feedback" component={FeedbackProbe} />
        </Stack.Navigator>,
        { network },
    );
    await act(() => store.dispatch(requestPlan({ pointIds, options })));
    return { store, services };
}

function findRow(from: string) {
    return screen.findByRole('button', { name: new RegExp(`^${from} to `) });
}

describe('listing', () => {
    it('gives a row its ends, marks, figures and difficulty', async () => {
        await renderDetail();

        expect(await findRow('A')).toHaveAccessibleName(
            'A to B, Red trail, Green trail, Time: 0:50 h, Distance: 1.0 km, Ascent: 300 m, ' +
                'Descent: 20 m, Difficulty 2 of 5: Moderate',
        );
    });

    it('names the marks of a row in visible text', async () => {
        await renderDetail();

        expect(await findRow('A')).toHaveTextContent(/red, green/);
    });

    it('marks an estimated time and explains the sign', async () => {
        await renderDetail();

        expect(await findRow('B')).toHaveTextContent(/≈0:20/);
        expect(screen.getByText(/assume summer conditions\. ≈ marks/)).toBeOnTheScreen();
    });

    it.each([
        ['2027-07-15', /Chains, One-way$/],
        ['2028-01-08', /Chains, One-way, Closed 1 November – 31 May$/],
    ])('tags a section with the restrictions that apply on %s', async (tripDate, expected) => {
        await renderDetail({ options: { tripDate } });

        expect(await findRow('B')).toHaveAccessibleName(expected);
    });

    it('gives arrival times with the stated break allowance', async () => {
        await renderDetail({ options: { startTime: '07:00' } });

        expect(await findRow('B')).toHaveTextContent(/08:00/);
        expect(screen.getByText('08:24')).toBeOnTheScreen();
        expect(screen.getByText(/Tatra time and allow 20% for breaks/)).toBeOnTheScreen();
    });

    it('mounts only some rows of a route of 400 sections', async () => {
        const sections = Array.from({ length: 400 }, (_, index) =>
            createSection(`p${index}`, `p${index + 1}`),
        );

        await renderDetail({ network: createNetwork(sections), pointIds: ['p0', 'p400'] });

        expect((await screen.findAllByTestId('listing-row')).length).toBeLessThan(40);
    });
});

describe('listing during a hike', () => {
    async function renderHike(walkedDistanceM: number | null, startOffsetM = 0) {
        const { store } = await renderDetail();
        const route = computeTestRoute(NETWORK, ['A', 'C']);
        await act(() =>
            store.dispatch(hikeChanged(createHikeInProgress(route, walkedDistanceM, startOffsetM))),
        );
    }

    it('marks the walked section and the last known position', async () => {
        await renderHike(1500);

        expect(await findRow('A')).toHaveAccessibleName(/Walked/);
        expect(await findRow('B')).toHaveAccessibleName(/Last known position/);
    });

    it('marks no position before the first fix', async () => {
        await renderHike(null);

        expect(await findRow('A')).toHaveAccessibleName(/^A to B, Red trail/);
    });

    it('marks the last section as walked at the finish', async () => {
        await renderHike(2000);

        expect(await findRow('B')).toHaveAccessibleName(/Walked/);
    });

    it('lists only the remaining part of a section on which the hike started', async () => {
        await renderHike(0, 600);

        expect(await findRow('Start on the trail')).toHaveAccessibleName(/Distance: 0\.4 km/);
    });
});

describe('section detail', () => {
    it('gives both directions at the pace of the listing', async () => {
        const { store } = await renderDetail();
        await act(() => store.dispatch(settingsChanged({ pacePercent: 120 })));

        await pressButton(/^A to B/);

        expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
            'To B, Time: 1:00\u00a0h, Distance: 1.0 km, Ascent: 300 m, Descent: 20 m',
            'To A, Time: 0:36\u00a0h, Distance: 1.0 km, Ascent: 20 m, Descent: 300 m',
        ]);
    });

    it('reverses the profile when the other direction is chosen', async () => {
        await renderDetail();
        await pressButton(/^A to B/);

        await chooseOption(/^To A/);

        expect(screen.getByRole('img', { name: /Ascent 20 m, descent 300 m/ })).toBeOnTheScreen();
    });

    it('does not offer the forbidden direction of a one-way section', async () => {
        await renderDetail();

        await pressButton(/^B to C/);

        expect(screen.getAllByRole('radio')).toHaveLength(1);
        expect(screen.getByText('One-way: no entry this way')).toBeOnTheScreen();
    });

    it('attaches the section to a report', async () => {
        await renderDetail();
        await pressButton(/^A to B/);

        await pressButton('Report wrong info');

        expect(screen.getByText('Feedback on A-B')).toBeOnTheScreen();
    });

    it('offers to undo avoiding a section that leaves no route', async () => {
        await renderDetail();
        await pressButton(/^A to B/);
        await pressButton('Avoid this section');
        await screen.findByText('No route to show');

        await pressButton('Undo');

        expect(await findRow('A')).toBeOnTheScreen();
    });
});

it('shows a failure to share the route', async () => {
    const { services } = await renderDetail();
    services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share route');
    await pressButton(/^GPX track/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not share the route/);
});
