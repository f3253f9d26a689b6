import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DifficultyDots } from '../../components/DifficultyDots';
import { ProfileCard } from '../../components/ElevationProfile/ProfileCard';
import { Footnote } from '../../components/Footnote';
import { Screen, useContentPadding } from '../../components/Screen';
import { SectionTags } from '../../components/SectionTags';
import { TrailMarks } from '../../components/TrailMarks';
import { useIsCompact } from '../../components/useIsCompact';
import { formatDuration } from '../../domain/format/quantities';
import { getPoint, getSection } from '../../domain/network/lookup';
import { getPointName } from '../../domain/network/pointName';
import { createTraversal, getSectionColors, type Traversal } from '../../domain/network/traversal';
import type { Section } from '../../domain/network/types';
import { applyPace } from '../../domain/routing/applyPace';
import type { ScreenProps } from '../../navigation/types';
import { selectDisplayedRoute } from '../../store/displayedRoute';
import { useAppSelector } from '../../store/hooks';
import { formatTimesNote } from '../../store/itinerary/itineraryText';
import { selectNetwork } from '../../store/selectNetwork';
import { selectLanguage } from '../../store/settings/language';
import { selectPacePercent } from '../../store/settings/settingsSlice';
import { useStyles } from '../../theme/theme';
import { DirectionOption } from './DirectionOption';
import { SectionActions } from './SectionActions';
import { createStyles } from './styles';

const PICTURE_HEIGHT = 150;
const CHART_HEIGHT = 160;

/** Returns both directions, the requested one first unless it is forbidden. */
function listDirections(section: Section, isForward: boolean, pacePercent: number): Traversal[] {
    const isForwardFirst = isForward || Boolean(section.isOneWay);
    return [isForwardFirst, !isForwardFirst]
        .map((direction) => createTraversal(section, direction))
        .map((traversal) => ({ ...traversal, timeMin: applyPace(traversal.timeMin, pacePercent) }));
}

function useOverline(stepIndex: number | undefined): string {
    const { t } = useTranslation();
    const stepCount = useAppSelector(selectDisplayedRoute)?.steps.length;
    return stepIndex === undefined || stepCount === undefined
        ? t('routeDetail.section.overline')
        : t('routeDetail.section.stepOverline', { number: stepIndex + 1, total: stepCount });
}

export function SectionDetailScreen({ route }: ScreenProps<'SectionDetail'>): ReactElement {
    const { sectionId, isForward, stepIndex } = route.params;
    const styles = useStyles(createStyles);
    const contentPadding = useContentPadding();
    const isCompact = useIsCompact();
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const pacePercent = useAppSelector(selectPacePercent);
    const overline = useOverline(stepIndex);
    const [directionIndex, setDirectionIndex] = useState(0);

    const section = getSection(network, sectionId);
    const directions = useMemo(
        () => listDirections(section, isForward, pacePercent),
        [section, isForward, pacePercent],
    );
    const traversal = directions[directionIndex];
    const steps = useMemo(() => [traversal], [traversal]);
    const getName = (pointId: string): string => getPointName(getPoint(network, pointId), language);
    const hasEstimates = directions.some((direction) => direction.isTimeEstimated);

    return (
        <Screen>
            <ScrollView contentContainerStyle={[contentPadding, styles.content]}>
                <View>
                    <AppText variant="label" color="textMuted">
                        {overline}
                    </AppText>
                    <AppText variant={isCompact ? 'heading' : 'title'} role="heading">
                        {getName(traversal.fromPointId)} – {getName(traversal.toPointId)}
                    </AppText>
                    <View style={styles.facts}>
                        <TrailMarks markColors={getSectionColors(section)} />
                        <AppText variant="bodyStrong">
                            {formatDuration(traversal.timeMin, traversal.isTimeEstimated)}
                        </AppText>
                        <DifficultyDots difficulty={section.difficulty} hasLabel />
                        <SectionTags traversal={traversal} />
                    </View>
                </View>
                <ProfileCard
                    steps={steps}
                    pictureHeight={PICTURE_HEIGHT}
                    chartHeight={CHART_HEIGHT}
                />
                <Card role="radiogroup" style={styles.directions}>
                    {directions.map((direction, index) => (
                        <DirectionOption
                            key={index}
                            traversal={direction}
                            destinationName={getName(direction.toPointId)}
                            isSelected={index === directionIndex}
                            onSelect={() => setDirectionIndex(index)}
                        />
                    ))}
                </Card>
                <SectionActions sectionId={sectionId} />
                <Footnote
                    icon="information-outline"
                    text={formatTimesNote(hasEstimates, pacePercent)}
                />
            </ScrollView>
        </Screen>
    );
}
