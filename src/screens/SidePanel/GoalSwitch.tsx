import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ChoiceProps } from '../../components/Controls/PillGroup';
import { Touchable } from '../../components/Controls/Touchable';
import { Icon, type IconName } from '../../components/Icon';
import { useIsCompact } from '../../components/useIsCompact';
import type { RouteGoal } from '../../domain/routing/types';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

const GOAL_ICONS: Record<RouteGoal, IconName> = {
    quickest: 'timer-outline',
    shortest: 'map-marker-distance',
};

export function GoalSwitch({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<RouteGoal>): ReactElement {
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    return (
        <View role="radiogroup" aria-label={label} style={styles.goalSwitch}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? 'onAction' : 'text';
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        style={[styles.goal, isSelected && styles.selectedGoal]}
                        onPress={() => onChange(option.value)}
                    >
                        {!isCompact && (
                            <Icon name={GOAL_ICONS[option.value]} size={18} color={color} />
                        )}
                        <AppText variant="label" color={color} style={styles.centeredLabel}>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
