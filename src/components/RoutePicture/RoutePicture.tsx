import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { LatLon } from '../../domain/geo/geometry';
import { projectToScreen, type Viewport } from '../../domain/map/camera';
import type { Traversal } from '../../domain/network/traversal';
import type { Point } from '../../domain/network/types';
import { layOutRoutePicture } from '../../domain/relief/routePictureLayout';
import { DestinationMark } from './DestinationMark';
import { ReliefTiles } from './ReliefTiles';
import { RouteLine } from './RouteLine';
import { styles } from './styles';

interface RoutePictureProps {
    /** The picture is laid out again when the identity of this array changes. */
    steps: readonly Traversal[];
    /** Moving it re-renders neither the tiles nor the line. */
    cursor?: LatLon | null;
    /** A point of the route to mark with its type and elevation. */
    destination?: Point;
}

function CursorMarker({
    position,
    viewport,
}: {
    position: LatLon;
    viewport: Viewport;
}): ReactElement {
    const { x, y } = projectToScreen(position, viewport);
    const transform = [{ translateX: x }, { translateY: y }];
    return (
        <View testID="route-picture-cursor" style={[styles.cursorHalo, { transform }]}>
            <View style={styles.cursorDot} />
        </View>
    );
}

/**
 * A static relief map of a route. It fills its container, takes no touches and is hidden from
 * screen readers, because the text beside it describes the route.
 */
export const RoutePicture = memo(function RoutePicture({
    steps,
    cursor,
    destination,
}: RoutePictureProps): ReactElement {
    const { t } = useTranslation();
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const layout = useMemo(
        () => layOutRoutePicture(steps, { width, height }),
        [steps, width, height],
    );

    return (
        <View
            aria-hidden
            testID="route-picture"
            style={styles.picture}
            onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
            {layout && (
                <>
                    <ReliefTiles viewport={layout.viewport} />
                    <RouteLine layout={layout} />
                    {destination && <DestinationMark point={destination} layout={layout} />}
                    {cursor && <CursorMarker position={cursor} viewport={layout.viewport} />}
                    <Text allowFontScaling={false} style={styles.attribution}>
                        {t('map.attribution')}
                    </Text>
                </>
            )}
        </View>
    );
});
