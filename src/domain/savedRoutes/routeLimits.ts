import type { SavedRoute } from './savedRoute';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_ROUTE_COUNT = 500;
/** Android cannot read an AsyncStorage value above about 2 MB. */
export const MAX_ROUTES_SIZE_MB = 1;

export type RouteLimitError = 'tooManyRoutes' | 'routesTooLarge';

export function findRouteLimitError(routes: readonly SavedRoute[]): RouteLimitError | null {
    if (routes.length > MAX_ROUTE_COUNT) {
        return 'tooManyRoutes';
    }
    const { byteLength } = new TextEncoder().encode(JSON.stringify(routes));
    return byteLength > MAX_ROUTES_SIZE_MB * BYTES_PER_MEGABYTE ? 'routesTooLarge' : null;
}
