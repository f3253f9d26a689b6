import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ChoiceProps } from '../../components/Controls/PillGroup';
import { Touchable } from '../../components/Controls/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import type { MapMode } from '../../domain/map/mapMode';
import { useStyles } from '../../theme/theme';
import { MapThumbnail } from './MapThumbnail';
import { createStyles } from './styles';

export function MapModeTiles({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<MapMode>): ReactElement {
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    return (
        <View role="radiogroup" aria-label={label} style={styles.tiles}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        style={styles.tile}
                        onPress={() => onChange(option.value)}
                    >
                        <View style={[styles.tileFrame, isSelected && styles.selectedTileFrame]}>
                            <View style={styles.thumbnail}>
                                <MapThumbnail mapMode={option.value} />
                            </View>
                        </View>
                        <AppText
                            variant={isCompact ? 'caption' : 'label'}
                            color={isSelected ? 'text' : 'textMuted'}
                            style={styles.centeredLabel}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
