import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { type Stat, StatRow } from '../../../components/StatRow';
import { Touchable } from '../../../components/Touchable';
import { useIsCompact } from '../../../components/useIsCompact';
import { useAppNavigation } from '../../../navigation/types';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** Opens Route detail. */
export function HikeFigures({ stats }: { stats: readonly Stat[] }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const isCompact = useIsCompact();
    const figures = stats.map(({ caption, value }) => `${caption}: ${value}`).join(', ');
    return (
        <Touchable
            aria-label={t('hike.remaining.label', { figures })}
            style={styles.figures}
            onPress={() => navigation.navigate('RouteDetail')}
        >
            <View style={styles.fill}>
                <StatRow stats={stats} valueVariant={isCompact ? 'heading' : 'title'} isOnPrimary />
            </View>
            <View style={styles.chevron}>
                <Icon name="chevron-right" color="onPrimaryMuted" />
            </View>
        </Touchable>
    );
}
