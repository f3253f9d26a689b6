import { useEffect } from 'react';

import { useServices } from '../providers/ServicesContext';

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | undefined, { isQueued = false } = {}): void {
    const { system } = useServices();
    useEffect(() => {
        if (message) {
            system.announceText(message, isQueued);
        }
    }, [message, isQueued, system]);
}
