import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { selectIsFeedbackLoaded } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reloadStoredValue } from '../../store/persistence/reloadStoredValue';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** The list is also empty after a failed read, which must not be shown as "no messages". */
export function EmptyFeedbackList(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isLoaded = useAppSelector(selectIsFeedbackLoaded);

    return isLoaded ? (
        <AppText color="textMuted" style={styles.listNote}>
            {t('feedback.list.empty')}
        </AppText>
    ) : (
        <Notice
            icon="alert-circle-outline"
            tone="danger"
            message={t('feedback.list.unreadable')}
            action={{
                label: t('common.action.retry'),
                onPress: () => dispatch(reloadStoredValue('feedback')),
            }}
            style={styles.listNote}
        />
    );
}
