import { findPoint } from '../../domain/network/lookup';
import { recentPointsEntry } from '../../storage/recentPointsEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { selectNetwork } from '../selectNetwork';
import { recentPointsRestored, selectRecentPointIds } from './recentPointsSlice';

export const persistedRecentPoints: PersistedValue<string[]> = {
    entry: recentPointsEntry,
    createRestoreAction: (pointIds, state) =>
        recentPointsRestored(pointIds.filter((id) => findPoint(selectNetwork(state), id))),
    selectAutosavedValue: selectRecentPointIds,
};
