import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { DifficultyDots } from '../../components/Route/DifficultyDots';
import { TrailMarks } from '../../components/Section/TrailMarks';
import { DIFFICULTIES, MARK_COLORS, POINT_TYPES } from '../../domain/network/types';
import { useStyles } from '../../theme/theme';
import { LINE_KINDS, LineSample, SymbolSample } from './mapSamples';
import { createStyles } from './styles';

/** The narrowest window in which the longest Polish and Slovak labels fit half a card. */
const MIN_TWO_COLUMN_WIDTH = 390;

interface LegendItemProps extends PropsWithChildren {
    label: string;
    isFullWidth?: boolean;
}

function LegendItem({ label, isFullWidth = false, children }: LegendItemProps): ReactElement {
    const styles = useStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const isSingleColumn = isFullWidth || width / fontScale < MIN_TWO_COLUMN_WIDTH;
    return (
        <View style={[styles.row, isSingleColumn ? styles.fullWidth : styles.halfWidth]}>
            <View aria-hidden>{children}</View>
            <AppText variant="bodySmall" style={styles.fill}>
                {label}
            </AppText>
        </View>
    );
}

export function TrailMarksCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Card title={t('about.markings.title')}>
            <View style={styles.legend}>
                {MARK_COLORS.map((markColor) => (
                    <LegendItem key={markColor} label={t(`common.trailMark.${markColor}`)}>
                        <TrailMarks markColors={[markColor]} size={21} />
                    </LegendItem>
                ))}
            </View>
            <Footnote icon="information-outline" text={t('about.markings.note')} />
        </Card>
    );
}

export function LinesCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Card title={t('about.lines.title')}>
            <View style={styles.legend}>
                {LINE_KINDS.map((kind) => (
                    <LegendItem key={kind} label={t(`about.lines.${kind}`)} isFullWidth>
                        <LineSample kind={kind} />
                    </LegendItem>
                ))}
            </View>
        </Card>
    );
}

export function SymbolsCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const symbols = [
        ...POINT_TYPES.map((name) => ({ name, label: t(`common.pointType.${name}`) })),
        { name: 'chains', label: t('routeDetail.tag.chains') },
        { name: 'location', label: t('about.symbols.location') },
        { name: 'oneWay', label: t('routeDetail.tag.oneWay') },
    ] as const;
    return (
        <Card title={t('about.symbols.title')}>
            <View style={styles.legend}>
                {symbols.map(({ name, label }) => (
                    <LegendItem key={name} label={label}>
                        <SymbolSample name={name} />
                    </LegendItem>
                ))}
            </View>
        </Card>
    );
}

export function DifficultyScaleCard(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Card title={t('common.figure.difficulty')}>
            {DIFFICULTIES.map((level) => (
                <View key={level}>
                    <View style={styles.difficultyHeading}>
                        <DifficultyDots difficulty={level} />
                        <AppText variant="labelStrong" aria-hidden>
                            {t(`common.difficulty.level${level}`)}
                        </AppText>
                    </View>
                    <AppText variant="bodySmall" color="textMuted">
                        {t(`about.difficulty.level${level}`)}
                    </AppText>
                </View>
            ))}
            <Footnote icon="information-outline" text={t('about.difficulty.note')} />
        </Card>
    );
}
