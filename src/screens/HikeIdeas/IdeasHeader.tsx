import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScreenTitle } from '../../components/Screen/ScreenTitle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { computeDaylight } from '../../domain/calendar/daylight';
import { isWinterSeason } from '../../domain/calendar/tripDate';
import { formatClockTime } from '../../domain/format/dates';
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
    const tripDate = useAppSelector(selectIdeaDate);
    const sunsetTime = formatClockTime(computeDaylight(tripDate).sunsetMs);
    const countText = ideaCount > 0 ? t('ideas.hikeCount', { count: ideaCount }) : undefined;
    const overline = `${countText ?? t('ideas.overline')} · ${t('ideas.sunset', { time: sunsetTime })}`;
    useAnnouncement(countText, { isQueued: true });

    return (
        <View style={styles.header}>
            <ScreenTitle overline={overline} title={t('ideas.title')} />
            <CategoryRow />
            {isSuggesting ? <CriteriaCard /> : <FilterRow />}
            {isWinterSeason(tripDate) && (
                <Notice
                    icon="snowflake"
                    tone="warning"
                    title={t('ideas.winter.title')}
                    message={t('ideas.winter.message')}
                />
            )}
        </View>
    );
}
