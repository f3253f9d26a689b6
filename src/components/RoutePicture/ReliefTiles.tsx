import { memo, type ReactNode } from 'react';
import { Image, PixelRatio } from 'react-native';

import type { Viewport } from '../../domain/map/camera';
import { placeTiles } from '../../domain/relief/tilePlacement';
import { useServices } from '../../providers/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsReliefInstalled } from '../../store/relief/reliefSlice';
import { styles } from './styles';

export const ReliefTiles = memo(function ReliefTiles({
    viewport,
}: {
    viewport: Viewport;
}): ReactNode {
    const { reliefTiles } = useServices();
    const isInstalled = useAppSelector(selectIsReliefInstalled);
    if (!isInstalled) {
        return null;
    }
    const tiles = placeTiles(viewport, {
        pixelRatio: PixelRatio.get(),
        getTileUri: (tile) => reliefTiles.getTileUri(tile),
    });
    return tiles.map(({ uri, frame }) => (
        <Image
            key={uri}
            testID="route-picture-tile"
            source={{ uri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={[styles.layer, frame]}
        />
    ));
});
