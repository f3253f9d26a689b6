import type { CSSProperties, ReactElement, RefObject } from 'react';

import { lightColors } from '../../src/theme/colors';
import { SIMULATION_EVENT, type SimulationCommand } from './simulationCommand';

const COMMANDS_BY_LABEL: Record<string, SimulationCommand> = {
    'Walk the route': { type: 'walk' },
    'Walk fast': { type: 'walk', metersPerSecond: 400 },
    Pause: { type: 'pause' },
    'Leave the trail': { type: 'shift', northM: 90, eastM: 90 },
};

export function SimulationControls({
    frameRef,
}: {
    frameRef: RefObject<HTMLIFrameElement | null>;
}): ReactElement {
    function sendCommand(command: SimulationCommand): void {
        frameRef.current?.contentWindow?.dispatchEvent(
            new CustomEvent(SIMULATION_EVENT, { detail: command }),
        );
    }

    return (
        <section>
            <h2>Simulated hiker</h2>
            <p>Plan a route and tap Start, then walk it from here.</p>
            <div style={styles.buttons}>
                {Object.entries(COMMANDS_BY_LABEL).map(([label, command]) => (
                    <button key={label} style={styles.button} onClick={() => sendCommand(command)}>
                        {label}
                    </button>
                ))}
            </div>
        </section>
    );
}

const styles = {
    buttons: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 8 },
    button: {
        padding: 10,
        border: 0,
        borderRadius: 12,
        background: lightColors.primary,
        color: lightColors.onPrimary,
        font: 'inherit',
        cursor: 'pointer',
    },
} satisfies Record<string, CSSProperties>;
