import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ChartLayout } from '../../domain/chart/chartLayout';
import { formatRangePaths } from '../../domain/chart/chartLine';
import { projectDistance, projectProfilePoint } from '../../domain/chart/chartScale';
import { getRoutePosition } from '../../domain/profile/routePosition';
import { useColors, useStyles } from '../../theme/theme';
import { PositionSymbol } from './chartSymbols';
import { ProfileArea } from './ProfileArea';
import { createStyles } from './styles';

interface OverlayProps {
    layout: ChartLayout;
    distanceM: number;
}

function DotOnLine({
    layout,
    distanceM,
    testID,
    children,
}: PropsWithChildren<OverlayProps & { testID: string }>): ReactElement {
    const styles = useStyles(createStyles);
    const { x, y } = projectProfilePoint(getRoutePosition(layout.steps, distanceM), layout.scale);
    const transform = [{ translateX: x }, { translateY: y }];
    return (
        <View testID={testID} style={[styles.centeredDot, { transform }]}>
            {children}
        </View>
    );
}

export function CursorOverlay({ layout, distanceM }: OverlayProps): ReactElement {
    const styles = useStyles(createStyles);
    const { top, bottom } = layout.scale.plot;
    const transform = [{ translateX: projectDistance(distanceM, layout.scale) }];
    return (
        <>
            <View style={[styles.cursorLine, { top, height: bottom - top, transform }]} />
            <DotOnLine testID="profile-cursor" layout={layout} distanceM={distanceM}>
                <View style={styles.dot} />
            </DotOnLine>
        </>
    );
}

export function PositionOverlay(props: OverlayProps): ReactElement {
    return (
        <DotOnLine testID="profile-position" {...props}>
            <PositionSymbol />
        </DotOnLine>
    );
}

/** Turns the profile grey from the start to `distanceM`. */
export const WalkedOverlay = memo(function WalkedOverlay({
    layout,
    distanceM,
}: OverlayProps): ReactElement {
    const colors = useColors();
    const styles = useStyles(createStyles);
    const paths = formatRangePaths(layout, { fromDistanceM: 0, toDistanceM: distanceM });
    return (
        <Svg width={layout.size.width} height={layout.size.height} style={styles.layer}>
            <Path d={paths.areaPath} fill={colors.surface} fillOpacity={0.7} />
            <ProfileArea
                paths={paths}
                height={layout.size.height}
                color={colors.textMuted}
                strokeWidth={2.5}
            />
        </Svg>
    );
});
