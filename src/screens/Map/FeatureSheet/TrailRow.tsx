import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon } from '../../../components/Icon';
import { usePointName } from '../../../components/Point/usePointName';
import { DifficultyDots } from '../../../components/Route/DifficultyDots';
import { useRouteStats } from '../../../components/Route/useRouteStats';
import { SectionTags, useSectionTags } from '../../../components/Section/SectionTags';
import { TrailMarks } from '../../../components/Section/TrailMarks';
import { TraversalFigures } from '../../../components/Section/TraversalFigures';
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
    const timeThere = formatAllowedTime(outbound);
    const timeBack = formatAllowedTime(inbound);
    const level = outbound.section.difficulty;
    return [
        t('routeDetail.section.toward', { name: getName(outbound.toPointId) }),
        ...getSectionColors(outbound.section).map((color) => t(`common.trailMark.${color}`)),
        timeThere && t('places.timeThere', { time: timeThere }),
        timeBack && t('places.timeBack', { time: timeBack }),
        ...[distance, ascent, descent].map(({ caption, value }) => `${caption}: ${value}`),
        t('common.difficultyRating', { level, label: t(`common.difficulty.level${level}`) }),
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
    const timeThere = formatAllowedTime(outbound);
    const timeBack = formatAllowedTime(inbound);

    return (
        <Touchable testID="trail-row" aria-label={label} style={styles.trailRow} onPress={onPress}>
            <View aria-hidden style={styles.trailRowBody}>
                <View style={styles.trailHeadline}>
                    <TrailMarks markColors={getSectionColors(outbound.section)} />
                    <AppText variant="bodyStrong" style={styles.fill}>
                        {getName(outbound.toPointId)}
                    </AppText>
                    {timeThere === null ? (
                        <Icon name="minus-circle" color="dangerText" />
                    ) : (
                        <AppText variant="bodyStrong">{timeThere}</AppText>
                    )}
                </View>
                <View style={styles.trailFigures}>
                    <TraversalFigures traversal={outbound} />
                    {timeBack !== null && (
                        <AppText variant="bodySmall" color="textMuted">
                            {t('places.shortTimeBack', { time: timeBack })}
                        </AppText>
                    )}
                </View>
                <View style={styles.trailTags}>
                    <DifficultyDots difficulty={outbound.section.difficulty} hasLabel />
                    <SectionTags traversal={outbound} />
                </View>
            </View>
            <ArrowTip />
        </Touchable>
    );
}
