import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LOCATION_COLORS } from '../../domain/map/mapColors';
import { useStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { POINT_TYPE_ICONS } from '../Point/PointTypeIcon';
import { createStyles } from './styles';

const POSITION_COLOR_STYLE = {
    backgroundColor: LOCATION_COLORS.current,
    boxShadow: `0 0 0 3px ${LOCATION_COLORS.current}55`,
};

export function HutSymbol({ size }: { size: number }): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.hutMarker, { width: size, height: size }]}>
            <Icon name={POINT_TYPE_ICONS.hut} size={size - 6} color="warningText" />
        </View>
    );
}

/** The hiker's position, in the colour of the location dot on the map. */
export function PositionSymbol(): ReactElement {
    const styles = useStyles(createStyles);
    return <View style={[styles.dot, styles.positionDot, POSITION_COLOR_STYLE]} />;
}
