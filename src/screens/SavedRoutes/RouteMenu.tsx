import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/Controls/ListRow';
import { CancelButton } from '../../components/Dialog/CancelButton';
import { Dialog } from '../../components/Dialog/Dialog';
import { getRoutePlan, type SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { useAppNavigation } from '../../navigation/types';
import { startHike } from '../../store/hike/hikeLifecycle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedRouteResult } from '../../store/savedRoutes/savedRouteSelectors';
import { DeleteRouteDialog } from './DeleteRouteDialog';
import { RenameRouteDialog } from './RenameRouteDialog';

interface RouteMenuProps {
    route: SavedRoute;
    onOpen(route: SavedRoute): void;
    onDismiss(): void;
}

/** The actions of one route, and the dialog that the chosen action opens. */
export function RouteMenu({ route, onOpen, onDismiss }: RouteMenuProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const result = useAppSelector((state) => selectSavedRouteResult(state, route));
    const [chosenAction, setChosenAction] = useState<'rename' | 'delete' | null>(null);

    function openRoute(): void {
        onDismiss();
        onOpen(route);
    }

    function startRouteHike(): void {
        onDismiss();
        if (dispatch(startHike(getRoutePlan(route), route.id))) {
            navigation.popTo('Home');
        }
    }

    if (chosenAction === 'rename') {
        return <RenameRouteDialog route={route} onDismiss={onDismiss} />;
    }
    if (chosenAction === 'delete') {
        return <DeleteRouteDialog route={route} onDismiss={onDismiss} />;
    }
    return (
        <Dialog
            title={route.name}
            onDismiss={onDismiss}
            actions={<CancelButton onPress={onDismiss} />}
        >
            <View>
                <ListRow
                    icon="map-outline"
                    label={t('savedRoutes.menu.open')}
                    trailingIcon={null}
                    onPress={openRoute}
                />
                {result?.status === 'found' && (
                    <ListRow
                        icon="navigation-variant-outline"
                        label={t('savedRoutes.menu.startHike')}
                        trailingIcon={null}
                        onPress={startRouteHike}
                    />
                )}
                <ListRow
                    icon="pencil-outline"
                    label={t('savedRoutes.menu.rename')}
                    trailingIcon={null}
                    onPress={() => setChosenAction('rename')}
                />
                <ListRow
                    icon="trash-can-outline"
                    label={t('common.action.delete')}
                    trailingIcon={null}
                    isDestructive
                    onPress={() => setChosenAction('delete')}
                />
            </View>
        </Dialog>
    );
}
