import { isPathInNetwork } from '../../domain/hike/hikePath';
import { type Hike, hikeEntry } from '../../storage/hikeEntry';
import type { PersistedValue } from '../persistence/persistedValue';
import { selectNetwork } from '../selectNetwork';
import { hikeChanged, obsoleteHikeRestored, selectHike, selectStoredHike } from './hikeSlice';

export const persistedHike: PersistedValue<Hike | null> = {
    entry: hikeEntry,
    createRestoreAction(storedHike, state) {
        // A read that is retried after start-up must not replace a hike started in the meantime.
        const hike = selectHike(state) ?? storedHike;
        return hike && !isPathInNetwork(selectNetwork(state), hike.path)
            ? obsoleteHikeRestored(hike)
            : hikeChanged(hike);
    },
    selectAutosavedValue: selectStoredHike,
};
