import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIMBA_MARK_LAYERS, LIMBA_MARK_SIZE } from '../theme/limbaMark';
import { useColors } from '../theme/theme';
import { radius } from '../theme/tokens';

/** The app icon. Decorative: the app's name stands beside it. */
export function LimbaMark({ size }: { size: number }): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.tile, { backgroundColor: colors.primary }]}>
            <Svg width={size} height={size} viewBox={`0 0 ${LIMBA_MARK_SIZE} ${LIMBA_MARK_SIZE}`}>
                {LIMBA_MARK_LAYERS.map(({ path, opacity }) => (
                    <Path key={path} d={path} fill={colors.highlight} fillOpacity={opacity} />
                ))}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { borderRadius: radius.card, overflow: 'hidden' },
});
