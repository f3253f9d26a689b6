import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { MAX_FONT_SCALE, radius, spacing, TOUCH_TARGET_SIZE, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
    ref?: Ref<ComponentRef<typeof TextInput>>;
    label: string;
    error?: string;
    /** Shown under the field on the right, such as "12 / 60". */
    counter?: string;
    onBlur?(): void;
}

export function TextField({
    label,
    error,
    counter,
    onBlur,
    style,
    ...inputProps
}: TextFieldProps): ReactElement {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.selected : colors.border;
    useAnnouncement(error);

    return (
        <View style={styles.field}>
            <AppText variant="labelStrong" aria-hidden>
                {label}
            </AppText>
            <TextInput
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.selected}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multilineInput,
                    {
                        color: colors.text,
                        backgroundColor: colors.surfaceMuted,
                        borderColor: error ? colors.danger : validBorderColor,
                    },
                    style,
                ]}
                {...inputProps}
            />
            <View style={styles.footer}>
                <AppText variant="label" color="dangerText" style={styles.error}>
                    {error}
                </AppText>
                <AppText variant="caption" color="textMuted" style={styles.counter}>
                    {counter}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    // A line height would push single-line text off centre on iOS.
    input: {
        minHeight: TOUCH_TARGET_SIZE,
        padding: spacing.md,
        borderWidth: 1.5,
        borderRadius: radius.card,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
    },
    multilineInput: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
    footer: { flexDirection: 'row', gap: spacing.md },
    error: { flex: 1 },
    counter: { lineHeight: typography.label.lineHeight },
});
