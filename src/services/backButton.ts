import { BackHandler } from 'react-native';

import type { Unsubscribe } from './subscription';

export interface BackButton {
    /** The newest listener runs first, and consumes the press by returning true. */
    subscribe(listener: () => boolean): Unsubscribe;
}

export const deviceBackButton: BackButton = {
    subscribe(listener) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
        return () => subscription.remove();
    },
};
