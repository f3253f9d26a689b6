import { createSelector } from '@reduxjs/toolkit';

import { findRouteLimitError } from '../../domain/savedRoutes/routeLimits';
import { selectSavedRoutes } from '../savedRoutes/savedRoutesSlice';
import { selectImportPreview } from './backupSlice';

/** The import modes that the picked file allows, and the limit that excludes one or both. */
export const selectImportChoices = createSelector(
    [selectSavedRoutes, selectImportPreview],
    (savedRoutes, preview) => {
        const importedRoutes = preview?.usableRoutes ?? [];
        const limitError = findRouteLimitError([...savedRoutes, ...importedRoutes]);
        const canMerge = importedRoutes.length > 0 && !limitError;
        const canReplace =
            canMerge || (importedRoutes.length > 0 && !findRouteLimitError(importedRoutes));
        return { canMerge, canReplace, limitError };
    },
);
