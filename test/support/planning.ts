import { fireEvent, screen } from '@testing-library/react-native';

import { pressMapPoint } from '../fakes/FakeMapView';
import { parseSummaryLabel } from './summaryLabel';
import { pressButton } from './userActions';

const SUMMARY_LABEL = /^Route details\./;

/** Enters planning mode with the signpost button, and taps each point on the map. */
export async function planRoute(...pointIds: string[]) {
    await pressButton('Plan a route');
    for (const pointId of pointIds) {
        await pressMapPoint(pointId);
    }
}

export function querySummary() {
    return screen.queryByRole('button', { name: SUMMARY_LABEL });
}

export async function openRouteDetail() {
    await fireEvent.press(await screen.findByRole('button', { name: SUMMARY_LABEL }));
}

export function getSummaryFigures() {
    const { props } = screen.getByRole('button', { name: SUMMARY_LABEL });
    return parseSummaryLabel(props.accessibilityLabel);
}
