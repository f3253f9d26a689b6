import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePointName } from '../../../components/Point/usePointName';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatClockTime } from '../../../domain/format/dates';
import { selectDisplayedWaypointIds } from '../../../store/displayedRoute';
import { useAppSelector } from '../../../store/hooks';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

export function FinishHeading({ finishedAtMs }: { finishedAtMs: number }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const getName = usePointName();
    const waypointIds = useAppSelector(selectDisplayedWaypointIds);
    const name = getName(waypointIds[waypointIds.length - 1]);
    useAnnouncement(t('hike.finish.title'));
    return (
        <View style={styles.row}>
            <View style={[styles.symbol, styles.finishSymbol]}>
                <Icon name="flag-checkered" size={28} color="selectedText" />
            </View>
            <View style={styles.fill}>
                <AppText variant="title" role="heading">
                    {t('hike.finish.title')}
                </AppText>
                <AppText variant="bodyMedium" color="textMuted">
                    {name} · {formatClockTime(finishedAtMs)}
                </AppText>
            </View>
        </View>
    );
}
