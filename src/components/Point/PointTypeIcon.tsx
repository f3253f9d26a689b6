import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PointType } from '../../domain/network/types';
import { useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';

export const POINT_TYPE_ICONS: Record<PointType, IconName> = {
    peak: 'image-filter-hdr',
    pass: 'arrow-collapse-horizontal',
    junction: 'directions-fork',
    lake: 'waves',
    hut: 'home-variant',
    sight: 'binoculars',
    trailhead: 'hiking',
};

export function PointTypeIcon({
    type,
    size = 40,
}: {
    type: PointType;
    size?: number;
}): ReactElement {
    const colors = useColors();
    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, backgroundColor: colors.selectedSurface },
            ]}
        >
            <Icon name={POINT_TYPE_ICONS[type]} size={Math.round(size * 0.55)} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
