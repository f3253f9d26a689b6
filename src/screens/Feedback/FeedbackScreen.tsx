import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { Footnote } from '../../components/Footnote';
import { FIXED_SCROLL_OFFSET } from '../../components/Screen/fixedScrollOffset';
import { Screen, useContentPadding } from '../../components/Screen/Screen';
import { ScreenTitle } from '../../components/Screen/ScreenTitle';
import type { FeedbackItem } from '../../domain/feedback/feedbackItem';
import type { ScreenProps } from '../../navigation/types';
import { deleteFeedback } from '../../store/feedback/feedbackEditing';
import { selectFeedbackNewestFirst } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useStyles } from '../../theme/theme';
import { EmptyFeedbackList } from './EmptyFeedbackList';
import { FeedbackCard } from './FeedbackCard';
import { FeedbackForm } from './FeedbackForm';
import { createStyles } from './styles';
import { useFormScrolling } from './useFormScrolling';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const contentPadding = useContentPadding();
    const items = useAppSelector(selectFeedbackNewestFirst);
    const [pendingDeletionId, setPendingDeletionId] = useState<string | null>(null);
    const { listRef, headerRef, inputRef, scrollToFocusedInput, scrollToNewItem } =
        useFormScrolling();

    const requestDeletion = useCallback(
        ({ id, status }: FeedbackItem) =>
            status === 'sent' ? dispatch(deleteFeedback(id)) : setPendingDeletionId(id),
        [dispatch],
    );
    const renderItem = useCallback<ListRenderItem<FeedbackItem>>(
        ({ item }) => <FeedbackCard item={item} onDelete={requestDeletion} />,
        [requestDeletion],
    );

    return (
        <Screen>
            <FlashList
                ref={listRef}
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={renderItem}
                maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
                contentContainerStyle={contentPadding}
                keyboardShouldPersistTaps="handled"
                onLayout={scrollToFocusedInput}
                ListHeaderComponent={
                    <View ref={headerRef} collapsable={false} style={styles.header}>
                        <ScreenTitle
                            overline={t('feedback.overline')}
                            title={t('feedback.title')}
                        />
                        <FeedbackForm
                            initialAttachment={route.params}
                            inputRef={inputRef}
                            onStored={scrollToNewItem}
                        />
                        <Footnote icon="lock-outline" text={t('feedback.privacy')} />
                        <AppText variant="heading" role="heading" style={styles.listTitle}>
                            {t('feedback.list.title')}
                        </AppText>
                    </View>
                }
                ListEmptyComponent={EmptyFeedbackList}
                ListFooterComponent={<View style={styles.snackbarSpacer} />}
            />
            {pendingDeletionId !== null && (
                <ConfirmDialog
                    title={t('feedback.delete.title')}
                    message={t('feedback.delete.message')}
                    confirmLabel={t('common.action.delete')}
                    isDestructive
                    onConfirm={() => {
                        setPendingDeletionId(null);
                        void dispatch(deleteFeedback(pendingDeletionId));
                    }}
                    onDismiss={() => setPendingDeletionId(null)}
                />
            )}
        </Screen>
    );
}
