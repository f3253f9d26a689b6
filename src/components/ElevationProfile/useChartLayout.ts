import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { type ChartLayout, layOutChart } from '../../domain/chart/chartLayout';
import type { Size } from '../../domain/map/camera';
import type { Traversal } from '../../domain/network/traversal';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';
import { selectLanguage } from '../../store/settings/language';

const FONT_SIZE = 11;
const MARKER_SIZE = 18;

/** Larger labels would leave too little room for the line. The readout scales fully. */
const MAX_CHART_FONT_SCALE = 1.3;

/** Returns null until `width` is measured. */
export function useChartLayout(
    steps: readonly Traversal[],
    { width, height }: Size,
    hasWaypoints: boolean,
): ChartLayout | null {
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
    return useMemo(() => {
        const options = {
            size: { width, height },
            fontSize: FONT_SIZE * fontScale,
            markerSize: Math.round(MARKER_SIZE * fontScale),
            language,
            hasWaypoints,
        };
        return width > 0 ? layOutChart(network, steps, options) : null;
    }, [network, steps, width, height, fontScale, language, hasWaypoints]);
}
