import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';

/** A device Back press goes to the first layer in this list that has an active handler. */
const BACK_LAYERS = ['dialog', 'sidePanel', 'search', 'sheet', 'planning'] as const;
type BackLayer = (typeof BACK_LAYERS)[number];

interface Registration {
    layer: BackLayer;
    handleBack(): void;
}

const registrations = new Set<Registration>();

function runTopHandler(): boolean {
    for (const layer of BACK_LAYERS) {
        const newest = [...registrations].findLast((registration) => registration.layer === layer);
        if (newest) {
            newest.handleBack();
            return true;
        }
    }
    return false;
}

export function useBackHandler(layer: BackLayer, isActive: boolean, onBack: () => void): void {
    const { backButton } = useServices();
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const registration = { layer, handleBack: () => handleBack() } satisfies Registration;
        registrations.add(registration);
        // Each handler subscribes with its own function, because BackHandler ignores a repeated one.
        const unsubscribe = backButton.subscribe(() => runTopHandler());
        return () => {
            registrations.delete(registration);
            unsubscribe();
        };
    }, [backButton, isActive, layer]);
}

/** Like `useBackHandler`, but inactive while another screen covers the caller's screen. */
export function useScreenBackHandler(
    layer: BackLayer,
    isActive: boolean,
    onBack: () => void,
): void {
    const isFocused = useIsFocused();
    useBackHandler(layer, isActive && isFocused, onBack);
}
