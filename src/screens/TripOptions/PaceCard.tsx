import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import {
    clampPacePercent,
    MAX_PACE_PERCENT,
    MIN_PACE_PERCENT,
    PACE_STEP_PERCENT,
} from '../../domain/plan/pace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPacePercent, settingsChanged } from '../../store/settings/settingsSlice';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

export function PaceCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const pacePercent = useAppSelector(selectPacePercent);

    function changePace(deltaPercent: number): void {
        dispatch(settingsChanged({ pacePercent: clampPacePercent(pacePercent + deltaPercent) }));
    }

    return (
        <Card title={t('tripOptions.pace.title')}>
            <View style={styles.row}>
                <IconButton
                    icon="minus"
                    label={t('tripOptions.pace.faster')}
                    background="surfaceMuted"
                    disabled={pacePercent <= MIN_PACE_PERCENT}
                    onPress={() => changePace(-PACE_STEP_PERCENT)}
                />
                <View accessible style={styles.fill}>
                    <AppText variant="title" style={styles.centeredText}>
                        {pacePercent}%
                    </AppText>
                    <AppText variant="caption" color="textMuted" style={styles.centeredText}>
                        {t('tripOptions.pace.caption')}
                    </AppText>
                </View>
                <IconButton
                    icon="plus"
                    label={t('tripOptions.pace.slower')}
                    background="surfaceMuted"
                    disabled={pacePercent >= MAX_PACE_PERCENT}
                    onPress={() => changePace(PACE_STEP_PERCENT)}
                />
            </View>
            <AppText variant="caption" color="textMuted">
                {t('tripOptions.pace.hint')}
            </AppText>
        </Card>
    );
}
