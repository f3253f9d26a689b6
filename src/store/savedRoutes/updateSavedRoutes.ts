import { subset } from 'd3-array';

import { findRouteLimitError, type RouteLimitError } from '../../domain/savedRoutes/routeLimits';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { routesEntry } from '../../storage/routesEntry';
import { serializeUpdate } from '../persistence/serializeUpdate';
import { writeStoredValue } from '../persistence/writeStoredValue';
import type { AppThunk } from '../types';
import { savedRoutesChanged, selectSavedRoutes } from './savedRoutesSlice';

export type RouteWriteError = RouteLimitError | 'writeFailed';

/**
 * Resolves to null once the change is stored, or to an error that the caller must show. After an
 * error, storage and state are unchanged.
 */
export type RouteWriteThunk = AppThunk<Promise<RouteWriteError | null>>;

type RoutesTransform = (routes: SavedRoute[]) => SavedRoute[];

function writeRoutes(transformRoutes: RoutesTransform): RouteWriteThunk {
    return async (dispatch, getState) => {
        const previousRoutes = selectSavedRoutes(getState());
        const routes = transformRoutes(previousRoutes);
        const isDeletion = subset(routes, previousRoutes);
        const limitError = isDeletion ? null : findRouteLimitError(routes);
        if (limitError) {
            return limitError;
        }
        const isStored = await dispatch(
            writeStoredValue(routesEntry, routes, { isSnackbarOmitted: true }),
        );
        if (!isStored) {
            return 'writeFailed';
        }
        dispatch(savedRoutesChanged(routes));
        return null;
    };
}

/** Updates run one at a time, so `transformRoutes` receives the result of the previous one. */
export function updateSavedRoutes(transformRoutes: RoutesTransform): RouteWriteThunk {
    return serializeUpdate(writeRoutes(transformRoutes));
}
