import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isWinterSeason } from '../../domain/calendar/tripDate';
import { useAppSelector } from '../../store/hooks';
import { selectIdeaDate } from '../../store/ideas/ideaSelectors';
import { selectIdeaCategory } from '../../store/ideas/ideasSlice';
import { useStyles } from '../../theme/theme';
import { CategoryRow } from './CategoryRow';
import { CriteriaCard } from './CriteriaCard';
import { FilterRow } from './FilterRow';
import { createStyles } from './styles';

export function IdeasHeader({ ideaCount }: { ideaCount: number }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isSuggesting = useAppSelector(selectIdeaCategory) === 'suggestions';
    const isWinter = isWinterSeason(useAppSelector(selectIdeaDate));
    const countText = ideaCount > 0 ? t('ideas.hikeCount', { count: ideaCount }) : undefined;
    useAnnouncement(countText);

    return (
        <View style={styles.header}>
            <ScreenTitle overline={countText ?? t('ideas.overline')} title={t('ideas.title')} />
            <CategoryRow />
            {isSuggesting ? <CriteriaCard /> : <FilterRow />}
            {isWinter && (
                <Notice
                    icon="snowflake"
                    tone="warning"
                    title={t('ideas.winter.title')}
                    message={t(isSuggesting ? 'ideas.winter.suggestions' : 'ideas.winter.classics')}
                />
            )}
        </View>
    );
}
