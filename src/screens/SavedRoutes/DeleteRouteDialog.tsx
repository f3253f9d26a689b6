import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { RouteWriteNotice } from '../../components/SavedRoute/RouteWriteNotice';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { useAppDispatch } from '../../store/hooks';
import { deleteSavedRoute } from '../../store/savedRoutes/routeEditing';
import type { RouteWriteError } from '../../store/savedRoutes/updateSavedRoutes';

interface DeleteRouteDialogProps {
    route: SavedRoute;
    onDismiss(): void;
}

export function DeleteRouteDialog({ route, onDismiss }: DeleteRouteDialogProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [writeError, setWriteError] = useState<RouteWriteError | null>(null);

    async function deleteRoute(): Promise<void> {
        const error = await dispatch(deleteSavedRoute(route.id));
        if (error) {
            setWriteError(error);
        } else {
            onDismiss();
        }
    }

    return (
        <ConfirmDialog
            title={t('savedRoutes.delete.title')}
            message={t('savedRoutes.delete.message', { name: route.name })}
            confirmLabel={t('common.action.delete')}
            isDestructive
            onConfirm={deleteRoute}
            onDismiss={onDismiss}
        >
            {writeError && <RouteWriteNotice error={writeError} />}
        </ConfirmDialog>
    );
}
