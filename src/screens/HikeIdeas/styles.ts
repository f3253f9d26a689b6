import { StyleSheet } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { radius, SCREEN_MARGIN, spacing, SQUARE_BUTTON_SIZE } from '../../theme/tokens';

export const CATEGORY_PICTURE_SIZE = { width: 64, height: 72 };

const PICTURE_ASPECT_RATIO = 4 / 3;

export function createStyles(colors: ThemeColors) {
    return StyleSheet.create({
        fill: { flex: 1 },
        header: { gap: spacing.md, paddingBottom: spacing.md },
        dateButton: { flexShrink: 1, minHeight: SQUARE_BUTTON_SIZE },
        surface: { backgroundColor: colors.surface },
        scrollRow: { marginHorizontal: -SCREEN_MARGIN },
        categories: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
        category: {
            minHeight: CATEGORY_PICTURE_SIZE.height,
            flexDirection: 'row',
            borderRadius: radius.card,
            overflow: 'hidden',
            backgroundColor: colors.surface,
        },
        selectedCategory: { backgroundColor: colors.action },
        categoryPicture: { width: CATEGORY_PICTURE_SIZE.width },
        categoryLabel: { alignSelf: 'center', padding: spacing.md, paddingRight: spacing.lg },
        filters: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
        pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
        buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
        button: { flexGrow: 1 },
        criteria: { gap: 0, paddingVertical: spacing.xs },
        budget: {
            paddingVertical: spacing.sm,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderBottomWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
        },
        card: {
            marginBottom: spacing.xl,
            borderRadius: radius.card,
            overflow: 'hidden',
            backgroundColor: colors.surface,
        },
        banner: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            paddingHorizontal: spacing.xl,
            paddingVertical: spacing.sm,
        },
        picture: { aspectRatio: PICTURE_ASPECT_RATIO, backgroundColor: colors.surfaceMuted },
        titleBlock: { gap: spacing.sm, paddingTop: spacing.md, backgroundColor: colors.primary },
        titleText: { paddingHorizontal: spacing.xl },
        cardBody: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
        cardText: { gap: spacing.xs },
        tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
        difficulty: { flexGrow: 1, maxWidth: '100%' },
        placeholderLine: {
            height: spacing.lg,
            borderRadius: radius.small,
            backgroundColor: colors.surfaceMuted,
        },
        placeholderTitle: { width: '60%', height: spacing.xxl },
    });
}
