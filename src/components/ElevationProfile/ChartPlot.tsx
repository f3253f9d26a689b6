import { memo, type ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { ChartLayout } from '../../domain/chart/chartLayout';
import { formatChartPaths, formatRangePaths } from '../../domain/chart/chartLine';
import { findChainedRanges } from '../../domain/chart/profileFeatures';
import { useColors, useStyles } from '../../theme/theme';
import { ProfileArea } from './ProfileArea';
import { createStyles } from './styles';

/** The grid, the profile and its chained parts. */
export const ChartPlot = memo(function ChartPlot({
    layout,
}: {
    layout: ChartLayout;
}): ReactElement {
    const colors = useColors();
    const styles = useStyles(createStyles);
    const { plot } = layout.scale;
    return (
        <Svg width={layout.size.width} height={layout.size.height} style={styles.layer}>
            {layout.elevationTicks.map(({ value, position }) => (
                <Line
                    key={value}
                    x1={plot.left}
                    x2={plot.right}
                    y1={position}
                    y2={position}
                    stroke={colors.border}
                    strokeOpacity={0.7}
                />
            ))}
            {layout.labels.map(({ anchor, box }) => (
                <Line
                    key={anchor.x}
                    x1={anchor.x}
                    x2={anchor.x}
                    y1={anchor.y}
                    y2={box.bottom}
                    stroke={colors.textMuted}
                    strokeOpacity={0.6}
                />
            ))}
            <ProfileArea
                testID="profile-line"
                paths={formatChartPaths(layout.line, plot.bottom)}
                color={colors.selected}
            />
            {findChainedRanges(layout.steps).map((range) => (
                <ProfileArea
                    key={range.fromDistanceM}
                    testID="profile-chains"
                    paths={formatRangePaths(layout, range)}
                    color={colors.difficultyHigh}
                    strokeWidth={3.5}
                />
            ))}
        </Svg>
    );
});
