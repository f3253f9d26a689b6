import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompact } from '../../../components/useIsCompact';
import { startHike } from '../../../store/hike/hikeLifecycle';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPlanSavedRouteId } from '../../../store/planning/planningSlice';
import { selectCurrentPlan, selectGoalAlternative } from '../../../store/planning/routeSelectors';
import { useStyles } from '../../../theme/theme';
import { SaveRouteDialog } from '../SaveRoute/SaveRouteDialog';
import { GoalButton } from './GoalButton';
import { createStyles } from './styles';
import { OptionsButton, SummaryButton } from './SummaryButton';

export function SummaryActions(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isCompact = useIsCompact();
    const plan = useAppSelector(selectCurrentPlan);
    const savedRouteId = useAppSelector(selectPlanSavedRouteId);
    const alternative = useAppSelector(selectGoalAlternative);
    const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);
    const hasAlternative = alternative !== null;

    return (
        <View style={styles.actions}>
            {alternative && <GoalButton {...alternative} />}
            <OptionsButton isStacked={isCompact || hasAlternative} />
            <SummaryButton
                icon="bookmark-outline"
                label={t('common.action.save')}
                isStacked={isCompact || hasAlternative}
                onPress={() => setIsSaveDialogOpen(true)}
            />
            <SummaryButton
                icon="navigation-variant"
                label={t('planning.summary.start')}
                isStacked={hasAlternative}
                isPrimary
                onPress={() => dispatch(startHike(plan, savedRouteId))}
            />
            {isSaveDialogOpen && <SaveRouteDialog onDismiss={() => setIsSaveDialogOpen(false)} />}
        </View>
    );
}
