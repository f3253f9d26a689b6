import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillGroup } from '../../components/Controls/PillGroup';
import {
    DIFFICULTY_LIMITS,
    useDifficultyLimitOptions,
} from '../../components/Route/useDifficultyLimitOptions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { planOptionsChanged, selectPlanOptions } from '../../store/planning/planningSlice';
import { FailureNotice } from './FailureNotice';

export function DifficultyCard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { maxDifficulty } = useAppSelector(selectPlanOptions);
    const limit = DIFFICULTY_LIMITS.find((level) => level === maxDifficulty);
    const limitOptions = useDifficultyLimitOptions();
    return (
        <Card title={t('tripOptions.difficulty.title')}>
            <PillGroup
                label={t('tripOptions.difficulty.title')}
                options={limitOptions}
                value={limit}
                onChange={(level) => dispatch(planOptionsChanged({ maxDifficulty: level }))}
            />
            <AppText variant="caption" color="textMuted">
                {t(
                    limit
                        ? 'tripOptions.difficulty.limitHint'
                        : 'tripOptions.difficulty.noLimitHint',
                )}
            </AppText>
            <FailureNotice cause="maxDifficulty" />
        </Card>
    );
}
