import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatDistance, formatDuration, formatElevation } from '../../../domain/format/quantities';
import type { RoutePoint } from '../../../domain/itinerary/routePoints';
import { getPointName } from '../../../domain/network/pointName';
import { useAppSelector } from '../../../store/hooks';
import { selectLanguage } from '../../../store/settings/language';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface PointHeadingProps {
    routePoint: RoutePoint;
    arrivalTime: string | null;
    isPassed: boolean;
}

/** A point with its distance from the start, and its arrival time or else the time walked. */
export function PointHeading({
    routePoint,
    arrivalTime,
    isPassed,
}: PointHeadingProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const language = useAppSelector(selectLanguage);
    const { point, distanceM, timeMin, isMidSection } = routePoint;
    const elevation = formatElevation(point.elevationM);
    return (
        <View style={!isCompact && styles.pointColumns}>
            <View style={styles.pointName}>
                <AppText variant="bodyStrong" color={isPassed ? 'textMuted' : 'text'}>
                    {getPointName(point, language)}
                </AppText>
                <AppText variant="caption" color="textMuted">
                    {isMidSection
                        ? elevation
                        : `${t(`common.pointType.${point.type}`)} · ${elevation}`}
                </AppText>
            </View>
            <View style={isCompact ? styles.compactPointProgress : styles.pointProgress}>
                {arrivalTime ? (
                    <AppText variant="bodyStrong" color="selectedText">
                        {arrivalTime}
                    </AppText>
                ) : (
                    <AppText variant="label" color="textMuted" style={styles.elapsedTime}>
                        {formatDuration(timeMin)}
                    </AppText>
                )}
                <AppText variant="caption" color="textMuted">
                    {formatDistance(distanceM, language)}
                </AppText>
            </View>
        </View>
    );
}
