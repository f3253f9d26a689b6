import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/Controls/Stepper';
import {
    clampPacePercent,
    MAX_PACE_PERCENT,
    MIN_PACE_PERCENT,
    PACE_STEP_PERCENT,
} from '../../domain/plan/pace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPacePercent, settingsChanged } from '../../store/settings/settingsSlice';

export function PaceCard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const pacePercent = useAppSelector(selectPacePercent);

    function changePace(deltaPercent: number): void {
        dispatch(settingsChanged({ pacePercent: clampPacePercent(pacePercent + deltaPercent) }));
    }

    return (
        <Card title={t('tripOptions.pace.title')}>
            <Stepper
                valueText={t('common.percent', { percent: pacePercent })}
                caption={t('tripOptions.pace.caption')}
                decrement={{
                    label: t('tripOptions.pace.faster'),
                    disabled: pacePercent <= MIN_PACE_PERCENT,
                    onPress: () => changePace(-PACE_STEP_PERCENT),
                }}
                increment={{
                    label: t('tripOptions.pace.slower'),
                    disabled: pacePercent >= MAX_PACE_PERCENT,
                    onPress: () => changePace(PACE_STEP_PERCENT),
                }}
            />
            <AppText variant="caption" color="textMuted">
                {t('tripOptions.pace.hint')}
            </AppText>
        </Card>
    );
}
