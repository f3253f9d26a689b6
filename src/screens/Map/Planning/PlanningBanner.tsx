import type { ReactElement } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Controls/IconButton';
import { WaypointBadge } from '../../../components/Point/WaypointBadge';
import { type TextContext, useTextContext } from '../../../components/textContext';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import { MAX_WAYPOINT_COUNT } from '../../../domain/routing/types';
import { useScreenBackHandler } from '../../../providers/useBackHandler';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
    insertionCancelled,
    selectInsertionIndex,
    selectIsPlanning,
    selectWaypointIds,
} from '../../../store/planning/planningSlice';
import { removeLastWaypoint } from '../../../store/planning/waypointEditing';
import { getWaypointName } from '../../../store/planning/waypointName';
import { useStyles } from '../../../theme/theme';
import { DiscardDialog } from './DiscardDialog';
import { createStyles } from './styles';

function getPrompt(
    pointIds: readonly string[],
    insertionIndex: number | null,
    { t, network, language }: TextContext,
): string {
    if (insertionIndex !== null) {
        const name = getWaypointName(network, pointIds[insertionIndex], language);
        return t('planning.banner.insert', { name });
    }
    switch (pointIds.length) {
        case 0:
            return t('planning.banner.start');
        case 1:
            return t('planning.banner.destination');
        case MAX_WAYPOINT_COUNT:
            return t('planning.banner.full', { limit: MAX_WAYPOINT_COUNT });
        default:
            return t('planning.banner.next');
    }
}

export function PlanningBanner(): ReactElement | null {
    return useAppSelector(selectIsPlanning) ? <ActivePlanningBanner /> : null;
}

function ActivePlanningBanner(): ReactElement {
    const context = useTextContext();
    const { t } = context;
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isCompact = useIsCompact();
    const pointIds = useAppSelector(selectWaypointIds);
    const insertionIndex = useAppSelector(selectInsertionIndex);
    const isInserting = insertionIndex !== null;
    const prompt = getPrompt(pointIds, insertionIndex, context);

    function undoLastStep(): void {
        dispatch(isInserting ? insertionCancelled() : removeLastWaypoint());
    }

    useScreenBackHandler('planning', true, undoLastStep);
    // From two points on, the summary announces the route instead.
    useAnnouncement(isInserting || pointIds.length < 2 ? prompt : undefined);

    return (
        <Animated.View entering={FadeInUp.duration(200)} style={styles.banner}>
            {!isCompact && pointIds.length < MAX_WAYPOINT_COUNT && (
                <WaypointBadge waypointNumber={(insertionIndex ?? pointIds.length) + 1} />
            )}
            <AppText variant="labelStrong" numberOfLines={2} style={styles.bannerText}>
                {prompt}
            </AppText>
            <IconButton
                icon="undo-variant"
                label={t(isInserting ? 'common.action.cancel' : 'planning.banner.undo')}
                background="surfaceMuted"
                style={styles.bannerButton}
                onPress={undoLastStep}
            />
            <DiscardDialog />
        </Animated.View>
    );
}
