import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/theme';
import { SCREEN_MARGIN, spacing } from '../../theme/tokens';
import { SquareButton } from '../Controls/IconButton';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { Snackbar } from './Snackbar';

interface ScreenProps extends PropsWithChildren {
    /** Shown in the top bar, to the right of the back button. */
    barContent?: ReactNode;
}

/** A page with a fixed top bar. Its children do their own scrolling. */
export function Screen({ barContent, children }: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}
        >
            <View style={styles.bar}>
                <SquareButton
                    icon="arrow-left"
                    label={t('common.action.back')}
                    onPress={() => navigation.goBack()}
                />
                <View style={styles.barContent}>{barContent}</View>
            </View>
            <View style={styles.fill}>
                {children}
                <Snackbar bottomInset={insets.bottom} />
            </View>
        </KeyboardAvoidingView>
    );
}

/** The padding of a page's scrolling content, clear of the home bar. */
export function useContentPadding(): ViewStyle {
    const insets = useSafeAreaInsets();
    return {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: spacing.sm,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
    };
}

/** A page whose large title scrolls with its cards. */
export function ScrollScreen({
    overline,
    title,
    barContent,
    children,
}: ScreenProps & ScreenTitleProps): ReactElement {
    const contentPadding = useContentPadding();
    return (
        <Screen barContent={barContent}>
            <ScrollView
                contentContainerStyle={[contentPadding, styles.content]}
                keyboardShouldPersistTaps="handled"
            >
                <ScreenTitle overline={overline} title={title} />
                {children}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: spacing.sm,
    },
    barContent: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.sm,
    },
    content: { gap: spacing.lg },
});
