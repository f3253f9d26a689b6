import { useMemo, useState } from 'react';
import {
    type PanGesture,
    type PanGestureConfig,
    usePanGesture,
} from 'react-native-gesture-handler';

import type { ChartLayout } from '../../domain/chart/chartLayout';
import { unprojectDistance } from '../../domain/chart/chartScale';
import { getRoutePosition, type RoutePosition } from '../../domain/profile/routePosition';
import { useServices } from '../../providers/ServicesContext';

/** A finger that moves sooner swipes the page or scrolls it. */
const LONG_PRESS_DURATION_MS = 250;

export type CursorListener = (cursor: RoutePosition | null) => void;

/** `cursor` follows the finger from a long press until the finger is lifted. */
export function useCursorGesture(
    layout: ChartLayout | null,
    onCursorChange?: CursorListener,
): { gesture: PanGesture; cursor: RoutePosition | null } {
    const { haptics } = useServices();
    const [cursor, setCursor] = useState<RoutePosition | null>(null);

    // Without the memo, each move of the cursor would reconfigure the active native handler.
    const config = useMemo((): PanGestureConfig => {
        const changeCursor = (nextCursor: RoutePosition | null): void => {
            setCursor(nextCursor);
            onCursorChange?.(nextCursor);
        };
        const moveCursor = ({ x }: { x: number }): void => {
            changeCursor(
                layout && getRoutePosition(layout.steps, unprojectDistance(x, layout.scale)),
            );
        };
        return {
            testID: 'profile-cursor-gesture',
            activateAfterLongPress: LONG_PRESS_DURATION_MS,
            // The callbacks set React state, so they run on the JavaScript thread.
            disableReanimated: true,
            onActivate: (event) => {
                haptics.playSelection();
                moveCursor(event);
            },
            onUpdate: moveCursor,
            onDeactivate: () => changeCursor(null),
        };
    }, [layout, onCursorChange, haptics]);

    return { gesture: usePanGesture(config), cursor };
}
