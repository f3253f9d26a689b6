import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Unsubscribe } from './subscription';

export interface Connectivity {
    /** Resolves to false only when the device is known to be offline. */
    checkIsOnline(): Promise<boolean>;
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

function isOnline(state: NetInfoState): boolean {
    return state.isConnected !== false;
}

export function createDeviceConnectivity(): Connectivity {
    // By default NetInfo polls a third-party host on iOS. The app contacts only its own server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        checkIsOnline: async () => isOnline(await NetInfo.fetch()),
        subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
    };
}
