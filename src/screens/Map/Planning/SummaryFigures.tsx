import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { ProfileSparkline } from '../../../components/ElevationProfile/ProfileSparkline';
import { Icon, type IconName } from '../../../components/Icon';
import { DifficultyDots, formatDifficultyRating } from '../../../components/Route/DifficultyDots';
import { DurationText } from '../../../components/Route/DurationText';
import { type RouteStats, useRouteStats } from '../../../components/Route/useRouteStats';
import { formatStat, StatRow } from '../../../components/StatRow';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import type { ComputedRoute } from '../../../domain/routing/types';
import { useAppNavigation } from '../../../navigation/types';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface SummaryFiguresProps {
    route: ComputedRoute;
    /** Announced after the figures, in one message, so that neither interrupts the other. */
    noticeTitles: readonly string[];
}

const SECONDARY_FIGURES: { name: keyof RouteStats; icon: IconName }[] = [
    { name: 'distance', icon: 'arrow-left-right' },
    { name: 'ascent', icon: 'arrow-top-right' },
    { name: 'descent', icon: 'arrow-bottom-right' },
    { name: 'altitudeDifference', icon: 'arrow-expand-vertical' },
];

export function SummaryFigures({ route, noticeTitles }: SummaryFiguresProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const isCompact = useIsCompact();
    const stats = useRouteStats(route.totals);
    const secondaryStats = SECONDARY_FIGURES.map(({ name }) => stats[name]);
    const { difficulty } = route.totals;
    const difficultyLabel = t(`common.difficulty.level${difficulty}`);
    const figures = [
        ...[stats.time, ...secondaryStats].map(formatStat),
        formatDifficultyRating(difficulty, t),
    ].join(', ');
    useAnnouncement([t('planning.summary.announcement', { figures }), ...noticeTitles].join('. '));

    return (
        <Touchable
            aria-label={t('common.routeDetailLabel', { figures })}
            style={isCompact ? styles.compactFigures : styles.figures}
            onPress={() => navigation.navigate('RouteDetail')}
        >
            <View style={styles.headline}>
                <DurationText
                    duration={stats.time.value}
                    variant={isCompact ? 'title' : 'display'}
                />
                <View style={styles.difficulty}>
                    <DifficultyDots difficulty={difficulty} isOnPrimary />
                    {!isCompact && (
                        <AppText variant="caption" color="onPrimaryMuted" numberOfLines={1}>
                            {difficultyLabel}
                        </AppText>
                    )}
                </View>
                <ProfileSparkline
                    steps={route.steps}
                    height={isCompact ? 26 : 36}
                    isOnPrimary
                    style={styles.sparkline}
                />
                <View style={styles.chevron}>
                    <Icon name="chevron-right" color="onPrimaryMuted" />
                </View>
            </View>
            {isCompact ? (
                <View style={styles.iconFigures}>
                    {SECONDARY_FIGURES.map(({ name, icon }) => (
                        <View key={icon} style={styles.iconFigure}>
                            <Icon name={icon} size={14} color="highlight" />
                            <AppText variant="caption" color="onPrimary">
                                {stats[name].value}
                            </AppText>
                        </View>
                    ))}
                </View>
            ) : (
                <StatRow stats={secondaryStats} isOnPrimary />
            )}
        </Touchable>
    );
}
