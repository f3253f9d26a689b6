import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { RouteNameField } from '../../components/SavedRoute/RouteNameField';
import { useRouteNameForm } from '../../components/SavedRoute/useRouteNameForm';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { renameSavedRoute } from '../../store/savedRoutes/routeEditing';

interface RenameRouteDialogProps {
    route: SavedRoute;
    onDismiss(): void;
}

export function RenameRouteDialog({ route, onDismiss }: RenameRouteDialogProps): ReactElement {
    const { t } = useTranslation();
    const form = useRouteNameForm(route.name, onDismiss);

    function renameRoute(): void {
        form.submitName((name) => renameSavedRoute(route.id, name));
    }

    return (
        <ConfirmDialog
            title={t('savedRoutes.rename.title')}
            confirmLabel={t('common.action.save')}
            isForm
            onConfirm={renameRoute}
            onDismiss={onDismiss}
        >
            <RouteNameField form={form} autoFocus onSubmit={renameRoute} />
        </ConfirmDialog>
    );
}
