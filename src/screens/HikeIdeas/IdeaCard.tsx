import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Controls/Touchable';
import { ProfileSparkline } from '../../components/ElevationProfile/ProfileSparkline';
import { DifficultyDots } from '../../components/Route/DifficultyDots';
import { useRouteStats } from '../../components/Route/useRouteStats';
import { RoutePicture } from '../../components/RoutePicture/RoutePicture';
import { StatRow } from '../../components/StatRow';
import { useTextContext } from '../../components/textContext';
import { useIsCompact } from '../../components/useIsCompact';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { useStyles } from '../../theme/theme';
import { DaylightTag } from './DaylightTag';
import { describeIdea } from './describeIdea';
import { StatusBanner } from './StatusBanner';
import { createStyles } from './styles';

const SPARKLINE_HEIGHT = 36;

interface IdeaCardProps {
    idea: HikeIdea;
    onPress(idea: HikeIdea): void;
}

/** The card has no label of its own, so a screen reader reads out its whole content. */
export const IdeaCard = memo(function IdeaCard({ idea, onPress }: IdeaCardProps): ReactElement {
    const context = useTextContext();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const { steps, totals } = idea.route;
    const { time, distance, ascent, descent } = useRouteStats(totals);
    const { overline, name, summary, itinerary } = describeIdea(idea, context);

    return (
        <Touchable
            testID="idea-card"
            accessibilityHint={context.t('ideas.card.hint')}
            style={styles.card}
            onPress={() => onPress(idea)}
        >
            <StatusBanner idea={idea} />
            <View style={styles.picture}>
                <RoutePicture steps={steps} destination={idea.destination} />
            </View>
            <View style={styles.titleBlock}>
                <View style={styles.titleText}>
                    <AppText variant="label" color="highlight">
                        {overline}
                    </AppText>
                    <AppText variant={isCompact ? 'heading' : 'title'} color="onPrimary">
                        {name}
                    </AppText>
                </View>
                <View style={styles.titleText}>
                    <StatRow
                        isOnPrimary
                        stats={
                            isCompact ? [time, distance, ascent] : [time, distance, ascent, descent]
                        }
                    />
                </View>
                <ProfileSparkline isOnPrimary steps={steps} height={SPARKLINE_HEIGHT} />
            </View>
            <View style={styles.cardBody}>
                <View style={styles.tags}>
                    <View style={styles.difficulty}>
                        <DifficultyDots difficulty={totals.difficulty} hasLabel />
                    </View>
                    {idea.closedSections.length === 0 && <DaylightTag idea={idea} />}
                </View>
                <View style={styles.cardText}>
                    <AppText variant="bodySmall" color="textMuted">
                        {summary}
                    </AppText>
                    {itinerary !== undefined && <AppText variant="label">{itinerary}</AppText>}
                </View>
            </View>
        </Touchable>
    );
});
