import { isPathInNetwork } from '../../domain/hike/hikePath';
import { type Hike, hikeEntry } from '../../storage/hikeEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { selectNetwork } from '../selectNetwork';
import { hikeChanged, selectHike } from './hikeSlice';

export const persistedHike: PersistedValue<Hike | null> = {
    entry: hikeEntry,
    createRestoreAction(hike, state) {
        const isResumable = hike !== null && isPathInNetwork(selectNetwork(state), hike.path);
        // A read that is retried after start-up must not replace a hike started in the meantime.
        return hikeChanged(selectHike(state) ?? (isResumable ? hike : null));
    },
    selectAutosavedValue: selectHike,
};
