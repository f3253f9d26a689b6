import type { TrailNetwork } from '../network/types';
import { hasMissingPoint, type SavedRoute } from '../savedRoutes/savedRoute';
import type { BackupFile } from './backupFile';

export interface ImportPreview {
    exportedAt: string;
    usableRoutes: SavedRoute[];
    /** The number of routes with a point id that the network lacks. */
    skippedCount: number;
}

export function createImportPreview(
    network: TrailNetwork,
    { exportedAt, routes }: BackupFile,
): ImportPreview {
    const usableRoutes = routes.filter((route) => !hasMissingPoint(network, route));
    return { exportedAt, usableRoutes, skippedCount: routes.length - usableRoutes.length };
}
