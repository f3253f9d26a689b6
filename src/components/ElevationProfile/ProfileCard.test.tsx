import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { CLIMB_NETWORK } from '../../../test/fixtures/chart';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { renderWithProviders } from '../../../test/support/renderApp';
import { CHART_WIDTH, layOutVisibleChart } from '../../../test/support/routeDetail';
import * as chartLine from '../../domain/chart/chartLine';
import { ProfileCard } from './ProfileCard';

const HIDDEN = { includeHiddenElements: true };

async function renderCard({ destinationId = 'summit', walkedDistanceM = null } = {}) {
    const { steps } = computeTestRoute(CLIMB_NETWORK, ['valley', destinationId]);
    await renderWithProviders(
        <ProfileCard
            steps={steps}
            walkedDistanceM={walkedDistanceM}
            pictureHeight={150}
            chartHeight={200}
        />,
        { network: CLIMB_NETWORK },
    );
    const layout = { width: CHART_WIDTH, height: 150 };
    await fireEvent(screen.getByTestId('route-picture', HIDDEN), 'layout', {
        nativeEvent: { layout },
    });
    return layOutVisibleChart();
}

async function startCursor(x: number) {
    const gesture = createGestureController('profile-cursor-gesture');
    await act(() => gesture.begin({ x }));
    await act(() => gesture.activate({ x }));
    return gesture;
}

function getPictureMarkerStyle() {
    return screen.getByTestId('route-picture-cursor', HIDDEN).props.style;
}

describe('ProfileCard', () => {
    it('describes the profile for screen readers', async () => {
        expect(await renderCard()).toHaveAccessibleName(
            /over 7\.3 km\. Starts at 1020 m and ends at 2345 m\..*Chains between 4\.0 km and 7\.3 km\.$/,
        );
    });

    it('lists in the legend only the symbols that the chart shows', async () => {
        await renderCard({ destinationId: 'hut' });

        const legend = within(screen.getByTestId('profile-legend', HIDDEN));
        expect(legend.getByText('Hut', HIDDEN)).toBeOnTheScreen();
        expect(legend.queryByText('Section with chains', HIDDEN)).toBeNull();
    });

    it('reads distance, elevation, gradient and time at the cursor', async () => {
        await renderCard();

        await startCursor(CHART_WIDTH);

        for (const label of [
            'Distance: 7.3 km',
            'Elevation: 2345 m',
            'Gradient: +19%',
            'Time: ≈1:00\u00a0h',
        ]) {
            expect(screen.getByLabelText(label)).toBeOnTheScreen();
        }
    });

    it('moves the marker on the picture without drawing the chart again', async () => {
        const formatRangePaths = jest.spyOn(chartLine, 'formatRangePaths');
        await renderCard();
        const drawCount = formatRangePaths.mock.calls.length;
        const gesture = await startCursor(100);
        const initialStyle = getPictureMarkerStyle();

        await act(() => gesture.update({ x: 200 }));

        expect(getPictureMarkerStyle()).not.toEqual(initialStyle);
        expect(drawCount).toBeGreaterThan(0);
        expect(formatRangePaths).toHaveBeenCalledTimes(drawCount);
    });

    it.each(['end', 'cancel'])('removes the cursor on gesture %s', async (transition) => {
        await renderCard();
        const gesture = await startCursor(100);

        await act(() => gesture[transition]());

        expect(screen.queryByTestId(/cursor$/, HIDDEN)).toBeNull();
    });

    it('shows the position of the hiker on the chart and on the picture', async () => {
        await renderCard({ walkedDistanceM: 3000 });

        expect(screen.getByTestId('profile-position')).toBeOnTheScreen();
        expect(screen.getByTestId('route-picture-cursor', HIDDEN)).toBeOnTheScreen();
    });
});
