import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Traversal } from '../../domain/network/traversal';
import { computeRouteTotals } from '../../domain/routing/routeTotals';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useRouteStats } from '../Route/useRouteStats';
import { formatStat, type Stat } from '../StatRow';

function Figure({ stat, icon }: { stat: Stat; icon?: IconName }): ReactElement {
    return (
        <View accessible aria-label={formatStat(stat)} style={styles.figure}>
            {icon && <Icon name={icon} size={14} color="textMuted" />}
            <AppText variant="bodySmall" color="textMuted">
                {stat.value}
            </AppText>
        </View>
    );
}

/** Distance, ascent and descent in the walking direction, on one line that wraps. */
export function TraversalFigures({ traversal }: { traversal: Traversal }): ReactElement {
    const { distance, ascent, descent } = useRouteStats(computeRouteTotals([traversal]));
    return (
        <View style={styles.figures}>
            <Figure stat={distance} />
            <View style={styles.climb}>
                <Figure stat={ascent} icon="arrow-top-right" />
                <Figure stat={descent} icon="arrow-bottom-right" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.md },
    climb: { flexDirection: 'row', gap: spacing.md },
    figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
