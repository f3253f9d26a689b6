import { Portal } from '@gorhom/portal';
import { BlurView } from 'expo-blur';
import {
    type PropsWithChildren,
    type ReactElement,
    type ReactNode,
    use,
    useEffect,
    useState,
} from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogHostContext } from '../../providers/DialogHost';
import { useBackHandler } from '../../providers/useBackHandler';
import { useColors } from '../../theme/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

const CONTENT_BOTTOM_PADDING = spacing.sm;

export interface DialogProps extends PropsWithChildren {
    title: string;
    message?: string;
    /** Buttons, the main one first. */
    actions: ReactNode;
    /** Called for device Back and for a tap on the backdrop. */
    onDismiss(): void;
    /** A form ignores taps on the backdrop, and its actions scroll to leave room for the keyboard. */
    isForm?: boolean;
}

/** Open while mounted. Children render in a portal, outside the caller's navigation context. */
export function Dialog({
    title,
    message,
    actions,
    onDismiss,
    isForm = false,
    children,
}: DialogProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { blurTargetRef, registerDialog } = use(DialogHostContext);
    const [contentHeight, setContentHeight] = useState(0);
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const isContentClipped = contentHeight - viewportHeight > CONTENT_BOTTOM_PADDING;
    const dividerColor = isContentClipped ? colors.border : colors.surface;
    useEffect(() => registerDialog?.(), [registerDialog]);
    useBackHandler('dialog', true, onDismiss);
    useAnnouncement(title);

    return (
        <Portal>
            <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
                <BlurView
                    blurTarget={blurTargetRef}
                    blurMethod="dimezisBlurViewSdk31Plus"
                    intensity={20}
                    tint="dark"
                    style={StyleSheet.absoluteFill}
                />
                <Pressable
                    aria-hidden
                    accessible={false}
                    onPress={isForm ? undefined : onDismiss}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
                />
                <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
                    <View
                        style={[
                            styles.centeringArea,
                            { marginTop: insets.top, marginBottom: insets.bottom },
                        ]}
                    >
                        <Animated.View
                            entering={FadeInDown.duration(200)}
                            role="dialog"
                            aria-modal
                            onAccessibilityEscape={onDismiss}
                            aria-label={title}
                            style={[styles.card, { backgroundColor: colors.surface }]}
                        >
                            <ScrollView
                                contentContainerStyle={styles.content}
                                keyboardShouldPersistTaps="handled"
                                alwaysBounceVertical={false}
                                onContentSizeChange={(_width, height) => setContentHeight(height)}
                                onLayout={(event) =>
                                    setViewportHeight(event.nativeEvent.layout.height)
                                }
                            >
                                <AppText variant="heading" role="heading">
                                    {title}
                                </AppText>
                                {message !== undefined && (
                                    <AppText color="textMuted">{message}</AppText>
                                )}
                                {children}
                                {isForm && <View style={styles.actions}>{actions}</View>}
                            </ScrollView>
                            {!isForm && (
                                <View
                                    style={[styles.pinnedActions, { borderTopColor: dividerColor }]}
                                >
                                    {actions}
                                </View>
                            )}
                        </Animated.View>
                    </View>
                </KeyboardAvoidingView>
            </Animated.View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    keyboardArea: { flex: 1, pointerEvents: 'box-none' },
    centeringArea: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SCREEN_MARGIN,
        pointerEvents: 'box-none',
    },
    card: {
        width: '100%',
        maxWidth: 400,
        flexShrink: 1,
        borderRadius: radius.sheet,
        overflow: 'hidden',
    },
    content: { padding: spacing.xl, paddingBottom: CONTENT_BOTTOM_PADDING, gap: spacing.md },
    pinnedActions: {
        gap: spacing.sm,
        padding: spacing.xl,
        paddingTop: spacing.md,
        borderTopWidth: 1,
    },
    actions: { marginTop: spacing.sm, marginBottom: spacing.md, gap: spacing.sm },
});
