import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/Screen/EmptyState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDaylightLimitMin } from '../../store/ideas/ideaSelectors';
import {
    criteriaChanged,
    filterCleared,
    MAX_BUDGET_HOURS,
    selectIdeaCategory,
    selectSuggestionCriteria,
} from '../../store/ideas/ideasSlice';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

function LoadingCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <View accessible role="progressbar" aria-label={t('ideas.loading')} style={styles.card}>
            <View style={styles.picture} />
            <View style={styles.cardBody}>
                <View style={[styles.placeholderLine, styles.placeholderTitle]} />
                <View style={styles.placeholderLine} />
                <View style={styles.placeholderLine} />
            </View>
        </View>
    );
}

function NoClassics(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <EmptyState
            icon="filter-variant"
            title={t('ideas.noClassics.title')}
            message={t('ideas.noClassics.message')}
            action={{
                label: t('ideas.noClassics.action'),
                onPress: () => dispatch(filterCleared()),
            }}
        />
    );
}

function NoSuggestions({ budgetHours }: { budgetHours: number }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const daylightLimitMin = useAppSelector(selectDaylightLimitMin);
    const canAddTime = budgetHours < MAX_BUDGET_HOURS && daylightLimitMin === undefined;
    const addTimeAction = {
        label: t('ideas.noSuggestions.addTime'),
        onPress: () => dispatch(criteriaChanged({ budgetHours: budgetHours + 1 })),
    };
    const changeStartAction = {
        label: t('ideas.noSuggestions.changeStart'),
        onPress: () => dispatch(criteriaChanged({ startPointId: undefined })),
    };
    return (
        <EmptyState
            isSmall
            icon="clock-outline"
            title={t('ideas.noSuggestions.title')}
            message={t('ideas.noSuggestions.message')}
            action={canAddTime ? addTimeAction : changeStartAction}
        />
    );
}

/** Null while the header asks for a start point. */
export function EmptyIdeaList({ isPending }: { isPending: boolean }): ReactElement | null {
    const isSuggesting = useAppSelector(selectIdeaCategory) === 'suggestions';
    const { startPointId, budgetHours } = useAppSelector(selectSuggestionCriteria);
    if (isSuggesting && !startPointId) {
        return null;
    }
    if (isPending) {
        return <LoadingCard />;
    }
    return isSuggesting ? <NoSuggestions budgetHours={budgetHours} /> : <NoClassics />;
}
