import { useRef } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';
import type { MapViewProps as LibraryProps } from 'react-native-maps';

import type { PixelPoint } from '../../domain/geo/webMercator';
import { unprojectFromScreen } from '../../domain/map/camera';
import type { MapViewProps } from './mapView';
import { convertToLatLon } from './region';

interface NativePresses {
    /** For the view that contains the map. */
    handleTouchStart(event: GestureResponderEvent): void;
    pressProps: LibraryProps;
}

/** Reports each tap once, whether the provider gives it to a marker, to the map or to both. */
export function useNativePresses({
    camera,
    size,
    onPress,
    onLongPress,
}: MapViewProps): NativePresses {
    const touchRef = useRef<{ point: PixelPoint; isReported: boolean } | null>(null);

    function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
        const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        touchRef.current = { point, isReported: false };
    }

    const pressProps: LibraryProps = {
        // `coordinate` is the marker's. Google takes the top marker near a tap, not the nearest.
        onMarkerPress({ nativeEvent }) {
            const touch = touchRef.current;
            touchRef.current = touch && { ...touch, isReported: true };
            onPress(
                touch && Platform.OS === 'android'
                    ? unprojectFromScreen(touch.point, { camera, size })
                    : convertToLatLon(nativeEvent.coordinate),
            );
        },
        // A marker's own press event bubbles up to this handler too.
        onPress({ nativeEvent }) {
            if (nativeEvent.action !== 'marker-press' && !touchRef.current?.isReported) {
                onPress(convertToLatLon(nativeEvent.coordinate));
            }
        },
        onLongPress: ({ nativeEvent }) => onLongPress(convertToLatLon(nativeEvent.coordinate)),
    };

    return { handleTouchStart, pressProps };
}
