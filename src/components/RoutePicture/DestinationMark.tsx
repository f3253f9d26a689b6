import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatElevation } from '../../domain/format/quantities';
import { projectToScreen } from '../../domain/map/camera';
import type { Point } from '../../domain/network/types';
import { placeCallout } from '../../domain/relief/calloutPlacement';
import type { RoutePictureLayout } from '../../domain/relief/routePictureLayout';
import { Icon } from '../Icon';
import { POINT_TYPE_ICONS } from '../Point/PointTypeIcon';
import { CALLOUT_SIZE, styles } from './styles';

const FONT_SIZE = 12;

/** A dot on `point`, and beside it a callout with its type and elevation. */
export const DestinationMark = memo(function DestinationMark({
    point,
    layout,
}: {
    point: Point;
    layout: RoutePictureLayout;
}): ReactElement {
    const anchor = projectToScreen(point, layout.viewport);
    const { left, top } = placeCallout(layout, anchor, CALLOUT_SIZE);
    return (
        <>
            <View style={[styles.destinationDot, { left: anchor.x, top: anchor.y }]} />
            <View style={[styles.callout, { left, top }]}>
                <Icon name={POINT_TYPE_ICONS[point.type]} size={16} color="highlight" />
                <Text
                    allowFontScaling={false}
                    style={[styles.calloutText, { fontSize: FONT_SIZE }]}
                >
                    {formatElevation(point.elevationM)}
                </Text>
            </View>
        </>
    );
});
