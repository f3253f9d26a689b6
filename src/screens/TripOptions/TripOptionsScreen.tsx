import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/Screen/Screen';
import { AvoidedSectionsCard } from './AvoidedSectionsCard';
import { DayCard } from './DayCard';
import { DifficultyCard } from './DifficultyCard';
import { LiveTotals } from './LiveTotals';
import { PaceCard } from './PaceCard';
import { WaypointsCard } from './WaypointsCard';

export function TripOptionsScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollScreen
            overline={t('tripOptions.overline')}
            title={t('tripOptions.title')}
            barContent={<LiveTotals />}
        >
            <WaypointsCard />
            <DayCard />
            <DifficultyCard />
            <PaceCard />
            <AvoidedSectionsCard />
        </ScrollScreen>
    );
}
