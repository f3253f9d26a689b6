import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { PlanNotice } from '../../components/RouteNotices/PlanNotice';
import { useFailureNotice } from '../../components/RouteNotices/useFailureNotice';
import { EmptyState } from '../../components/Screen/EmptyState';
import { Screen, useContentPadding } from '../../components/Screen/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectItinerary } from '../../store/itinerary/selectItinerary';
import { useStyles } from '../../theme/theme';
import { FullRouteHeader, RouteOverline } from './RouteHeader';
import { RouteTabs } from './RouteTabs';
import { ShareButton } from './ShareButton';
import { createStyles } from './styles';
import { useHasFullHeader } from './useHasFullHeader';

/** Reached when avoiding a section leaves no route. The notice offers to relax the option. */
function MissingRoute(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const failureNotice = useFailureNotice();
    const navigation = useAppNavigation();
    const contentPadding = useContentPadding();
    return (
        <Screen>
            <ScrollView contentContainerStyle={[contentPadding, styles.missingRoute]}>
                {failureNotice && <PlanNotice content={failureNotice} />}
                <EmptyState
                    icon="map-marker-path"
                    title={t('routeDetail.empty.title')}
                    message={t('routeDetail.empty.message')}
                    action={{
                        label: t('common.action.backToMap'),
                        onPress: () => navigation.popTo('Home'),
                    }}
                />
            </ScrollView>
        </Screen>
    );
}

export function RouteDetailScreen(): ReactElement {
    const styles = useStyles(createStyles);
    const itinerary = useAppSelector(selectItinerary);
    const hasFullHeader = useHasFullHeader();
    useAnnouncement(itinerary?.name, { isQueued: true });
    if (!itinerary) {
        return <MissingRoute />;
    }
    const barContent = (
        <>
            {hasFullHeader ? (
                <RouteOverline itinerary={itinerary} isInBar />
            ) : (
                <AppText
                    variant="labelStrong"
                    role="heading"
                    numberOfLines={2}
                    style={styles.barTitle}
                >
                    {itinerary.name}
                </AppText>
            )}
            <ShareButton />
        </>
    );
    return (
        <Screen barContent={barContent}>
            {hasFullHeader && <FullRouteHeader itinerary={itinerary} />}
            <RouteTabs itinerary={itinerary} />
        </Screen>
    );
}
