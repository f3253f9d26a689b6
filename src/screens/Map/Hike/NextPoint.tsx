import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePointName } from '../../../components/Point/usePointName';
import { TrailMarks } from '../../../components/Section/TrailMarks';
import { Tag } from '../../../components/Tag';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatDuration, formatShortDistance } from '../../../domain/format/quantities';
import { getSectionColors } from '../../../domain/network/traversal';
import type { RouteStep } from '../../../domain/routing/types';
import { selectHikeGuidance } from '../../../store/hike/hikeSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectLocationStatus } from '../../../store/location/locationSelectors';
import { selectLanguage } from '../../../store/settings/language';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** The marking to follow from the next point, and the point to which it leads. */
function OnwardTrail({ step }: { step: RouteStep }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const getName = usePointName();
    return (
        <View style={styles.onwardRow}>
            <AppText variant="label" color="textMuted">
                {t('hike.next.onward')}
            </AppText>
            <TrailMarks markColors={getSectionColors(step.section)} size={21} />
            <AppText variant="bodyMedium" numberOfLines={1} style={styles.fill}>
                {getName(step.toPointId)}
            </AppText>
        </View>
    );
}

/** The figures turn grey while there is no current fix to confirm them. */
export function NextPoint(): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const getName = usePointName();
    const language = useAppSelector(selectLanguage);
    const guidance = useAppSelector(selectHikeGuidance);
    const isCurrent = useAppSelector(selectLocationStatus) === 'current';
    const name = guidance ? getName(guidance.currentStep.toPointId) : undefined;
    useAnnouncement(name && t('hike.next.announcement', { name }));
    if (!guidance) {
        return null;
    }
    const { currentStep, nextStep, toNextPoint, isClosureAhead } = guidance;
    const { hasChains } = currentStep.section;
    const figureColor = isCurrent ? 'text' : 'textMuted';
    return (
        <>
            <View>
                <View style={styles.tightRow}>
                    <TrailMarks markColors={getSectionColors(currentStep.section)} size={21} />
                    <AppText
                        variant={isCompact ? 'bodyStrong' : 'heading'}
                        role="heading"
                        numberOfLines={2}
                        style={styles.fill}
                    >
                        {name}
                    </AppText>
                </View>
                <View style={styles.nextFigures}>
                    <AppText variant={isCompact ? 'title' : 'display'} color={figureColor}>
                        {formatDuration(toNextPoint.timeMin, toNextPoint.isTimeEstimated)}
                    </AppText>
                    <View style={styles.nextDistance}>
                        <Icon name="arrow-left-right" size={20} color="textMuted" />
                        <AppText variant={isCompact ? 'bodyStrong' : 'heading'} color={figureColor}>
                            {formatShortDistance(toNextPoint.distanceM, language)}
                        </AppText>
                    </View>
                </View>
            </View>
            {(hasChains || isClosureAhead) && (
                <View style={styles.tags}>
                    {hasChains && (
                        <Tag
                            icon="link-variant"
                            tone="warning"
                            label={t('routeDetail.tag.chains')}
                        />
                    )}
                    {isClosureAhead && (
                        <Tag icon="calendar-remove" tone="danger" label={t('hike.closedAhead')} />
                    )}
                </View>
            )}
            {nextStep && <OnwardTrail step={nextStep} />}
        </>
    );
}
