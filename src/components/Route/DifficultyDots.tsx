import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DIFFICULTIES, type Difficulty } from '../../domain/network/types';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { AppText } from '../AppText';

const DOT_SIZE = 8;

const DOT_COLORS: Record<Difficulty, ColorName> = {
    1: 'difficultyLow',
    2: 'difficultyLow',
    3: 'difficultyMedium',
    4: 'difficultyHigh',
    5: 'difficultyHigh',
};

export function formatDifficultyRating(level: Difficulty, t: TFunction): string {
    return t('common.difficultyRating', { level, label: t(`common.difficulty.level${level}`) });
}

interface DifficultyDotsProps {
    difficulty: Difficulty;
    hasLabel?: boolean;
    isOnPrimary?: boolean;
}

/** Filled and hollow dots, so that the grade can be read without telling colours apart. */
export function DifficultyDots({
    difficulty,
    hasLabel = false,
    isOnPrimary = false,
}: DifficultyDotsProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const label = t(`common.difficulty.level${difficulty}`);
    const mutedColor = isOnPrimary ? 'onPrimaryMuted' : 'textMuted';
    const filledStyle = { backgroundColor: colors[DOT_COLORS[difficulty]] };
    const hollowStyle = [styles.hollowDot, { borderColor: colors[mutedColor] }];

    return (
        <View
            accessible
            role="img"
            aria-label={formatDifficultyRating(difficulty, t)}
            style={styles.row}
        >
            {DIFFICULTIES.map((level) => (
                <View
                    key={level}
                    style={[styles.dot, level <= difficulty ? filledStyle : hollowStyle]}
                />
            ))}
            {hasLabel && (
                <AppText variant="caption" color={mutedColor} style={styles.label}>
                    {label}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
    hollowDot: { borderWidth: 1, opacity: 0.6 },
    label: { flexShrink: 1, marginLeft: 3 },
});
