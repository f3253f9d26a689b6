import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { AppText } from '../AppText';

const FONT_SIZE_RATIO = 0.54;

interface WaypointBadgeProps {
    waypointNumber: number;
    size?: number;
}

/** Decorative: the row that holds the badge names the waypoint for screen readers. */
export function WaypointBadge({ waypointNumber, size = 26 }: WaypointBadgeProps): ReactElement {
    const colors = useColors();
    return (
        <View
            aria-hidden
            style={[styles.badge, { width: size, height: size, backgroundColor: colors.action }]}
        >
            <AppText
                variant="labelStrong"
                color="onAction"
                allowFontScaling={false}
                style={{ fontSize: Math.round(size * FONT_SIZE_RATIO), lineHeight: size }}
            >
                {waypointNumber}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
