import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { isTrailPoint } from '../../../domain/network/traversal';
import { useAppNavigation } from '../../../navigation/types';
import { selectIsHiking } from '../../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectionCleared } from '../../../store/map/mapSlice';
import { requestPlan } from '../../../store/planning/planLifecycle';
import { selectIsPlanning } from '../../../store/planning/planningSlice';
import { appendWaypoint } from '../../../store/planning/waypointEditing';
import { selectNetwork } from '../../../store/selectNetwork';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

export function PointActions({ pointId }: { pointId: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const network = useAppSelector(selectNetwork);
    const isPlanning = useAppSelector(selectIsPlanning);
    const isHiking = useAppSelector(selectIsHiking);
    const canPlan = isTrailPoint(network, pointId) && !isHiking;

    function addToRoute(): void {
        dispatch(selectionCleared());
        dispatch(appendWaypoint(pointId));
    }

    return (
        <View style={styles.actions}>
            {canPlan && isPlanning && (
                <Button
                    icon="plus"
                    label={t('places.addToRoute')}
                    style={styles.action}
                    onPress={addToRoute}
                />
            )}
            {canPlan && (
                <Button
                    icon={isPlanning ? undefined : 'sign-direction'}
                    label={t('places.startRoute')}
                    variant={isPlanning ? 'tonal' : 'filled'}
                    style={styles.action}
                    onPress={() => dispatch(requestPlan({ pointIds: [pointId] }))}
                />
            )}
            <Button
                label={t('routeDetail.section.report')}
                variant="tonal"
                style={styles.action}
                onPress={() => navigation.navigate('Feedback', { pointId })}
            />
        </View>
    );
}
