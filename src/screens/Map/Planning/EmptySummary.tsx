import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useTextContext } from '../../../components/textContext';
import { useAppSelector } from '../../../store/hooks';
import { selectWaypointIds } from '../../../store/planning/planningSlice';
import { getWaypointName } from '../../../store/planning/waypointName';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';
import { OptionsButton } from './SummaryButton';

/** Shown until the plan has two waypoints. */
export function EmptySummary(): ReactElement {
    const { t, network, language } = useTextContext();
    const styles = useStyles(createStyles);
    const startPointId = useAppSelector(selectWaypointIds).at(0);
    return (
        <View style={styles.row}>
            <View style={styles.fill}>
                <AppText variant="caption" color="onPrimaryMuted">
                    {t(startPointId ? 'planning.summary.startPoint' : 'planning.summary.newRoute')}
                </AppText>
                <AppText variant="bodyStrong" color="onPrimary" numberOfLines={2}>
                    {startPointId
                        ? getWaypointName(network, startPointId, language)
                        : t('planning.summary.hint')}
                </AppText>
            </View>
            <OptionsButton isStacked />
        </View>
    );
}
