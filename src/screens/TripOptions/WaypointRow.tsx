import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Controls/Touchable';
import { Icon } from '../../components/Icon';
import { WaypointBadge } from '../../components/Point/WaypointBadge';
import { useTextContext } from '../../components/textContext';
import { formatElevation } from '../../domain/format/quantities';
import { findPoint } from '../../domain/network/lookup';
import { useAppSelector } from '../../store/hooks';
import { formatArrivalTime } from '../../store/itinerary/itineraryText';
import { selectItinerary } from '../../store/itinerary/selectItinerary';
import { getWaypointName } from '../../store/planning/waypointName';
import type { RootState } from '../../store/types';
import { useStyles } from '../../theme/theme';
import { createStyles, WAYPOINT_BADGE_SIZE } from './styles';

interface WaypointRowProps {
    pointId: string;
    index: number;
    isExpanded: boolean;
    onPress(): void;
}

function selectArrivalTime(state: RootState, waypointNumber: number): string | null {
    const itinerary = selectItinerary(state);
    const routePoint = itinerary?.points.find((point) => point.waypointNumber === waypointNumber);
    return itinerary && routePoint ? formatArrivalTime(itinerary, routePoint) : null;
}

export function WaypointRow({
    pointId,
    index,
    isExpanded,
    onPress,
}: WaypointRowProps): ReactElement {
    const { t, network, language } = useTextContext();
    const styles = useStyles(createStyles);
    const arrivalTime = useAppSelector((state) => selectArrivalTime(state, index + 1));
    const point = findPoint(network, pointId);
    const name = getWaypointName(network, pointId, language);
    const pointDetails = point
        ? [t(`common.pointType.${point.type}`), formatElevation(point.elevationM)]
        : [];
    const details = arrivalTime ? [arrivalTime, ...pointDetails] : pointDetails;
    return (
        <Touchable
            aria-label={[
                t('tripOptions.stops.label', { number: index + 1, name }),
                ...details,
            ].join(', ')}
            aria-expanded={isExpanded}
            style={styles.waypoint}
            onPress={onPress}
        >
            <WaypointBadge waypointNumber={index + 1} size={WAYPOINT_BADGE_SIZE} />
            <View style={styles.fill}>
                <AppText variant="bodyMedium">{name}</AppText>
                <AppText variant="caption" color="textMuted">
                    {details.join(' · ')}
                </AppText>
            </View>
            <Icon name={isExpanded ? 'chevron-up' : 'pencil-outline'} size={20} color="textMuted" />
        </Touchable>
    );
}
