import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../theme/tokens';

/** The petrol bar along the bottom of the map. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <Animated.View
            entering={FadeInDown.duration(200)}
            style={[
                styles.bar,
                {
                    backgroundColor: colors.primary,
                    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md),
                },
            ]}
        >
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    bar: {
        gap: spacing.sm,
        paddingTop: spacing.lg,
        paddingHorizontal: SCREEN_MARGIN,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
});
