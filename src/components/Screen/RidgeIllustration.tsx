import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { lightColors } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';

const BADGE_SIZE_RATIO = 0.3;
const ICON_SIZE_RATIO = 0.18;

interface RidgeIllustrationProps {
    /** Names the subject of the empty state, in a badge on the picture. */
    icon: IconName;
    size: number;
}

export function RidgeIllustration({ icon, size }: RidgeIllustrationProps): ReactElement {
    const colors = useColors();
    const clipId = useId();
    const badgeSize = Math.round(size * BADGE_SIZE_RATIO);
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 160 160">
                <Defs>
                    <ClipPath id={clipId}>
                        <Circle cx={80} cy={80} r={80} />
                    </ClipPath>
                </Defs>
                <G clipPath={`url(#${clipId})`}>
                    <Circle cx={80} cy={80} r={80} fill={colors.highlight} opacity={0.28} />
                    <Circle cx={116} cy={42} r={12} fill={colors.warningOnPrimary} />
                    <Path
                        d="M-4 96 22 66l12 11 32-45 22 32 9-8 15 22 13-13 39 41v58H-4z"
                        fill={lightColors.selected}
                    />
                    <Path d="M66 32 52 52l8-2 5 8 6-9 9 3z" fill={colors.onPrimary} />
                    <Path d="M-4 122 36 96l18 8 44-26 66 48v38H-4z" fill={colors.primary} />
                    <Path
                        d="M58 164c4-22 46-18 46-32s-26-8-26-21c0-11 19-12 20-23"
                        fill="none"
                        stroke={colors.highlight}
                        strokeWidth={3.5}
                        strokeLinecap="round"
                    />
                    <Circle cx={98} cy={87} r={4.5} fill={colors.onPrimary} />
                </G>
            </Svg>
            <View
                style={[
                    styles.badge,
                    {
                        width: badgeSize,
                        borderRadius: badgeSize / 4,
                        backgroundColor: colors.highlight,
                    },
                ]}
            >
                <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color="onHighlight" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        right: -spacing.xs,
        bottom: 0,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
