import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    formatDistance,
    formatDuration,
    formatElevation,
    formatGradient,
} from '../../domain/format/quantities';
import type { RoutePosition } from '../../domain/profile/routePosition';
import type { RouteTotals } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useRouteStats } from '../Route/useRouteStats';
import { formatStat, type Stat, StatRow } from '../StatRow';
import { useIsCompact } from '../useIsCompact';
import { createStyles } from './styles';

/** Fixed columns keep the figures still as they change. A compact one has an icon for a caption. */
function CursorFigure({ value, caption, icon }: Stat & { icon: IconName }): ReactElement {
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    return (
        <View
            accessible
            aria-label={formatStat({ caption, value })}
            style={isCompact ? styles.compactCursorFigure : styles.cursorFigure}
        >
            {isCompact && <Icon name={icon} size={16} color="textMuted" />}
            <AppText variant={isCompact ? 'labelStrong' : 'bodyStrong'} color="selectedText">
                {value}
            </AppText>
            {!isCompact && (
                <AppText variant="caption" color="textMuted">
                    {caption}
                </AppText>
            )}
        </View>
    );
}

function CursorFigures({ cursor }: { cursor: RoutePosition }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const language = useAppSelector(selectLanguage);
    return (
        <View style={styles.cursorFigures}>
            <CursorFigure
                icon="arrow-expand-horizontal"
                caption={t('common.figure.distance')}
                value={formatDistance(cursor.distanceM, language)}
            />
            <CursorFigure
                icon="image-filter-hdr"
                caption={t('common.figure.elevation')}
                value={formatElevation(cursor.elevationM)}
            />
            <CursorFigure
                icon="angle-acute"
                caption={t('routeDetail.profile.gradient')}
                value={t('common.percent', { percent: formatGradient(cursor.gradientPercent) })}
            />
            <CursorFigure
                icon="clock-outline"
                caption={t('common.figure.time')}
                value={formatDuration(cursor.timeMin, true)}
            />
        </View>
    );
}

interface ChartReadoutProps {
    totals: RouteTotals;
    cursor: RoutePosition | null;
}

/** The elevation range. The cursor's figures cover it, so the graph does not shift under the finger. */
export function ChartReadout({ totals, cursor }: ChartReadoutProps): ReactElement {
    const { t } = useTranslation();
    const { altitudeDifference } = useRouteStats(totals);
    const stats = [
        { value: formatElevation(totals.minElevationM), caption: t('routeDetail.profile.lowest') },
        { value: formatElevation(totals.maxElevationM), caption: t('routeDetail.profile.highest') },
        altitudeDifference,
    ];
    return (
        <View testID="profile-readout">
            <StatRow stats={stats} />
            {cursor && <CursorFigures cursor={cursor} />}
        </View>
    );
}
