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
/** Like the map's labels, the legend keeps its size, so that it never grows over the route. */
const SCALE_FONT = { fontSize: 11, lineHeight: 14 };
const ATTRIBUTION_FONT = { fontSize: 10, lineHeight: 13 };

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
                        allowFontScaling={false}
                        style={[styles.legendText, SCALE_FONT]}
                    >
                        {text}
                    </AppText>
                </View>
                <AppText allowFontScaling={false} style={[styles.legendText, ATTRIBUTION_FONT]}>
                    {t('map.attribution')}
                </AppText>
            </View>
        </View>
    );
}
