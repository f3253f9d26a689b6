import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileSparkline } from '../../components/ElevationProfile/ProfileSparkline';
import { DifficultyDots } from '../../components/Route/DifficultyDots';
import { useRouteStats } from '../../components/Route/useRouteStats';
import { StatRow } from '../../components/StatRow';
import { Tag } from '../../components/Tag';
import { useIsCompact } from '../../components/useIsCompact';
import { getRouteWarnings } from '../../domain/routing/routeWarnings';
import type { ComputedRoute } from '../../domain/routing/types';
import { useStyles } from '../../theme/theme';
import { createStyles, SPARKLINE_HEIGHT } from './styles';

interface RouteFiguresProps {
    route: ComputedRoute;
    tripDate: string;
}

export function RouteFigures({ route, tripDate }: RouteFiguresProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const { time, distance, ascent, descent } = useRouteStats(route.totals);
    const warningKinds = getRouteWarnings(route, tripDate).map((warning) => warning.kind);

    return (
        <>
            <ProfileSparkline steps={route.steps} height={SPARKLINE_HEIGHT} />
            <StatRow
                stats={isCompact ? [time, distance, ascent] : [time, distance, ascent, descent]}
            />
            <View style={styles.footer}>
                <DifficultyDots difficulty={route.totals.difficulty} hasLabel />
                {warningKinds.includes('winter') && (
                    <Tag
                        icon="snowflake"
                        tone="warning"
                        label={t('planning.notice.winter.short')}
                    />
                )}
                {warningKinds.includes('closed') && (
                    <Tag
                        icon="calendar-remove"
                        tone="danger"
                        label={t('planning.notice.closed.title')}
                    />
                )}
            </View>
        </>
    );
}
