import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ROUTE_COUNT, MAX_ROUTES_SIZE_MB } from '../../domain/savedRoutes/routeLimits';
import type { RouteWriteError } from '../../store/savedRoutes/updateSavedRoutes';
import { Notice } from '../Notice';
import { useAnnouncement } from '../useAnnouncement';

/** Explains, inside a dialog, why a change of the saved routes was not stored. */
export function RouteWriteNotice({ error }: { error: RouteWriteError }): ReactElement {
    const { t } = useTranslation();
    const title = t('savedRoutes.writeError.title');
    const message = t(`savedRoutes.writeError.${error}`, {
        limit: MAX_ROUTE_COUNT,
        megabytes: MAX_ROUTES_SIZE_MB,
    });
    useAnnouncement(`${title}. ${message}`);
    return <Notice icon="alert-circle-outline" tone="danger" title={title} message={message} />;
}
