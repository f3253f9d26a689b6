import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Controls/IconButton';
import { PointTypeIcon } from '../../components/Point/PointTypeIcon';
import { formatTrailMarks, TrailMarks } from '../../components/Section/TrailMarks';
import { getSectionColors } from '../../domain/network/traversal';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';
import type { AttachedFeature } from './useAttachedFeature';

interface AttachmentRowProps {
    feature: AttachedFeature;
    onRemove(): void;
}

export function AttachmentRow({ feature, onRemove }: AttachmentRowProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isPoint = 'point' in feature;
    return (
        <View style={styles.attachment}>
            {isPoint ? (
                <PointTypeIcon type={feature.point.type} size={36} />
            ) : (
                <TrailMarks markColors={getSectionColors(feature.section)} direction="column" />
            )}
            <View style={styles.fill}>
                <AppText variant="caption" color="textMuted">
                    {t(isPoint ? 'feedback.attachment.point' : 'feedback.attachment.section')}
                </AppText>
                <AppText variant="labelStrong">{feature.name}</AppText>
                {!isPoint && (
                    <AppText variant="caption" color="textMuted">
                        {formatTrailMarks(feature.section, t)}
                    </AppText>
                )}
            </View>
            <IconButton
                icon="close"
                label={t('feedback.attachment.remove', { name: feature.name })}
                color="textMuted"
                style={styles.removeButton}
                onPress={onRemove}
            />
        </View>
    );
}
