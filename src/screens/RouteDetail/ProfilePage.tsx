import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { ScrollView } from 'react-native';

import { ProfileCard } from '../../components/ElevationProfile/ProfileCard';
import { useContentPadding } from '../../components/Screen/Screen';
import type { RouteStep } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import { selectMatchedDistanceM } from '../../store/itinerary/hikerPosition';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** Shares of the page's height, chosen so that the picture and the graph are visible together. */
const PICTURE_HEIGHT_RATIO = 0.3;
const CHART_HEIGHT_RATIO = 0.34;
const MIN_CHART_HEIGHT = 160;

export const ProfilePage = memo(function ProfilePage({
    steps,
}: {
    steps: readonly RouteStep[];
}): ReactElement {
    const styles = useStyles(createStyles);
    const navigation = useNavigation();
    const contentPadding = useContentPadding();
    const walkedDistanceM = useAppSelector(selectMatchedDistanceM);
    const [pageHeight, setPageHeight] = useState(0);

    const setIsSwipeLocked = useCallback(
        (isLocked: boolean) => navigation.setOptions({ swipeEnabled: !isLocked }),
        [navigation],
    );

    return (
        <ScrollView
            contentContainerStyle={[contentPadding, styles.page]}
            onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        >
            <ProfileCard
                steps={steps}
                hasWaypoints
                walkedDistanceM={walkedDistanceM}
                pictureHeight={Math.round(pageHeight * PICTURE_HEIGHT_RATIO)}
                chartHeight={Math.max(
                    Math.round(pageHeight * CHART_HEIGHT_RATIO),
                    MIN_CHART_HEIGHT,
                )}
                onCursorActiveChange={setIsSwipeLocked}
            />
        </ScrollView>
    );
});
