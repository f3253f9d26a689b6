import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DifficultyDots } from '../../components/DifficultyDots';
import { EmptyState } from '../../components/EmptyState';
import { PlanNotice } from '../../components/RouteNotices/PlanNotice';
import { useFailureNotice } from '../../components/RouteNotices/useFailureNotice';
import { Screen, useContentPadding } from '../../components/Screen';
import { formatMonthDay } from '../../domain/format/dates';
import { useAppNavigation } from '../../navigation/types';
import { selectWalkedDistanceM } from '../../store/displayedRoute';
import { useAppSelector } from '../../store/hooks';
import { type Itinerary, selectItinerary } from '../../store/itinerary/selectItinerary';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { RouteStats } from './RouteStats';
import { RouteTabs } from './RouteTabs';
import { ShareButton } from './ShareButton';
import { createStyles } from './styles';
import { useHasFullHeader } from './useHasFullHeader';

function FullHeader({ itinerary }: { itinerary: Itinerary }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const language = useAppSelector(selectLanguage);
    const isHiking = useAppSelector(selectWalkedDistanceM) !== null;
    const date = formatMonthDay(itinerary.tripDate, language);
    return (
        <View style={styles.header}>
            <View>
                <View style={styles.overlineRow}>
                    <AppText variant="label" color="textMuted">
                        {isHiking
                            ? t('routeDetail.hikeOverline')
                            : t('routeDetail.overline', { date })}
                    </AppText>
                    <DifficultyDots difficulty={itinerary.totals.difficulty} />
                </View>
                <AppText variant="title" role="heading" numberOfLines={2}>
                    {itinerary.name}
                </AppText>
            </View>
            <RouteStats totals={itinerary.totals} />
        </View>
    );
}

/** Reached when avoiding a section leaves no route. The notice offers to lift the option. */
function MissingRoute(): ReactElement {
    const { t } = useTranslation();
    const failureNotice = useFailureNotice();
    const navigation = useAppNavigation();
    const contentPadding = useContentPadding();
    return (
        <Screen>
            <ScrollView contentContainerStyle={contentPadding}>
                {failureNotice && <PlanNotice content={failureNotice} />}
                <EmptyState
                    icon="map-marker-path"
                    title={t('routeDetail.empty.title')}
                    message={t('routeDetail.empty.message')}
                    action={{
                        label: t('routeDetail.empty.action'),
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
    if (!itinerary) {
        return <MissingRoute />;
    }
    const barContent = (
        <>
            {!hasFullHeader && (
                <AppText
                    variant="bodyStrong"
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
            {hasFullHeader && <FullHeader itinerary={itinerary} />}
            <RouteTabs itinerary={itinerary} />
        </Screen>
    );
}
