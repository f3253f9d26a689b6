import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Controls/IconButton';
import { Touchable } from '../../components/Controls/Touchable';
import { resolveTripDate } from '../../domain/calendar/tripDate';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { selectToday } from '../../store/environment/environmentSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSavedRouteResult } from '../../store/savedRoutes/savedRouteSelectors';
import { useStyles } from '../../theme/theme';
import { RouteFailureNotice } from './RouteFailureNotice';
import { RouteFigures } from './RouteFigures';
import { RouteHeading } from './RouteHeading';
import { createStyles } from './styles';

interface RouteCardProps {
    route: SavedRoute;
    onOpen(route: SavedRoute): void;
    onOpenMenu(route: SavedRoute): void;
}

/** The card has no label of its own, so a screen reader reads out its whole content. */
export function RouteCard({ route, onOpen, onOpenMenu }: RouteCardProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const today = useAppSelector(selectToday);
    const result = useAppSelector((state) => selectSavedRouteResult(state, route));

    return (
        <View style={styles.item}>
            <Touchable style={styles.card} onPress={() => onOpen(route)}>
                <RouteHeading route={route} />
                {result?.status === 'found' ? (
                    <RouteFigures
                        route={result.route}
                        tripDate={resolveTripDate(route.tripDate, today)}
                    />
                ) : (
                    <RouteFailureNotice route={route} failure={result?.failure} />
                )}
            </Touchable>
            <IconButton
                icon="dots-vertical"
                label={t('savedRoutes.card.menu', { name: route.name })}
                style={styles.menuButton}
                onPress={() => onOpenMenu(route)}
            />
        </View>
    );
}
