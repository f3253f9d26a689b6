import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { LimbaMark } from '../../components/LimbaMark';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen/Screen';
import { StatRow } from '../../components/StatRow';
import { formatDistance } from '../../domain/format/quantities';
import {
    computeNetworkStatistics,
    type NetworkStatistics,
} from '../../domain/network/networkStatistics';
import { useServices } from '../../providers/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { SQUARE_BUTTON_SIZE } from '../../theme/tokens';
import { CreditsCard } from './CreditsCard';
import { DifficultyScaleCard, LinesCard, TrailMarksCard, SymbolsCard } from './legendCards';
import { createStyles } from './styles';

function VersionCard({ statistics }: { statistics: NetworkStatistics }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { appVersion } = useServices().system;
    const { dataVersion } = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const { distanceM, sectionCount, pointCount } = statistics;
    const stats = [
        { value: formatDistance(distanceM, language), caption: t('about.count.distance') },
        { value: String(sectionCount), caption: t('about.count.sections') },
        { value: String(pointCount), caption: t('about.count.points') },
    ];
    return (
        <Card>
            <View style={styles.row}>
                <LimbaMark size={SQUARE_BUTTON_SIZE} />
                <View style={styles.fill}>
                    <AppText variant="heading">
                        {t('about.appVersion', { version: appVersion })}
                    </AppText>
                    <AppText variant="caption" color="textMuted" selectable>
                        {t('about.dataVersion', { version: dataVersion })}
                    </AppText>
                </View>
            </View>
            <StatRow stats={stats} />
        </Card>
    );
}

function AccuracyNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.note}>
            <Icon name={icon} size={20} />
            <AppText variant="bodySmall" style={styles.fill}>
                {text}
            </AppText>
        </View>
    );
}

export function AboutScreen(): ReactElement {
    const { t } = useTranslation();
    const network = useAppSelector(selectNetwork);
    const statistics = useMemo(() => computeNetworkStatistics(network), [network]);
    const timesNote = t('about.accuracy.times', { percent: statistics.publishedTimePercent });
    return (
        <ScrollScreen overline={t('about.overline')} title={t('about.title')}>
            <VersionCard statistics={statistics} />
            <Notice
                icon="alert-outline"
                tone="warning"
                title={t('about.safety.title')}
                message={t('about.safety.message')}
            />
            <TrailMarksCard />
            <LinesCard />
            <SymbolsCard />
            <DifficultyScaleCard />
            <Card title={t('about.accuracy.title')}>
                <AccuracyNote icon="timer-outline" text={timesNote} />
                <AccuracyNote icon="text-box-outline" text={t('about.accuracy.modelWritten')} />
                <AccuracyNote
                    icon="calendar-remove-outline"
                    text={t('about.accuracy.regulations')}
                />
            </Card>
            <CreditsCard />
        </ScrollScreen>
    );
}
