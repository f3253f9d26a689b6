import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { WaypointBadge } from '../../../components/Point/WaypointBadge';
import { TRAIL_MARK_COLORS } from '../../../domain/map/mapColors';
import type { RouteStep } from '../../../domain/routing/types';
import { useColors, useStyles } from '../../../theme/theme';
import { createStyles, MARKER_SIZE } from './styles';

const CLOSED_DASH_COUNT = 7;

interface TimelineMarkerProps {
    waypointNumber: number | undefined;
    isPassed: boolean;
}

export function TimelineMarker({ waypointNumber, isPassed }: TimelineMarkerProps): ReactElement {
    const styles = useStyles(createStyles);
    if (!isPassed && waypointNumber !== undefined) {
        return <WaypointBadge waypointNumber={waypointNumber} size={MARKER_SIZE} />;
    }
    return (
        <View style={styles.marker}>
            {isPassed ? (
                <Icon name="check-circle" size={22} color="selected" />
            ) : (
                <View style={styles.pointDot} />
            )}
        </View>
    );
}

/** As on the map: the marking's colour, dashed when closed, and grey once walked. */
export function TimelineLine({
    step,
    isWalked,
}: {
    step: RouteStep;
    isWalked: boolean;
}): ReactElement {
    const colors = useColors();
    const styles = useStyles(createStyles);
    const { markColor } = step.section;
    const style = [
        styles.line,
        markColor === 'black' && !isWalked && styles.outlinedLine,
        { backgroundColor: isWalked ? colors.border : TRAIL_MARK_COLORS[markColor] },
    ];
    return (
        <>
            {range(step.isClosed ? CLOSED_DASH_COUNT : 1).map((index) => (
                <View key={index} style={style} />
            ))}
        </>
    );
}
