import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Controls/Button';
import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import { MAX_FAILURE_COUNT } from '../../domain/feedback/feedbackQueue';
import { selectIsOnline } from '../../store/environment/environmentSlice';
import { resendFeedback } from '../../store/feedback/feedbackEditing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** Says what happens next to an unsent `item`, and offers to send it. */
export function DeliveryControls({ item }: { item: FeedbackItem }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const { failureCount } = item;
    const isFailed = item.status === 'failed';

    function getDetail(): string {
        if (isFailed) {
            return t('feedback.statusDetail.failed', { limit: MAX_FAILURE_COUNT });
        }
        return failureCount > 0
            ? t('feedback.statusDetail.retrying', { failureCount, limit: MAX_FAILURE_COUNT })
            : t('feedback.statusDetail.queued');
    }

    return (
        <>
            <AppText variant="bodySmall" color={isFailed ? 'dangerText' : 'textMuted'}>
                {getDetail()}
            </AppText>
            {(isOnline || isFailed) && (
                <Button
                    label={t(failureCount > 0 ? 'feedback.sendAgain' : 'feedback.sendNow')}
                    variant="tonal"
                    style={styles.resendButton}
                    onPress={() => void dispatch(resendFeedback(item.id))}
                />
            )}
        </>
    );
}
