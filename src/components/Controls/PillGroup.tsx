import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { Pill, type PillProps } from './Pill';

export interface ChoiceProps<Value> {
    /** The accessibility label of the group. */
    label: string;
    options: readonly { value: Value; label: string; icon?: IconName }[];
    value: Value;
    onChange(value: Value): void;
}

/** A single choice among pills that wrap. */
export function PillGroup<Value>({
    label,
    options,
    value,
    onChange,
    background,
}: ChoiceProps<Value> & Pick<PillProps, 'background'>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Pill
                    key={option.label}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    background={background}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
