import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartLayout } from '../../domain/chart/chartLayout';
import type { ChartText } from '../../domain/chart/chartText';
import { useStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { WaypointBadge } from '../Point/WaypointBadge';
import { HutSymbol } from './chartSymbols';
import { createStyles } from './styles';

/** Widens a text view on both sides, so that rounding in the platform's metrics cannot cut it. */
const TEXT_OVERHANG = 8;

function PlacedText({
    text,
    box,
    isStrong,
    fontSize,
}: ChartText & { fontSize: number }): ReactElement {
    const styles = useStyles(createStyles);
    const placement = {
        left: box.left - TEXT_OVERHANG,
        top: box.top,
        width: box.right - box.left + 2 * TEXT_OVERHANG,
        fontSize,
        lineHeight: box.bottom - box.top,
    };
    return (
        <AppText
            variant={isStrong ? 'labelStrong' : 'caption'}
            color={isStrong ? 'text' : 'textMuted'}
            allowFontScaling={false}
            style={[styles.text, placement]}
        >
            {text}
        </AppText>
    );
}

/** Tick labels, point names, waypoints and huts. */
export const ChartAnnotations = memo(function ChartAnnotations({
    layout,
}: {
    layout: ChartLayout;
}): ReactElement {
    const styles = useStyles(createStyles);
    const { elevationTicks, distanceTicks, labels, markers, fontSize, markerSize } = layout;
    const tickLabels = [...elevationTicks, ...distanceTicks].map((tick) => tick.label);
    return (
        <View style={[styles.layer, layout.size]}>
            {[...tickLabels, ...labels].map((chartText, index) => (
                <PlacedText key={index} {...chartText} fontSize={fontSize} />
            ))}
            {markers.map((marker, index) => (
                <View
                    key={index}
                    testID={`profile-${marker.kind}`}
                    style={[styles.layer, { left: marker.box.left, top: marker.box.top }]}
                >
                    {marker.kind === 'hut' ? (
                        <HutSymbol size={markerSize} />
                    ) : (
                        <WaypointBadge waypointNumber={marker.waypointNumber} size={markerSize} />
                    )}
                </View>
            ))}
        </View>
    );
});
