import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Camera } from '../../../domain/map/camera';
import { computeScaleBar } from '../../../domain/map/scaleBar';
import { MAP_MARGIN } from '../../../theme/tokens';
import { styles } from './styles';

export const LEGEND_HEIGHT = 31;

const MAX_SCALE_BAR_WIDTH = 96;
const MAX_FONT_SCALE = 1.15;

/** The scale bar and the attribution, between the two corner buttons. */
export function MapLegend({
    camera,
    bottomInset,
}: {
    camera: Camera;
    bottomInset: number;
}): ReactElement {
    const { t } = useTranslation();
    const { width, text } = computeScaleBar(camera, MAX_SCALE_BAR_WIDTH);
    return (
        <View style={[styles.legendRow, { bottom: bottomInset + MAP_MARGIN }]}>
            <View style={styles.legend}>
                <View
                    accessible
                    role="img"
                    aria-label={t('map.scale', { distance: text })}
                    style={styles.scale}
                >
                    <View style={[styles.scaleBar, { width }]} />
                    <AppText
                        variant="caption"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={styles.scaleText}
                    >
                        {text}
                    </AppText>
                </View>
                <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.attribution}>
                    {t('map.attribution')}
                </AppText>
            </View>
        </View>
    );
}
