import type { ReactElement } from 'react';

import { Button } from '../../components/Controls/Button';
import { CancelButton } from '../../components/Dialog/CancelButton';
import { Dialog } from '../../components/Dialog/Dialog';
import { PointSearch } from '../../components/Point/PointSearch';
import { useTextContext } from '../../components/textContext';
import { isTrailPoint } from '../../domain/network/traversal';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    insertionCancelled,
    insertionStarted,
    selectWaypointIds,
} from '../../store/planning/planningSlice';
import { insertWaypoint } from '../../store/planning/waypointEditing';
import { getWaypointName } from '../../store/planning/waypointName';

interface AddWaypointDialogProps {
    /** The index that the new waypoint gets. */
    index: number;
    onDismiss(): void;
}

export function AddWaypointDialog({ index, onDismiss }: AddWaypointDialogProps): ReactElement {
    const { t, network, language } = useTextContext();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const nextPointId = useAppSelector(selectWaypointIds).at(index);
    const nextName = nextPointId && getWaypointName(network, nextPointId, language);

    function addPoint(pointId: string): void {
        onDismiss();
        dispatch(insertWaypoint(pointId, index));
    }

    function startMapPick(): void {
        onDismiss();
        dispatch(nextPointId ? insertionStarted(index) : insertionCancelled());
        navigation.popTo('Home');
    }

    return (
        <Dialog
            isForm
            title={t('tripOptions.stops.add')}
            message={nextName && t('tripOptions.addStop.before', { name: nextName })}
            onDismiss={onDismiss}
            actions={
                <>
                    <Button
                        icon="map-marker-plus-outline"
                        label={t('tripOptions.addStop.pickOnMap')}
                        onPress={startMapPick}
                    />
                    <CancelButton onPress={onDismiss} />
                </>
            }
        >
            <PointSearch
                label={t('tripOptions.addStop.field')}
                noMatchesMessage={t('tripOptions.addStop.noMatches')}
                isCandidate={(point) => isTrailPoint(network, point.id)}
                onSelect={addPoint}
            />
        </Dialog>
    );
}
