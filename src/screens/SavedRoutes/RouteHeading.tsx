import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsCompact } from '../../components/useIsCompact';
import { getTatraDate } from '../../domain/calendar/tatraTime';
import { formatDate } from '../../domain/format/dates';
import { createDefaultRouteName } from '../../domain/savedRoutes/defaultName';
import {
    getUpcomingTripDate,
    hasMissingPoint,
    type SavedRoute,
} from '../../domain/savedRoutes/savedRoute';
import { selectToday } from '../../store/environment/environmentSlice';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** The date of an upcoming trip, or else the date of the last change. */
function RouteDate({ route }: { route: SavedRoute }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const language = useAppSelector(selectLanguage);
    const today = useAppSelector(selectToday);
    const tripDate = getUpcomingTripDate(route, today);

    if (!tripDate) {
        const date = formatDate(getTatraDate(Date.parse(route.updatedAt)), language);
        return (
            <AppText variant="label" color="textMuted">
                {t('savedRoutes.card.saved', { date })}
            </AppText>
        );
    }
    const date = tripDate === today ? t('common.today') : formatDate(tripDate, language);
    return (
        <View style={styles.overline}>
            <Icon name="calendar-blank-outline" size={16} color="selectedText" />
            <AppText variant="labelStrong" color="selectedText" style={styles.overlineText}>
                {route.startTime ? `${date}, ${route.startTime}` : date}
            </AppText>
        </View>
    );
}

export function RouteHeading({ route }: { route: SavedRoute }): ReactElement {
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const defaultName = createDefaultRouteName(network, route.pointIds, language);
    const hasSubtitle = defaultName !== route.name && !hasMissingPoint(network, route);

    return (
        <View style={styles.heading}>
            <View style={styles.titleBlock}>
                <RouteDate route={route} />
                <AppText variant={isCompact ? 'bodyStrong' : 'heading'}>{route.name}</AppText>
            </View>
            {hasSubtitle && (
                <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
                    {defaultName}
                </AppText>
            )}
        </View>
    );
}
