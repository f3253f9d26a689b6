import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLocationNotice } from '../../../components/Location/useLocationNotice';
import { usePointName } from '../../../components/Point/usePointName';
import { formatTrailMarks, TrailMarks } from '../../../components/Section/TrailMarks';
import { Tag } from '../../../components/Tag';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatDuration, formatShortDistance } from '../../../domain/format/quantities';
import { getSectionColors } from '../../../domain/network/traversal';
import type { Section } from '../../../domain/network/types';
import type { RouteStep } from '../../../domain/routing/types';
import { selectHikeGuidance } from '../../../store/hike/hikeSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectLocationStatus } from '../../../store/location/locationSelectors';
import { selectLanguage } from '../../../store/settings/language';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

interface TrailRowProps extends PropsWithChildren {
    section: Section;
    /** Names the colours of the marks, for colour-blind users and screen readers. */
    overline: string;
}

function TrailRow({ section, overline, children }: TrailRowProps): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.row}>
            <View aria-hidden>
                <TrailMarks markColors={getSectionColors(section)} size={21} direction="column" />
            </View>
            <View style={styles.fill}>
                <AppText variant="caption" color="textMuted">
                    {overline}
                </AppText>
                {children}
            </View>
        </View>
    );
}

/** The marking to follow from the next point, and the point to which it leads. */
function OnwardTrail({ step }: { step: RouteStep }): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const getName = usePointName();
    const hasNoticeAction = useLocationNotice()?.action !== undefined;
    // With both this row and the notice's button, a compact card would overlap the SOS button.
    if (isCompact && hasNoticeAction) {
        return null;
    }
    const overline = `${t('hike.next.onward')} · ${formatTrailMarks(step.section, t)}`;
    return (
        <View style={styles.onwardRow}>
            <TrailRow section={step.section} overline={overline}>
                <AppText variant={isCompact ? 'label' : 'bodyMedium'} numberOfLines={1}>
                    {getName(step.toPointId)}
                </AppText>
            </TrailRow>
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
    const { section } = currentStep;
    const figureColor = isCurrent ? 'text' : 'textMuted';
    return (
        <>
            <View>
                <TrailRow section={section} overline={formatTrailMarks(section, t)}>
                    <AppText
                        variant={isCompact ? 'bodyStrong' : 'heading'}
                        role="heading"
                        numberOfLines={2}
                    >
                        {name}
                    </AppText>
                </TrailRow>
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
            {(section.hasChains || isClosureAhead) && (
                <View style={styles.tags}>
                    {section.hasChains && (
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
