import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/Controls/IconButton';
import type { IconName } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import type { Tone } from '../../components/tone';
import { getTatraDate } from '../../domain/calendar/tatraTime';
import type { FeedbackItem, FeedbackStatus } from '../../domain/feedback/feedbackItem';
import { formatClockTime, formatDate } from '../../domain/format/dates';
import { selectIsSending } from '../../store/feedback/feedbackSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings/language';
import { useStyles } from '../../theme/theme';
import { DeliveryControls } from './DeliveryControls';
import { MessageText } from './MessageText';
import { createStyles } from './styles';
import { useAttachedFeature } from './useAttachedFeature';

const STATUS_TAGS: Record<FeedbackStatus | 'sending', { icon: IconName; tone: Tone }> = {
    queued: { icon: 'clock-outline', tone: 'warning' },
    sending: { icon: 'cloud-upload-outline', tone: 'neutral' },
    sent: { icon: 'check', tone: 'success' },
    failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

interface FeedbackCardProps {
    item: FeedbackItem;
    onDelete(item: FeedbackItem): void;
}

export function FeedbackCard({ item, onDelete }: FeedbackCardProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const language = useAppSelector(selectLanguage);
    const isSending = useAppSelector((state) => selectIsSending(state, item.id));
    const feature = useAttachedFeature(item);
    const status = isSending ? 'sending' : item.status;
    const createdMs = Date.parse(item.createdAt);
    const date = `${formatDate(getTatraDate(createdMs), language)}, ${formatClockTime(createdMs)}`;

    return (
        <Card testID="feedback-card" style={styles.itemCard}>
            <View style={styles.itemHeader}>
                <AppText variant="bodyStrong">{t(`feedback.category.${item.category}`)}</AppText>
                <Tag label={t(`feedback.status.${status}`)} {...STATUS_TAGS[status]} />
            </View>
            {feature && (
                <AppText variant="label" color="selectedText">
                    {feature.name}
                </AppText>
            )}
            <MessageText message={item.message} />
            {(status === 'queued' || status === 'failed') && <DeliveryControls item={item} />}
            <View style={styles.itemFooter}>
                <AppText variant="caption" color="textMuted" style={styles.fill}>
                    {date}
                </AppText>
                <IconButton
                    icon="trash-can-outline"
                    label={t('feedback.delete.label', { date })}
                    color="textMuted"
                    onPress={() => onDelete(item)}
                />
            </View>
        </Card>
    );
}
