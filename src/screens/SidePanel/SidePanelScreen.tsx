import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen/Screen';
import { SidePanel } from './SidePanel';

/** Used under reduced motion, because the drawer library cannot turn off its slide. */
export function SidePanelScreen(): ReactElement {
    return (
        <Screen>
            <SidePanel />
        </Screen>
    );
}
