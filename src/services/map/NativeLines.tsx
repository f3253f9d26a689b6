import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapLine, MapLineLayer } from '../../domain/map/mapContent';

/** Google Maps orders lines of equal `zIndex` arbitrarily, so each line gets its own. */
const Z_INDEXES_PER_LAYER = 1000;

/** Android takes dash lengths in physical pixels. */
function scaleDashPattern(dashPattern: MapLine['dashPattern']): number[] | undefined {
    const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
    return dashPattern?.map((length) => length * scale);
}

interface LineLayerProps {
    layer: MapLineLayer;
    layerIndex: number;
}

/** Never updated: a native polyline loses changed props, so a change comes with a new key. */
const LineLayer = memo(
    function LineLayer({ layer, layerIndex }: LineLayerProps): ReactElement[] {
        return layer.lines.map((line, lineIndex) => (
            <Polyline
                key={lineIndex}
                coordinates={line.vertices.map((vertex) => ({
                    latitude: vertex[0],
                    longitude: vertex[1],
                }))}
                strokeColor={line.color}
                strokeWidth={line.width}
                // With round caps, Android draws dots in place of dashes.
                lineCap={line.dashPattern ? 'butt' : 'round'}
                lineDashPattern={scaleDashPattern(line.dashPattern)}
                zIndex={layerIndex * Z_INDEXES_PER_LAYER + lineIndex + 1}
                tappable={false}
            />
        ));
    },
    (previous, next) => previous.layer.id === next.layer.id,
);

/**
 * Apple Maps draws the line that was mounted last on top. A layer's key includes the ids of the
 * layers under it, so that it is mounted again after any of them.
 */
export function NativeLines({ layers }: { layers: readonly MapLineLayer[] }): ReactElement[] {
    const layerIds = layers.map((layer) => layer.id);
    return layers.map((layer, layerIndex) => (
        <LineLayer
            key={layerIds.slice(0, layerIndex + 1).join('/')}
            layer={layer}
            layerIndex={layerIndex}
        />
    ));
}
