import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/Controls/ListRow';
import { Stepper } from '../../components/Controls/Stepper';
import { usePointName } from '../../components/Point/usePointName';
import { useDifficultyLimitOptions } from '../../components/Route/useDifficultyLimitOptions';
import { formatDuration } from '../../domain/format/quantities';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDaylightLimitMin } from '../../store/ideas/ideaSelectors';
import {
    criteriaChanged,
    MAX_BUDGET_HOURS,
    MIN_BUDGET_HOURS,
    selectSuggestionCriteria,
} from '../../store/ideas/ideasSlice';
import { useStyles } from '../../theme/theme';
import { ChoiceDialog } from './ChoiceDialog';
import { StartPicker } from './StartPicker';
import { createStyles } from './styles';

export function CriteriaCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const getName = usePointName();
    const limitOptions = useDifficultyLimitOptions();
    const { startPointId, budgetHours, maxDifficulty } = useAppSelector(selectSuggestionCriteria);
    const daylightLimitMin = useAppSelector(selectDaylightLimitMin);
    const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);
    if (!startPointId) {
        return <StartPicker />;
    }

    const budgetCaption =
        daylightLimitMin === undefined
            ? t('ideas.budget.caption')
            : t('ideas.budget.daylightCaption', { duration: formatDuration(daylightLimitMin) });
    return (
        <Card style={styles.criteria}>
            <ListRow
                icon="map-marker-outline"
                label={getName(startPointId)}
                detail={t('ideas.start.label')}
                trailingIcon="pencil-outline"
                onPress={() => dispatch(criteriaChanged({ startPointId: undefined }))}
            />
            <View style={styles.budget}>
                <Stepper
                    valueText={t('ideas.budget.value', { hours: budgetHours })}
                    caption={budgetCaption}
                    decrement={{
                        label: t('ideas.budget.decrease'),
                        disabled: budgetHours <= MIN_BUDGET_HOURS,
                        onPress: () => dispatch(criteriaChanged({ budgetHours: budgetHours - 1 })),
                    }}
                    increment={{
                        label: t('ideas.budget.increase'),
                        disabled: budgetHours >= MAX_BUDGET_HOURS,
                        onPress: () => dispatch(criteriaChanged({ budgetHours: budgetHours + 1 })),
                    }}
                />
            </View>
            <ListRow
                icon="stairs"
                label={limitOptions.find(({ value }) => value === maxDifficulty)?.label ?? ''}
                detail={t('tripOptions.difficulty.title')}
                trailingIcon="pencil-outline"
                onPress={() => setIsLimitDialogOpen(true)}
            />
            {isLimitDialogOpen && (
                <ChoiceDialog
                    label={t('tripOptions.difficulty.title')}
                    message={t('ideas.limitHint')}
                    options={limitOptions}
                    value={maxDifficulty}
                    onChange={(limit) => dispatch(criteriaChanged({ maxDifficulty: limit }))}
                    onDismiss={() => setIsLimitDialogOpen(false)}
                />
            )}
        </Card>
    );
}
