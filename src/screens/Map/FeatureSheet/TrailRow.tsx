import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon } from '../../../components/Icon';
import { usePointName } from '../../../components/Point/usePointName';
import { DifficultyDots, formatDifficultyRating } from '../../../components/Route/DifficultyDots';
import { useRouteStats } from '../../../components/Route/useRouteStats';
import { SectionTags, useSectionTags } from '../../../components/Section/SectionTags';
import { formatTrailMarks, TrailMarks } from '../../../components/Section/TrailMarks';
import { TraversalFigures } from '../../../components/Section/TraversalFigures';
import { formatStat } from '../../../components/StatRow';
import { formatDuration } from '../../../domain/format/quantities';
import {
    getSectionColors,
    isTraversalAllowed,
    type Traversal,
} from '../../../domain/network/traversal';
import type { LeavingTrail } from '../../../domain/routing/leavingTrails';
import { computeRouteTotals } from '../../../domain/routing/routeTotals';
import { useColors, useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** Returns null for a forbidden direction, whose time would suggest that it can be walked. */
function formatAllowedTime(traversal: Traversal): string | null {
    return isTraversalAllowed(traversal)
        ? formatDuration(traversal.timeMin, traversal.isTimeEstimated)
        : null;
}

function useTrailLabel({ outbound, inbound }: LeavingTrail): string {
    const { t } = useTranslation();
    const getName = usePointName();
    const tags = useSectionTags(outbound);
    const { distance, ascent, descent } = useRouteStats(computeRouteTotals([outbound]));
    const outboundTime = formatAllowedTime(outbound);
    const inboundTime = formatAllowedTime(inbound);
    return [
        t('routeDetail.section.toward', { name: getName(outbound.toPointId) }),
        formatTrailMarks(outbound.section, t),
        outboundTime && t('places.timeThere', { time: outboundTime }),
        inboundTime && t('places.timeBack', { time: inboundTime }),
        ...[distance, ascent, descent].map(formatStat),
        formatDifficultyRating(outbound.section.difficulty, t),
        ...tags.map((tag) => tag.label),
    ]
        .filter(Boolean)
        .join(', ');
}

function ArrowTip(): ReactElement {
    const colors = useColors();
    const styles = useStyles(createStyles);
    return (
        <View style={styles.arrowTip}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 18 80"
                preserveAspectRatio="none"
                style={StyleSheet.absoluteFill}
            >
                <Path
                    d="M0 0Q3 0 4 3L17 37Q18 40 17 43L4 77Q3 80 0 80z"
                    fill={colors.surfaceMuted}
                />
            </Svg>
        </View>
    );
}

interface TrailRowProps {
    trail: LeavingTrail;
    onPress(): void;
}

/** Drawn as an arm of a signpost. */
export function TrailRow({ trail, onPress }: TrailRowProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const getName = usePointName();
    const label = useTrailLabel(trail);
    const { outbound, inbound } = trail;
    const outboundTime = formatAllowedTime(outbound);
    const inboundTime = formatAllowedTime(inbound);

    return (
        <Touchable testID="trail-row" aria-label={label} style={styles.trailRow} onPress={onPress}>
            <View aria-hidden style={styles.trailRowBody}>
                <View style={styles.trailHeadline}>
                    <TrailMarks markColors={getSectionColors(outbound.section)} />
                    <View style={styles.fill}>
                        <AppText variant="bodyStrong">{getName(outbound.toPointId)}</AppText>
                        <AppText variant="caption" color="textMuted">
                            {formatTrailMarks(outbound.section, t)}
                        </AppText>
                    </View>
                    {outboundTime === null ? (
                        <Icon name="minus-circle" color="dangerText" />
                    ) : (
                        <AppText variant="bodyStrong">{outboundTime}</AppText>
                    )}
                </View>
                <View style={styles.trailFigures}>
                    <TraversalFigures traversal={outbound} />
                    {inboundTime !== null && (
                        <AppText variant="bodySmall" color="textMuted">
                            {t('places.shortTimeBack', { time: inboundTime })}
                        </AppText>
                    )}
                </View>
                <View style={styles.trailTags}>
                    <DifficultyDots difficulty={outbound.section.difficulty} hasLabel />
                    <SectionTags traversal={outbound} isOnMutedSurface />
                </View>
            </View>
            <ArrowTip />
        </Touchable>
    );
}
