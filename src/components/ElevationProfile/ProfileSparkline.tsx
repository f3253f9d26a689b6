import { memo, type ReactElement, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { layOutSparkline } from '../../domain/chart/sparklineLayout';
import type { Traversal } from '../../domain/network/traversal';
import { useColors } from '../../theme/theme';
import { ProfileArea } from './ProfileArea';

interface ProfileSparklineProps {
    /** The line is laid out again when the identity of this array changes. */
    steps: readonly Traversal[];
    height: number;
    isOnPrimary?: boolean;
    /** Needed inside a row, to give the sparkline a width. */
    style?: StyleProp<ViewStyle>;
}

/** A small profile without axes. It is hidden from screen readers. */
export const ProfileSparkline = memo(function ProfileSparkline({
    steps,
    height,
    isOnPrimary = false,
    style,
}: ProfileSparklineProps): ReactElement {
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const paths = useMemo(() => layOutSparkline(steps, { width, height }), [steps, width, height]);
    return (
        <View
            aria-hidden
            testID="profile-sparkline"
            style={[{ height }, style]}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {paths && (
                <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                    <ProfileArea
                        paths={paths}
                        height={height}
                        color={isOnPrimary ? colors.highlight : colors.selected}
                    />
                </Svg>
            )}
        </View>
    );
});
