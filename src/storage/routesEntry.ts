import { savedRouteSchema } from '../domain/savedRoutes/savedRoute';
import { createListEntry } from './storageEntry';

export const routesEntry = createListEntry({
    name: 'routes',
    version: 1,
    itemSchema: savedRouteSchema,
});
