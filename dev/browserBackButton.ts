import type { BackButton } from '../src/services/backButton';

/** Treats the Escape key as device Back. */
export function createBrowserBackButton(): BackButton {
    const listeners = new Set<() => boolean>();
    window.addEventListener(
        'keydown',
        (event) => {
            if (event.key === 'Escape') {
                [...listeners].findLast((listener) => listener());
            }
        },
        // A focused text input stops the event from bubbling.
        { capture: true },
    );
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
