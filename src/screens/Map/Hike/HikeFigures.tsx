import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../../components/Controls/Touchable';
import { Icon } from '../../../components/Icon';
import { formatStat, type Stat, StatRow } from '../../../components/StatRow';
import { useAppNavigation } from '../../../navigation/types';
import { useStyles } from '../../../theme/theme';
import type { TextVariant } from '../../../theme/tokens';
import { createStyles } from './styles';

const MIN_TITLE_WIDTH = 360;
const MIN_HEADING_WIDTH = 300;

/** The largest type in which three figures fit on one line. */
function useFigureVariant(): TextVariant {
    const { width, fontScale } = useWindowDimensions();
    const scaledWidth = width / fontScale;
    if (scaledWidth >= MIN_TITLE_WIDTH) {
        return 'title';
    }
    return scaledWidth >= MIN_HEADING_WIDTH ? 'heading' : 'bodyStrong';
}

/** Opens Route detail. */
export function HikeFigures({ stats }: { stats: readonly Stat[] }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const figureVariant = useFigureVariant();
    const figures = stats.map(formatStat).join(', ');
    return (
        <Touchable
            aria-label={t('common.routeDetailLabel', { figures })}
            style={styles.figures}
            onPress={() => navigation.navigate('RouteDetail')}
        >
            <View style={styles.fill}>
                <StatRow stats={stats} valueVariant={figureVariant} isOnPrimary />
            </View>
            <View style={styles.chevron}>
                <Icon name="chevron-right" color="onPrimaryMuted" />
            </View>
        </Touchable>
    );
}
