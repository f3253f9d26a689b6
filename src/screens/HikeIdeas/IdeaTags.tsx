import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { DifficultyDots } from '../../components/DifficultyDots';
import { describeNotice } from '../../components/RouteNotices/describeNotice';
import { useTextContext } from '../../components/RouteNotices/textContext';
import { Tag } from '../../components/Tag';
import { type HikeIdea, listConditionWarnings } from '../../domain/ideas/hikeIdea';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** The difficulty and, for an open hike, what to know about the trip date. */
export function IdeaTags({ idea }: { idea: HikeIdea }): ReactElement {
    const context = useTextContext();
    const { t, network } = context;
    const styles = useStyles(createStyles);
    const warnings = useMemo(() => listConditionWarnings(network, idea), [network, idea]);
    return (
        <View style={styles.tags}>
            <View style={styles.difficulty}>
                <DifficultyDots difficulty={idea.route.totals.difficulty} hasLabel />
            </View>
            {idea.closedSections.length === 0 && (
                <Tag
                    icon="calendar-check-outline"
                    tone={warnings.length > 0 ? 'neutral' : 'success'}
                    label={t('ideas.card.open')}
                />
            )}
            {warnings.map((warning) => {
                const { icon, tone, title } = describeNotice(warning, context);
                return <Tag key={warning.kind} icon={icon} tone={tone} label={title} />;
            })}
        </View>
    );
}
