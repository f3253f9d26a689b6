import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Controls/Button';
import { selectIsHiking } from '../../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectionCleared } from '../../../store/map/mapSlice';
import { requestPlan } from '../../../store/planning/planLifecycle';
import { selectIsPlanning } from '../../../store/planning/planningSlice';
import { appendWaypoint } from '../../../store/planning/waypointEditing';
import { useStyles } from '../../../theme/theme';
import { RouteHereButton } from '../Hike/FromPosition/RouteHereButton';
import { createStyles } from './styles';

/** `pointId` must be a trail point. */
export function RouteActions({ pointId }: { pointId: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isPlanning = useAppSelector(selectIsPlanning);
    const isHiking = useAppSelector(selectIsHiking);

    function addToRoute(): void {
        dispatch(selectionCleared());
        dispatch(appendWaypoint(pointId));
    }

    if (isHiking) {
        return <RouteHereButton pointId={pointId} variant="filled" />;
    }
    return (
        <View style={styles.actions}>
            {isPlanning && (
                <Button
                    icon="plus"
                    label={t('places.addToRoute')}
                    style={styles.action}
                    onPress={addToRoute}
                />
            )}
            <Button
                icon={isPlanning ? undefined : 'sign-direction'}
                label={t('places.startRoute')}
                variant={isPlanning ? 'tonal' : 'filled'}
                style={styles.action}
                onPress={() => dispatch(requestPlan({ pointIds: [pointId] }))}
            />
            {!isPlanning && <RouteHereButton pointId={pointId} style={styles.action} />}
        </View>
    );
}
