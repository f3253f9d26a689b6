import { type CSSProperties, type ReactElement, useRef } from 'react';

import { lightColors } from '../src/theme/colors';
import { SimulationControls } from './location/SimulationControls';

export const MIN_DESKTOP_WIDTH = 600;

/** Loads the preview again in an iframe, so that the app's window has a phone's dimensions. */
export function DesktopFrame(): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    return (
        <main style={styles.page}>
            <iframe ref={frameRef} title="Limba" src={window.location.href} style={styles.phone} />
            <aside style={styles.notes}>
                <h1>Limba</h1>
                <p>A browser preview of the phone app. Escape acts as the device Back button.</p>
                <p>
                    The trail map and satellite backgrounds come from the phone, so they are blank
                    here.
                </p>
                <SimulationControls frameRef={frameRef} />
            </aside>
        </main>
    );
}

const styles = {
    page: {
        flex: 1,
        display: 'flex',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 40,
        background: lightColors.background,
        color: lightColors.primary,
        font: '15px/1.5 system-ui, sans-serif',
    },
    phone: {
        flexShrink: 0,
        width: 390,
        height: 'min(844px, 100vh - 48px)',
        border: `8px solid ${lightColors.text}`,
        borderRadius: 28,
    },
    notes: { maxWidth: 260 },
} satisfies Record<string, CSSProperties>;
