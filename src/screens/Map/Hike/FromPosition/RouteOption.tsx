import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Controls/Touchable';
import { Icon } from '../../../../components/Icon';
import { usePointName } from '../../../../components/Point/usePointName';
import {
    DifficultyDots,
    formatDifficultyRating,
} from '../../../../components/Route/DifficultyDots';
import { useRouteStats } from '../../../../components/Route/useRouteStats';
import { formatStat } from '../../../../components/StatRow';
import { Tag, type TagProps } from '../../../../components/Tag';
import type { ComputedRoute } from '../../../../domain/routing/types';
import { useStyles } from '../../../../theme/theme';
import { createStyles } from './styles';

interface RouteOptionProps {
    route: ComputedRoute;
    isEasier?: boolean;
    onPress(): void;
}

function useRouteTags({ steps }: ComputedRoute, isEasier: boolean): TagProps[] {
    const { t } = useTranslation();
    const tags: TagProps[] = [];
    if (isEasier) {
        tags.push({ label: t('hike.fromHere.easier'), icon: 'check', tone: 'success' });
    }
    if (steps.some((step) => step.section.hasChains)) {
        tags.push({ label: t('routeDetail.tag.chains'), icon: 'link-variant', tone: 'warning' });
    }
    if (steps.some((step) => step.isClosed)) {
        tags.push({
            label: t('planning.notice.closed.title'),
            icon: 'calendar-remove',
            tone: 'danger',
        });
    }
    return tags;
}

export function RouteOption({ route, isEasier = false, onPress }: RouteOptionProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const getName = usePointName();
    const { time, distance, ascent } = useRouteStats(route.totals);
    const tags = useRouteTags(route, isEasier);
    const { difficulty } = route.totals;
    const name = route.legs.map((leg) => getName(leg.toPointId)).join(' – ');
    const accessibilityLabel = [
        t('hike.fromHere.start', { name }),
        ...[time, distance, ascent].map(formatStat),
        formatDifficultyRating(difficulty, t),
        ...tags.map((tag) => tag.label),
    ].join(', ');

    return (
        <Touchable aria-label={accessibilityLabel} style={styles.option} onPress={onPress}>
            <View style={styles.headline}>
                <View style={styles.headlineText}>
                    <AppText variant="bodyMedium" numberOfLines={3}>
                        {name}
                    </AppText>
                    <View style={styles.details}>
                        <AppText variant="title">{time.value}</AppText>
                        <AppText variant="label" color="textMuted">
                            {distance.value} · +{ascent.value}
                        </AppText>
                    </View>
                </View>
                <View style={styles.startSymbol}>
                    <Icon name="navigation-variant" size={20} color="onAction" />
                </View>
            </View>
            <View style={styles.details}>
                <DifficultyDots difficulty={difficulty} hasLabel />
                {tags.map((tag) => (
                    <Tag key={tag.icon} {...tag} />
                ))}
            </View>
        </Touchable>
    );
}
