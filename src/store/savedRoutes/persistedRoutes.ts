import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { routesEntry } from '../../storage/routesEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { savedRoutesChanged } from './savedRoutesSlice';

export const persistedRoutes: PersistedValue<SavedRoute[]> = {
    entry: routesEntry,
    createRestoreAction: (routes) => savedRoutesChanged(routes),
};
