import { useEffect, useState } from 'react';

import type { Services } from '../services/services';
import { initializeStore } from '../store/startup';
import type { AppStore } from '../store/types';

interface StoreInitialization {
    /** Stays `failed` while a retry runs. */
    status: 'pending' | 'ready' | 'failed';
    retryInitialization(): void;
}

export function useStoreInitialization(store: AppStore, services: Services): StoreInitialization {
    const [status, setStatus] = useState<StoreInitialization['status']>('pending');
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        const initialization = initializeStore(store, services).then(
            (stopWatchers) => {
                setStatus('ready');
                return stopWatchers;
            },
            (error: unknown) => {
                console.error(error);
                setStatus('failed');
            },
        );
        return () => void initialization.then((stopWatchers) => stopWatchers?.());
    }, [store, services, retryCount]);

    return { status, retryInitialization: () => setRetryCount(retryCount + 1) };
}
