import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useServices } from '../../providers/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    selectSnackbarContent,
    type SnackbarContent,
    snackbarDismissed,
} from '../../store/snackbar/snackbarSlice';
import { useColors } from '../../theme/theme';
import {
    FLOATING_SHADOW,
    MAP_MARGIN,
    radius,
    spacing,
    SQUARE_BUTTON_SIZE,
} from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { useAnnouncement } from '../useAnnouncement';

const MESSAGE_TIMEOUT_MS = 5000;
const BUTTON_TIMEOUT_MS = 8000;

interface SnackbarProps {
    /** The height that panels or the home bar cover at the bottom of the screen. */
    bottomInset: number;
    /** The width of controls at the right edge that must stay uncovered. */
    rightInset?: number;
}

/** Each screen mounts one, above its own bottom panels. Only the focused screen's is shown. */
export function Snackbar(insets: SnackbarProps): ReactElement | null {
    const content = useAppSelector(selectSnackbarContent);
    const isFocused = useIsFocused();
    return content && isFocused ? <SnackbarView content={content} {...insets} /> : null;
}

function useDismissTimeout(content: SnackbarContent): void {
    const dispatch = useAppDispatch();
    const { system } = useServices();

    useEffect(() => {
        let isCancelled = false;
        let timer: ReturnType<typeof setTimeout> | undefined;
        const defaultTimeoutMs = content.button ? BUTTON_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
        void system.getAccessibleTimeoutMs(defaultTimeoutMs).then((timeoutMs) => {
            if (!isCancelled) {
                timer = setTimeout(() => dispatch(snackbarDismissed()), timeoutMs);
            }
        });
        return () => {
            isCancelled = true;
            clearTimeout(timer);
        };
    }, [content, dispatch, system]);
}

function SnackbarView({
    content,
    bottomInset,
    rightInset = 0,
}: SnackbarProps & { content: SnackbarContent }): ReactElement {
    const dispatch = useAppDispatch();
    const colors = useColors();
    const { message, button } = content;
    // A route edit also announces the new route, which this message must not interrupt.
    useAnnouncement(message, { isQueued: true });
    useDismissTimeout(content);

    return (
        <Animated.View
            entering={FadeInDown.duration(180)}
            style={[
                styles.snackbar,
                {
                    bottom: bottomInset + MAP_MARGIN,
                    right: rightInset + MAP_MARGIN,
                    backgroundColor: colors.inverseSurface,
                },
            ]}
        >
            <AppText variant="label" color="onPrimary" role="alert" style={styles.message}>
                {message}
            </AppText>
            {button && (
                <Touchable
                    style={styles.button}
                    onPress={() => {
                        dispatch(snackbarDismissed());
                        dispatch(button.action);
                    }}
                >
                    <AppText variant="labelStrong" color="highlight">
                        {button.label}
                    </AppText>
                </Touchable>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    snackbar: {
        position: 'absolute',
        left: MAP_MARGIN,
        minHeight: SQUARE_BUTTON_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.card,
        boxShadow: FLOATING_SHADOW,
    },
    message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    button: {
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        maxWidth: '50%',
    },
});
