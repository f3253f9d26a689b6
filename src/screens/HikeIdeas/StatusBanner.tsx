import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useTextContext } from '../../components/textContext';
import { type Tone, TONE_COLORS } from '../../components/tone';
import { addDays } from '../../domain/calendar/tripDate';
import { formatMonthDay } from '../../domain/format/dates';
import { formatElevation } from '../../domain/format/quantities';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { getIdeaStatus } from '../../domain/ideas/ideaStatus';
import { useColors, useStyles } from '../../theme/theme';
import { createStyles } from './styles';

function Banner({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
    const styles = useStyles(createStyles);
    const colors = useColors();
    const { background, content } = TONE_COLORS[tone];
    return (
        <View style={[styles.banner, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={18} color={content} />
            <AppText variant="labelStrong" color={content} style={styles.fill}>
                {text}
            </AppText>
        </View>
    );
}

/** Null for a hike with no closure and no winter hazard. */
export function StatusBanner({ idea }: { idea: HikeIdea }): ReactElement | null {
    const { t, language } = useTextContext();
    switch (getIdeaStatus(idea)) {
        case 'open':
            return null;
        case 'winterHazard': {
            const elevation = formatElevation(idea.route.totals.maxElevationM);
            const text = t('ideas.card.winter', { elevation });
            return <Banner icon="snowflake" tone="warning" text={text} />;
        }
        case 'winterMountaineering':
            return <Banner icon="alert" tone="danger" text={t('ideas.card.mountaineering')} />;
        case 'closed': {
            const date = formatMonthDay(addDays(idea.options.tripDate, -1), language);
            const text = t('ideas.card.closed', { date });
            return <Banner icon="calendar-remove" tone="danger" text={text} />;
        }
    }
}
