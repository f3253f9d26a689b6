import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Controls/Button';
import { Dialog } from '../../../components/Dialog/Dialog';
import { RouteNameField } from '../../../components/SavedRoute/RouteNameField';
import { useRouteNameForm } from '../../../components/SavedRoute/useRouteNameForm';
import { useServices } from '../../../providers/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { saveCurrentPlan } from '../../../store/savedRoutes/routeEditing';
import {
    selectOpenedRoute,
    selectSuggestedRouteName,
} from '../../../store/savedRoutes/savedRouteSelectors';

/** Saves the route being planned. Calls `onDismiss` when cancelled, and once the route is stored. */
export function SaveRouteDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
    const { t } = useTranslation();
    const { system } = useServices();
    const currentOpenedRoute = useAppSelector(selectOpenedRoute);
    const suggestedName = useAppSelector(selectSuggestedRouteName);
    // Both are fixed at mount: saving links the plan to a route, and a double tap must reuse the id.
    const [openedRoute] = useState(currentOpenedRoute);
    const [newRouteId] = useState(() => system.createUuid());
    const form = useRouteNameForm(suggestedName, onDismiss);

    function saveRoute(routeId: string): void {
        form.submitName((name) => saveCurrentPlan(routeId, name));
    }

    return (
        <Dialog
            title={t('savedRoutes.save.title')}
            message={openedRoute && t('savedRoutes.save.updateMessage', { name: openedRoute.name })}
            isForm
            onDismiss={onDismiss}
            actions={
                <>
                    <Button
                        label={t(openedRoute ? 'savedRoutes.save.update' : 'common.action.save')}
                        disabled={form.isSubmitting}
                        onPress={() => saveRoute(openedRoute?.id ?? newRouteId)}
                    />
                    {openedRoute && (
                        <Button
                            label={t('savedRoutes.save.saveAsNew')}
                            variant="tonal"
                            disabled={form.isSubmitting}
                            onPress={() => saveRoute(newRouteId)}
                        />
                    )}
                    <Button
                        label={t('common.action.cancel')}
                        variant={openedRoute ? 'text' : 'tonal'}
                        onPress={onDismiss}
                    />
                </>
            }
        >
            {/* The return key must not choose between overwriting a route and adding one. */}
            <RouteNameField
                form={form}
                onSubmit={openedRoute ? undefined : () => saveRoute(newRouteId)}
            />
        </Dialog>
    );
}
