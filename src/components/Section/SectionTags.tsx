import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClosurePeriod } from '../../domain/format/dates';
import { isSectionClosed } from '../../domain/network/closure';
import { isTraversalAllowed, type Traversal } from '../../domain/network/traversal';
import { useAppSelector } from '../../store/hooks';
import { selectTripDate } from '../../store/planning/routeSelectors';
import { selectLanguage } from '../../store/settings/language';
import { spacing } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { Tag, type TagProps } from '../Tag';
import type { Tone } from '../tone';

interface SectionTag {
    label: string;
    icon: IconName;
    tone: Tone;
}

interface SectionTagsProps extends Pick<TagProps, 'isOnMutedSurface'> {
    traversal: Traversal;
    /** Omits a closure that does not apply on the trip date. */
    isForTripDateOnly?: boolean;
}

/** A closure has the danger tone only when it applies on the trip date. */
export function useSectionTags(traversal: Traversal, isForTripDateOnly = false): SectionTag[] {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    const tripDate = useAppSelector(selectTripDate);
    const { section } = traversal;
    const isClosed = isSectionClosed(section, tripDate);

    const tags: SectionTag[] = [];
    if (section.hasChains) {
        tags.push({ label: t('routeDetail.tag.chains'), icon: 'link-variant', tone: 'warning' });
    }
    if (!isTraversalAllowed(traversal)) {
        tags.push({ label: t('routeDetail.tag.forbidden'), icon: 'minus-circle', tone: 'danger' });
    } else if (section.isOneWay) {
        tags.push({ label: t('routeDetail.tag.oneWay'), icon: 'arrow-right', tone: 'neutral' });
    }
    if (section.seasonalClosure && (isClosed || !isForTripDateOnly)) {
        const period = formatClosurePeriod(section.seasonalClosure, language);
        tags.push({
            label: t('routeDetail.tag.closure', { period }),
            icon: 'calendar-remove',
            tone: isClosed ? 'danger' : 'neutral',
        });
    }
    return tags;
}

export function SectionTags({
    traversal,
    isForTripDateOnly,
    isOnMutedSurface,
}: SectionTagsProps): ReactElement | null {
    const tags = useSectionTags(traversal, isForTripDateOnly);
    if (tags.length === 0) {
        return null;
    }
    return (
        <View style={styles.tags}>
            {tags.map((tag) => (
                <Tag key={tag.icon} {...tag} isOnMutedSurface={isOnMutedSurface} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: spacing.xs },
});
