import { useDrawerStatus } from '@react-navigation/drawer';
import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { itOnAndroid, pressDeviceBack, renderApp } from '../../test/support/renderApp';
import { openSidePanel } from '../../test/support/userActions';
import { EDGE_SWIPE_WIDTH } from '../screens/Map/styles';
import { SidePanel } from '../screens/SidePanel/SidePanel';

// An animated style reveals the panel, which Jest cannot see, so a mock records the status.
jest.mock('../screens/SidePanel/SidePanel', () => ({ SidePanel: jest.fn() }));

const recordStatus = jest.fn(() => null);

SidePanel.mockImplementation(function StatusRecorder() {
    return recordStatus(useDrawerStatus());
});

function getSwipeGesture() {
    return getByGestureTestId('side-panel-swipe');
}

async function swipeBy(translationX: number) {
    await act(() =>
        fireGestureHandler(getSwipeGesture(), [
            { translationX: 0 },
            { translationX, velocityX: 0 },
        ]),
    );
}

it('starts the swipe only in the strip at the left edge', async () => {
    await renderApp();

    expect(getSwipeGesture().config.hitSlop).toEqual({ left: 0, width: EDGE_SWIPE_WIDTH });
});

it.each([
    [150, 'open'],
    [20, 'closed'],
])('after a swipe of %i pt from the edge is %s', async (translationX, expectedStatus) => {
    await renderApp();

    await swipeBy(translationX);

    expect(recordStatus).toHaveBeenLastCalledWith(expectedStatus);
});

it('closes on a swipe to the left', async () => {
    await renderApp();
    await openSidePanel();
    expect(recordStatus).toHaveBeenLastCalledWith('open');

    await swipeBy(-150);

    expect(recordStatus).toHaveBeenLastCalledWith('closed');
});

itOnAndroid('closes on device Back after a swipe', async () => {
    await renderApp();
    await swipeBy(150);

    await pressDeviceBack();

    expect(recordStatus).toHaveBeenLastCalledWith('closed');
});
