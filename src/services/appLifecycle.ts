import { AppState } from 'react-native';

import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export const deviceAppLifecycle: AppLifecycle = {
    subscribe(listener) {
        // iOS reports "inactive" under a system prompt, while the app is still visible.
        const subscription = AppState.addEventListener('change', (state) =>
            listener(state !== 'background'),
        );
        return () => subscription.remove();
    },
};
