import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Traversal } from '../../domain/network/traversal';
import { computeRouteTotals } from '../../domain/routing/routeTotals';
import { useStyles } from '../../theme/theme';
import { ChartAnnotations } from './ChartAnnotations';
import { ChartLegend } from './ChartLegend';
import { CursorOverlay, PositionOverlay, WalkedOverlay } from './chartOverlays';
import { ChartPlot } from './ChartPlot';
import { ChartReadout } from './ChartReadout';
import { createStyles } from './styles';
import { useChartLayout } from './useChartLayout';
import { type CursorListener, useCursorGesture } from './useCursorGesture';
import { useProfileSummary } from './useProfileSummary';

export interface ElevationChartProps {
    /** Not empty. The chart is laid out again when the identity of this array changes. */
    steps: readonly Traversal[];
    /** The height of the graph, without its readout and legend. */
    height?: number;
    hasWaypoints?: boolean;
    /** The hiker's position during a hike. */
    walkedDistanceM?: number | null;
    onCursorChange?: CursorListener;
}

/** Moving the cursor re-renders only the readout and the cursor: the other layers are memoised. */
export const ElevationChart = memo(function ElevationChart({
    steps,
    height = 170,
    hasWaypoints = false,
    walkedDistanceM = null,
    onCursorChange,
}: ElevationChartProps): ReactElement {
    const styles = useStyles(createStyles);
    const [width, setWidth] = useState(0);
    const totals = useMemo(() => computeRouteTotals(steps), [steps]);
    const summary = useProfileSummary(steps, totals);
    const layout = useChartLayout(steps, { width, height }, hasWaypoints);
    const { gesture, cursor } = useCursorGesture(layout, onCursorChange);
    const hasPosition = walkedDistanceM !== null;

    return (
        <View style={styles.chart}>
            <ChartReadout totals={totals} cursor={cursor} />
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    accessible
                    role="img"
                    aria-label={summary}
                    testID="profile-chart"
                    style={{ height }}
                    onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                >
                    {layout && (
                        <>
                            <ChartPlot layout={layout} />
                            {hasPosition && (
                                <WalkedOverlay layout={layout} distanceM={walkedDistanceM} />
                            )}
                            <ChartAnnotations layout={layout} />
                            {hasPosition && (
                                <PositionOverlay layout={layout} distanceM={walkedDistanceM} />
                            )}
                            {cursor && (
                                <CursorOverlay layout={layout} distanceM={cursor.distanceM} />
                            )}
                        </>
                    )}
                </View>
            </GestureDetector>
            {layout && <ChartLegend layout={layout} hasPosition={hasPosition} />}
        </View>
    );
});
