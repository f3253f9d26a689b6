import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProfileCard } from '../../components/ElevationProfile/ProfileCard';
import { Screen, useContentPadding } from '../../components/Screen/Screen';
import { DirectionChoice } from '../../components/Section/DirectionChoice';
import { SectionActions } from '../../components/Section/SectionActions';
import { SectionFacts } from '../../components/Section/SectionFacts';
import { TimesNote } from '../../components/Section/TimesNote';
import { formatTrailMarks } from '../../components/Section/TrailMarks';
import { useSectionDirections } from '../../components/Section/useSectionDirections';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompact } from '../../components/useIsCompact';
import type { Section } from '../../domain/network/types';
import type { ScreenProps } from '../../navigation/types';
import { selectDisplayedRoute } from '../../store/displayedRoute';
import { useAppSelector } from '../../store/hooks';
import { styles } from './styles';

const PICTURE_HEIGHT = 150;
const CHART_HEIGHT = 160;

function useOverline(section: Section, stepIndex: number): string {
    const { t } = useTranslation();
    const stepCount = useAppSelector(selectDisplayedRoute)?.steps.length;
    const trailMarks = formatTrailMarks(section, t);
    if (stepCount === undefined) {
        return trailMarks;
    }
    const stepText = t('routeDetail.section.stepOverline', {
        number: stepIndex + 1,
        total: stepCount,
    });
    return `${stepText} · ${trailMarks}`;
}

export function SectionDetailScreen({
    route,
    navigation,
}: ScreenProps<'SectionDetail'>): ReactElement {
    const { sectionId, isForward, stepIndex } = route.params;
    const contentPadding = useContentPadding();
    const isCompact = useIsCompact();
    const directions = useSectionDirections(sectionId, isForward);
    const overline = useOverline(directions.selectedTraversal.section, stepIndex);
    useAnnouncement(directions.title, { isQueued: true });

    return (
        <Screen>
            <ScrollView contentContainerStyle={[contentPadding, styles.content]}>
                <View>
                    <AppText variant="label" color="textMuted">
                        {overline}
                    </AppText>
                    <AppText variant={isCompact ? 'heading' : 'title'} role="heading">
                        {directions.title}
                    </AppText>
                    <SectionFacts traversal={directions.selectedTraversal} />
                </View>
                <ProfileCard
                    steps={directions.steps}
                    pictureHeight={PICTURE_HEIGHT}
                    chartHeight={CHART_HEIGHT}
                />
                <Card style={styles.directions}>
                    <DirectionChoice directions={directions} />
                </Card>
                <Card style={styles.actions}>
                    <SectionActions sectionId={sectionId} onClose={() => navigation.goBack()} />
                </Card>
                <TimesNote traversals={directions.traversals} />
            </ScrollView>
        </Screen>
    );
}
