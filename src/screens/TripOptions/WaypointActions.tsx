import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Controls/IconButton';
import { MAX_WAYPOINT_COUNT } from '../../domain/routing/types';
import { useAppDispatch } from '../../store/hooks';
import { moveWaypoint, removeWaypoint } from '../../store/planning/waypointEditing';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

interface WaypointActionsProps {
    index: number;
    waypointCount: number;
    onInsert(): void;
}

export function WaypointActions({
    index,
    waypointCount,
    onInsert,
}: WaypointActionsProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    return (
        <View style={styles.waypointActions}>
            <IconButton
                icon="arrow-up"
                label={t('tripOptions.stops.moveUp')}
                disabled={index === 0}
                style={styles.waypointAction}
                onPress={() => dispatch(moveWaypoint(index, index - 1))}
            />
            <IconButton
                icon="arrow-down"
                label={t('tripOptions.stops.moveDown')}
                disabled={index === waypointCount - 1}
                style={styles.waypointAction}
                onPress={() => dispatch(moveWaypoint(index, index + 1))}
            />
            <IconButton
                icon="map-marker-plus-outline"
                label={t('tripOptions.stops.insertBefore')}
                disabled={waypointCount >= MAX_WAYPOINT_COUNT}
                style={styles.waypointAction}
                onPress={onInsert}
            />
            <IconButton
                icon="trash-can-outline"
                label={t('tripOptions.stops.remove')}
                color="dangerText"
                style={styles.waypointAction}
                onPress={() => dispatch(removeWaypoint(index))}
            />
        </View>
    );
}
