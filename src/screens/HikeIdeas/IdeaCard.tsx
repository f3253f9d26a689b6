import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTextContext } from '../../components/RouteNotices/textContext';
import { RoutePicture } from '../../components/RoutePicture/RoutePicture';
import { StatRow } from '../../components/StatRow';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { useRouteStats } from '../../components/useRouteStats';
import { addDays } from '../../domain/calendar/tripDate';
import { formatMonthDay } from '../../domain/format/dates';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { useStyles } from '../../theme/theme';
import { describeIdea } from './describeIdea';
import { IdeaTags } from './IdeaTags';
import { createStyles } from './styles';

interface IdeaCardProps {
    idea: HikeIdea;
    onPress(idea: HikeIdea): void;
}

function ClosedBanner({ openDate }: { openDate: string }): ReactElement {
    const { t, language } = useTextContext();
    const styles = useStyles(createStyles);
    return (
        <View style={styles.closedBanner}>
            <Icon name="calendar-remove" size={18} color="dangerText" />
            <AppText variant="labelStrong" color="dangerText" style={styles.fill}>
                {t('ideas.card.closed', { date: formatMonthDay(addDays(openDate, -1), language) })}
            </AppText>
        </View>
    );
}

/** The card has no label of its own, so a screen reader reads out its whole content. */
export const IdeaCard = memo(function IdeaCard({ idea, onPress }: IdeaCardProps): ReactElement {
    const context = useTextContext();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const { time, distance, ascent, descent } = useRouteStats(idea.route.totals);
    const { overline, name, summary, itinerary } = describeIdea(idea, context);

    return (
        <Touchable
            testID="idea-card"
            accessibilityHint={context.t('ideas.card.hint')}
            style={styles.card}
            onPress={() => onPress(idea)}
        >
            {idea.closedSections.length > 0 && <ClosedBanner openDate={idea.options.tripDate} />}
            <View style={styles.picture}>
                <RoutePicture steps={idea.route.steps} destination={idea.destination} />
            </View>
            <View style={styles.cardBody}>
                <View style={styles.cardText}>
                    <AppText variant="label" color="textMuted">
                        {overline}
                    </AppText>
                    <AppText variant={isCompact ? 'heading' : 'title'}>{name}</AppText>
                    <AppText variant="bodySmall" color="textMuted">
                        {summary}
                    </AppText>
                    {itinerary !== undefined && <AppText variant="label">{itinerary}</AppText>}
                </View>
                <StatRow
                    stats={isCompact ? [time, distance, ascent] : [time, distance, ascent, descent]}
                />
                <IdeaTags idea={idea} />
            </View>
        </Touchable>
    );
});
