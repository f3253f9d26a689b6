import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartLayout } from '../../domain/chart/chartLayout';
import { useStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { usePositionLabel } from '../Location/usePositionLabel';
import { WaypointBadge } from '../Point/WaypointBadge';
import { HutSymbol, PositionSymbol } from './chartSymbols';
import { createStyles, DOT_SIZE } from './styles';

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.legendItem}>
            {children}
            <AppText variant="caption" color="textMuted" style={styles.legendLabel}>
                {label}
            </AppText>
        </View>
    );
}

interface ChartLegendProps {
    layout: ChartLayout;
    hasPosition: boolean;
}

/** Explains the symbols that the chart shows, and its gesture. Both are purely visual. */
export const ChartLegend = memo(function ChartLegend({
    layout: { markers, steps },
    hasPosition,
}: ChartLegendProps): ReactElement {
    const { t } = useTranslation();
    const positionLabel = usePositionLabel();
    const styles = useStyles(createStyles);
    return (
        <View aria-hidden testID="profile-legend" style={styles.legend}>
            {hasPosition && (
                <LegendItem label={positionLabel}>
                    <PositionSymbol />
                </LegendItem>
            )}
            {markers.some(({ kind }) => kind === 'waypoint') && (
                <LegendItem label={t('routeDetail.profile.legend.waypoint')}>
                    <WaypointBadge waypointNumber={1} size={DOT_SIZE} />
                </LegendItem>
            )}
            {markers.some(({ kind }) => kind === 'hut') && (
                <LegendItem label={t('common.pointType.hut')}>
                    <HutSymbol size={DOT_SIZE} />
                </LegendItem>
            )}
            {steps.some(({ section }) => section.hasChains) && (
                <LegendItem label={t('routeDetail.profile.legend.chains')}>
                    <View style={styles.chainsSwatch} />
                </LegendItem>
            )}
            <LegendItem label={t('routeDetail.profile.hint')}>
                <Icon name="gesture-tap-hold" size={DOT_SIZE} color="textMuted" />
            </LegendItem>
        </View>
    );
});
