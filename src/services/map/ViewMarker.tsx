import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { LatLon } from '../../domain/geo/geometry';
import type { PixelPoint } from '../../domain/geo/webMercator';
import { createBox } from '../../domain/map/box';
import type { Size } from '../../domain/map/camera';
import { convertToLatLng } from './region';

interface ViewMarkerProps {
    position: LatLon;
    /** From `position` to the centre of `children`. */
    offset?: PixelPoint;
    size: Size;
    zIndex: number;
    children: ReactElement;
}

/**
 * A marker that shows a view. On iOS the library sizes a marker only after MapKit has positioned
 * it, which displaces it by half its size. There, the marker has no size and `children` overflow it.
 */
export function ViewMarker({
    position,
    offset = { x: 0, y: 0 },
    size: { width, height },
    zIndex,
    children,
}: ViewMarkerProps): ReactElement {
    const { left, top } = createBox(offset, width, height);
    return (
        <Marker
            coordinate={convertToLatLng(position)}
            anchor={{ x: -left / width, y: -top / height }}
            zIndex={zIndex}
            tracksViewChanges={false}
        >
            {Platform.OS === 'ios' ? (
                <View collapsable={false} style={styles.origin}>
                    <View style={[styles.content, { left, top, width, height }]}>{children}</View>
                </View>
            ) : (
                children
            )}
        </Marker>
    );
}

const styles = StyleSheet.create({
    origin: { width: 0, height: 0, pointerEvents: 'none' },
    content: { position: 'absolute' },
});
