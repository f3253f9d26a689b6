import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SquareButton } from '../../../components/Controls/IconButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { requestExitPlanning, startPlanning } from '../../../store/planning/planLifecycle';
import { selectIsPlanning } from '../../../store/planning/planningSlice';

export function SignpostButton(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isPlanning = useAppSelector(selectIsPlanning);
    return isPlanning ? (
        <SquareButton
            icon="close"
            label={t('planning.exit')}
            color="onHighlight"
            background="highlight"
            onPress={() => dispatch(requestExitPlanning())}
        />
    ) : (
        <SquareButton
            icon="sign-direction"
            label={t('planning.enter')}
            color="onAction"
            background="action"
            onPress={() => dispatch(startPlanning())}
        />
    );
}
