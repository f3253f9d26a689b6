import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import type { ChartLayout } from '../../domain/chart/chartLayout';
import { formatRangePaths } from '../../domain/chart/chartLine';
import { splitByChains } from '../../domain/chart/profileFeatures';
import { useColors, useStyles } from '../../theme/theme';
import { ProfileArea } from './ProfileArea';
import { createStyles } from './styles';

const TICK_LENGTH = 4;
const CHAINED_STROKE_WIDTH = 3.5;

function formatGridPath({ scale: { plot }, elevationTicks, distanceTicks }: ChartLayout): string {
    const lineYs = [...elevationTicks.map((tick) => tick.position), plot.bottom];
    return [
        ...lineYs.map((y) => `M${plot.left} ${y}H${plot.right}`),
        ...distanceTicks.map((tick) => `M${tick.position} ${plot.bottom}v${TICK_LENGTH}`),
    ].join('');
}

/** The grid, the leaders of the labels, and the profile with its chained sections in red. */
export const ChartPlot = memo(function ChartPlot({
    layout,
}: {
    layout: ChartLayout;
}): ReactElement {
    const colors = useColors();
    const styles = useStyles(createStyles);
    const { width, height } = layout.size;
    return (
        <Svg width={width} height={height} style={styles.layer}>
            <Path d={formatGridPath(layout)} stroke={colors.border} strokeOpacity={0.8} />
            {layout.labels.map(({ anchor, box }) => (
                <Fragment key={anchor.x}>
                    <Rect
                        x={box.left}
                        y={box.top}
                        width={box.right - box.left}
                        height={box.bottom - box.top}
                        fill={colors.surface}
                    />
                    <Line
                        x1={anchor.x}
                        x2={anchor.x}
                        y1={anchor.y}
                        y2={box.bottom}
                        stroke={colors.textMuted}
                        strokeOpacity={0.6}
                    />
                </Fragment>
            ))}
            {splitByChains(layout.steps).map((range) => (
                <ProfileArea
                    key={range.fromDistanceM}
                    testID="profile-line"
                    paths={formatRangePaths(layout, range)}
                    height={height}
                    color={range.hasChains ? colors.difficultyHigh : colors.selected}
                    strokeWidth={range.hasChains ? CHAINED_STROKE_WIDTH : undefined}
                />
            ))}
        </Svg>
    );
});
