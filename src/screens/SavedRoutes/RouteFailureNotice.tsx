import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { RouteFailure } from '../../domain/routing/types';
import { hasMissingPoint, type SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';

interface RouteFailureNoticeProps {
    route: SavedRoute;
    failure: RouteFailure | undefined;
}

/** Replaces the figures of a route that the current trail data cannot compute. */
export function RouteFailureNotice({ route, failure }: RouteFailureNoticeProps): ReactElement {
    const { t } = useTranslation();
    const network = useAppSelector(selectNetwork);

    function describeCause(): string {
        if (hasMissingPoint(network, route)) {
            return t('savedRoutes.failure.missingPoint');
        }
        return failure?.blockingConstraints.length
            ? t('planning.blocked.title')
            : t('planning.error.noTrail');
    }

    return (
        <Notice
            icon="alert-circle-outline"
            tone="warning"
            title={describeCause()}
            message={t('savedRoutes.failure.message')}
        />
    );
}
