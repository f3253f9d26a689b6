import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/Controls/ListRow';
import { Pill } from '../../components/Controls/Pill';
import { isReversible, isRoundTrip } from '../../domain/plan/waypoints';
import { MAX_WAYPOINT_COUNT } from '../../domain/routing/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWaypointIds } from '../../store/planning/planningSlice';
import { appendStartWaypoint, reverseWaypoints } from '../../store/planning/waypointEditing';
import { useStyles } from '../../theme/theme';
import { AddWaypointDialog } from './AddWaypointDialog';
import { FailureNotice } from './FailureNotice';
import { createStyles } from './styles';
import { WaypointActions } from './WaypointActions';
import { WaypointRow } from './WaypointRow';

/** Stays the same when a waypoint moves, so that its row stays expanded and keeps the focus. */
function getWaypointKey(pointIds: readonly string[], index: number): string {
    const earlierVisitCount = pointIds
        .slice(0, index)
        .filter((id) => id === pointIds[index]).length;
    return `${pointIds[index]}:${earlierVisitCount}`;
}

export function WaypointsCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const pointIds = useAppSelector(selectWaypointIds);
    const [expandedKey, setExpandedKey] = useState<string | null>(null);
    const [insertionIndex, setInsertionIndex] = useState<number | null>(null);
    const hasRoute = pointIds.length >= 2;
    const isFull = pointIds.length >= MAX_WAYPOINT_COUNT;

    return (
        <Card title={t('tripOptions.stops.title')}>
            <View>
                {pointIds.map((pointId, index) => {
                    const key = getWaypointKey(pointIds, index);
                    return (
                        <View key={key}>
                            {index < pointIds.length - 1 && <View style={styles.connector} />}
                            <WaypointRow
                                pointId={pointId}
                                index={index}
                                isExpanded={key === expandedKey}
                                onPress={() => setExpandedKey(key === expandedKey ? null : key)}
                            />
                            {key === expandedKey && (
                                <WaypointActions
                                    index={index}
                                    waypointCount={pointIds.length}
                                    onInsert={() => setInsertionIndex(index)}
                                />
                            )}
                        </View>
                    );
                })}
                <ListRow
                    icon="plus-circle-outline"
                    label={t('tripOptions.stops.add')}
                    trailingIcon={null}
                    disabled={isFull}
                    style={styles.addRow}
                    onPress={() => setInsertionIndex(pointIds.length)}
                />
                <View style={styles.pills}>
                    <Pill
                        icon="swap-vertical"
                        label={t('tripOptions.stops.reverse')}
                        disabled={!isReversible(pointIds)}
                        onPress={() => dispatch(reverseWaypoints())}
                    />
                    <Pill
                        icon="arrow-u-left-top"
                        label={t('tripOptions.stops.backToStart')}
                        disabled={!hasRoute || isFull || isRoundTrip(pointIds)}
                        onPress={() => dispatch(appendStartWaypoint())}
                    />
                </View>
            </View>
            {isFull && (
                <AppText variant="caption" color="textMuted">
                    {t('planning.error.tooManyPoints', { limit: MAX_WAYPOINT_COUNT })}
                </AppText>
            )}
            <FailureNotice cause="noTrail" />
            {insertionIndex !== null && (
                <AddWaypointDialog
                    index={insertionIndex}
                    onDismiss={() => setInsertionIndex(null)}
                />
            )}
        </Card>
    );
}
