import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRAIL_MARK_COLORS } from '../../domain/map/mapColors';
import { getSectionColors } from '../../domain/network/traversal';
import type { Section, SectionColor } from '../../domain/network/types';
import { lightColors } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Returns a text such as "Red trail, Green trail". */
export function formatTrailMarks(section: Section, t: TFunction): string {
    return getSectionColors(section)
        .map((markColor) => t(`common.trailMark.${markColor}`))
        .join(', ');
}

interface TrailMarksProps {
    markColors: readonly SectionColor[];
    /** The height of one mark, best a multiple of 3. */
    size?: number;
    direction?: 'row' | 'column';
}

/** The white, colour, white stripes painted on Tatra rocks. An unmarked link is a thin grey line. */
export function TrailMarks({
    markColors,
    size = 18,
    direction = 'row',
}: TrailMarksProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <View style={[styles.marks, { flexDirection: direction }]}>
            {markColors.map((markColor) => {
                const isMarked = markColor !== 'none';
                const stripeStyle = isMarked
                    ? { height: size / 3, backgroundColor: TRAIL_MARK_COLORS[markColor] }
                    : { height: 2, backgroundColor: colors.textMuted };
                return (
                    <View
                        key={markColor}
                        accessible
                        role="img"
                        aria-label={t(`common.trailMark.${markColor}`)}
                        style={[
                            styles.mark,
                            isMarked && styles.paintedMark,
                            { width: Math.round(size * 1.45), height: size },
                        ]}
                    >
                        <View style={stripeStyle} />
                    </View>
                );
            })}
        </View>
    );
}

/** The marks followed by their colour names, for users who cannot distinguish the colours. */
export function LabeledTrailMarks({
    markColors,
    size,
}: Omit<TrailMarksProps, 'direction'>): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.labeledMarks}>
            <TrailMarks markColors={markColors} size={size} />
            <AppText variant="caption" color="textMuted" style={styles.label}>
                {markColors.map((markColor) => t(`common.shortTrailMark.${markColor}`)).join(', ')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    labeledMarks: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
    marks: { gap: spacing.xs },
    mark: { justifyContent: 'center', borderRadius: 3 },
    paintedMark: {
        backgroundColor: lightColors.surface,
        boxShadow: '0 0 0 1px rgba(13, 14, 14, 0.25)',
    },
});
