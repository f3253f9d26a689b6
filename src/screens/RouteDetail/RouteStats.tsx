import type { ReactElement } from 'react';

import { StatRow } from '../../components/StatRow';
import { useIsCompact } from '../../components/useIsCompact';
import { useRouteStats } from '../../components/useRouteStats';
import type { RouteTotals } from '../../domain/routing/types';

export function RouteStats({ totals }: { totals: RouteTotals }): ReactElement {
    const isCompact = useIsCompact();
    const { time, distance, ascent, descent } = useRouteStats(totals);
    return (
        <StatRow
            stats={[time, distance, ascent, descent]}
            valueVariant={isCompact ? 'bodyStrong' : 'heading'}
        />
    );
}
