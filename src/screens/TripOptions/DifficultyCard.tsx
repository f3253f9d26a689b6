import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillGroup } from '../../components/PillGroup';
import { DIFFICULTIES } from '../../domain/network/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { planOptionsChanged, selectPlanOptions } from '../../store/planning/planningSlice';
import { FailureNotice } from './FailureNotice';

/** The highest difficulty excludes nothing, so it is shown as "No limit". */
const LIMITS = DIFFICULTIES.slice(0, -1);

export function DifficultyCard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { maxDifficulty } = useAppSelector(selectPlanOptions);
    const limit = LIMITS.find((level) => level === maxDifficulty);
    const limitOptions = LIMITS.map((level) => ({
        value: level,
        label: `${level} · ${t(`common.difficulty.level${level}`)}`,
    }));
    return (
        <Card title={t('tripOptions.difficulty.title')}>
            <PillGroup
                label={t('tripOptions.difficulty.title')}
                options={[
                    { value: undefined, label: t('tripOptions.difficulty.noLimit') },
                    ...limitOptions,
                ]}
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
