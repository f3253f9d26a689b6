import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Footnote } from '../../../components/Footnote';
import { RouteNotices } from '../../../components/RouteNotices/RouteNotices';
import { FIXED_SCROLL_OFFSET } from '../../../components/Screen/fixedScrollOffset';
import { useContentPadding } from '../../../components/Screen/Screen';
import { useAppSelector } from '../../../store/hooks';
import {
    formatArrivalTime,
    formatScheduleNote,
    formatTimesNote,
} from '../../../store/itinerary/itineraryText';
import type { Itinerary } from '../../../store/itinerary/selectItinerary';
import { useStyles } from '../../../theme/theme';
import { CompactRouteHeader } from '../RouteHeader';
import { useHasFullHeader } from '../useHasFullHeader';
import { PointHeading } from './PointHeading';
import { getStepProgress, selectMatchedStepIndex } from './stepProgress';
import { StepRow } from './StepRow';
import { createStyles } from './styles';
import { TimelineMarker } from './timeline';

interface ListingProps {
    itinerary: Itinerary;
}

function ListingHeader({ itinerary }: ListingProps): ReactElement {
    const styles = useStyles(createStyles);
    const hasFullHeader = useHasFullHeader();

    return (
        <View style={styles.header}>
            {!hasFullHeader && <CompactRouteHeader itinerary={itinerary} />}
            {!itinerary.isHike && <RouteNotices />}
            {itinerary.schedule && <Footnote icon="clock-outline" text={formatScheduleNote()} />}
            <View style={styles.cardTop} />
        </View>
    );
}

function ListingFooter({ itinerary }: ListingProps): ReactElement {
    const styles = useStyles(createStyles);
    const { steps, points, totals, pacePercent } = itinerary;
    const isFinished = useAppSelector(selectMatchedStepIndex) === steps.length;
    const finish = points[steps.length];
    return (
        <View style={styles.footer}>
            <View accessible style={[styles.row, styles.cardBottom]}>
                <TimelineMarker waypointNumber={finish.waypointNumber} isPassed={isFinished} />
                <View style={styles.content}>
                    <PointHeading
                        routePoint={finish}
                        arrivalTime={formatArrivalTime(itinerary, finish)}
                        isPassed={isFinished}
                    />
                </View>
            </View>
            <Footnote
                icon="information-outline"
                text={formatTimesNote(totals.isTimeEstimated, pacePercent)}
            />
        </View>
    );
}

export const ListingPage = memo(function ListingPage({ itinerary }: ListingProps): ReactElement {
    const contentPadding = useContentPadding();
    const currentStepIndex = useAppSelector(selectMatchedStepIndex);
    // During a hike the listing opens at the last walked section.
    const [initialScrollIndex] = useState(currentStepIndex ? currentStepIndex - 1 : undefined);
    return (
        <FlashList
            testID="route-listing"
            data={itinerary.steps}
            initialScrollIndex={initialScrollIndex}
            maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
            contentContainerStyle={contentPadding}
            ListHeaderComponent={<ListingHeader itinerary={itinerary} />}
            ListFooterComponent={<ListingFooter itinerary={itinerary} />}
            renderItem={({ index }) => (
                <StepRow
                    itinerary={itinerary}
                    stepIndex={index}
                    progress={getStepProgress(index, currentStepIndex)}
                />
            )}
        />
    );
});
