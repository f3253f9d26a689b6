import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon } from '../../../components/Icon';
import { usePositionLabel } from '../../../components/Location/usePositionLabel';
import { DifficultyDots } from '../../../components/Route/DifficultyDots';
import { SectionTags } from '../../../components/Section/SectionTags';
import { LabeledTrailMarks } from '../../../components/Section/TrailMarks';
import { TraversalFigures } from '../../../components/Section/TraversalFigures';
import { Tag } from '../../../components/Tag';
import { formatDuration } from '../../../domain/format/quantities';
import { getSectionColors } from '../../../domain/network/traversal';
import { useAppNavigation } from '../../../navigation/types';
import { formatArrivalTime } from '../../../store/itinerary/itineraryText';
import type { Itinerary } from '../../../store/itinerary/selectItinerary';
import { useStyles } from '../../../theme/theme';
import { PointHeading } from './PointHeading';
import type { StepProgress } from './stepProgress';
import { createStyles } from './styles';
import { TimelineLine, TimelineMarker } from './timeline';
import { useStepLabel } from './useStepLabel';

interface StepRowProps {
    itinerary: Itinerary;
    stepIndex: number;
    progress: StepProgress;
}

/** A point and the section that leaves it. The section ends at the point of the next row. */
export const StepRow = memo(function StepRow({
    itinerary,
    stepIndex,
    progress,
}: StepRowProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const label = useStepLabel(itinerary, stepIndex, progress);
    const positionLabel = usePositionLabel();
    const start = itinerary.points[stepIndex];
    const step = itinerary.steps[stepIndex];
    const { section, isForward } = step;
    const isStartPassed = progress !== 'ahead';

    return (
        <Touchable
            testID="listing-row"
            aria-label={label}
            accessibilityHint={t('routeDetail.listing.rowHint')}
            style={styles.row}
            onPress={() =>
                navigation.navigate('SectionDetail', {
                    sectionId: section.id,
                    isForward,
                    stepIndex,
                })
            }
        >
            <View style={styles.timeline}>
                <TimelineMarker waypointNumber={start.waypointNumber} isPassed={isStartPassed} />
                <TimelineLine step={step} isWalked={progress === 'walked'} />
            </View>
            <View aria-hidden style={styles.content}>
                <PointHeading
                    routePoint={start}
                    arrivalTime={formatArrivalTime(itinerary, start)}
                    isPassed={isStartPassed}
                />
                <View style={styles.section}>
                    <View style={styles.sectionContent}>
                        {progress === 'current' && (
                            <Tag icon="hiking" tone="success" label={positionLabel} />
                        )}
                        <View style={styles.sectionHeadline}>
                            <LabeledTrailMarks markColors={getSectionColors(section)} size={15} />
                            <View style={styles.timeAndDifficulty}>
                                <AppText
                                    variant="labelStrong"
                                    color={progress === 'walked' ? 'textMuted' : 'text'}
                                >
                                    {formatDuration(step.timeMin, step.isTimeEstimated)}
                                </AppText>
                                <DifficultyDots difficulty={section.difficulty} />
                            </View>
                        </View>
                        <TraversalFigures traversal={step} />
                        <SectionTags traversal={step} isForTripDateOnly />
                    </View>
                    <Icon name="chevron-right" size={20} color="textMuted" />
                </View>
            </View>
        </Touchable>
    );
});
