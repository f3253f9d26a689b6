import { fireEvent, screen } from '@testing-library/react-native';

import { getMap, pressMapPoint } from '../fakes/FakeMapView';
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

/** The ids under the numbered badges on the map, in route order. A revisited point appears once. */
export function getMapWaypointIds() {
    return getMap().markers.badges.map((badge) => badge.pointId);
}

export async function openTripOptions() {
    await pressButton('Trip options');
}

/** Opens Trip options, runs `editOptions` and returns to the map. */
export async function editTripOptions(editOptions: () => Promise<void>) {
    await openTripOptions();
    await editOptions();
    await pressButton('Back');
}
