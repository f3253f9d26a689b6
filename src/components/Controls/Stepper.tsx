import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from './IconButton';

interface StepperButton {
    label: string;
    disabled: boolean;
    onPress(): void;
}

interface StepperProps {
    valueText: string;
    caption: string;
    decrement: StepperButton;
    increment: StepperButton;
}

/** iOS has no live regions, so each button also carries the value. */
export function Stepper({ valueText, caption, decrement, increment }: StepperProps): ReactElement {
    return (
        <View style={styles.row}>
            <IconButton
                icon="minus"
                background="surfaceMuted"
                aria-valuetext={valueText}
                {...decrement}
            />
            <View accessible aria-live="polite" style={styles.value}>
                <AppText variant="title" style={styles.text}>
                    {valueText}
                </AppText>
                <AppText variant="caption" color="textMuted" style={styles.text}>
                    {caption}
                </AppText>
            </View>
            <IconButton
                icon="plus"
                background="surfaceMuted"
                aria-valuetext={valueText}
                {...increment}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    value: { flex: 1 },
    text: { textAlign: 'center' },
});
