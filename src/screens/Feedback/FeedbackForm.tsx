import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '../../components/Card';
import { Button } from '../../components/Controls/Button';
import { Notice } from '../../components/Notice';
import {
    type FeedbackAttachment,
    type FeedbackDraft,
    feedbackDraftSchema,
} from '../../domain/feedback/feedbackItem';
import { MAX_ITEM_COUNT } from '../../domain/feedback/feedbackQueue';
import { selectIsOnline } from '../../store/environment/environmentSlice';
import { submitFeedback } from '../../store/feedback/feedbackEditing';
import { selectIsFeedbackQueueFull } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AttachmentRow } from './AttachmentRow';
import { DiscardGuard } from './DiscardGuard';
import { CategoryField, MessageField, type MessageInputProps } from './formFields';
import { useAttachedFeature } from './useAttachedFeature';

const resolver = zodResolver(feedbackDraftSchema);

interface FeedbackFormProps extends MessageInputProps {
    initialAttachment?: FeedbackAttachment;
    onStored(): void;
}

export function FeedbackForm({
    initialAttachment = {},
    inputRef,
    onStored,
}: FeedbackFormProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const isQueueFull = useAppSelector(selectIsFeedbackQueueFull);
    const [attachment, setAttachment] = useState(initialAttachment);
    const feature = useAttachedFeature(attachment);
    const { control, formState, handleSubmit, reset } = useForm<FeedbackDraft>({
        resolver,
        defaultValues: { category: feature ? 'wrong_information' : 'suggestion', message: '' },
    });
    const hasText = useWatch({ control, name: 'message', compute: (text) => text.trim() !== '' });

    async function submitDraft(draft: FeedbackDraft): Promise<void> {
        Keyboard.dismiss();
        const error = await dispatch(submitFeedback({ ...draft, ...attachment }));
        if (!error) {
            reset({ category: draft.category, message: '' });
            setAttachment({});
            onStored();
        }
    }

    return (
        <Card>
            {feature && <AttachmentRow feature={feature} onRemove={() => setAttachment({})} />}
            <CategoryField control={control} />
            <MessageField control={control} inputRef={inputRef} />
            <Button
                label={t('feedback.send')}
                icon="send"
                disabled={isQueueFull}
                isLoading={formState.isSubmitting}
                onPress={() => void handleSubmit(submitDraft)()}
            />
            {!isOnline && (
                <Notice
                    icon="cloud-off-outline"
                    title={t('feedback.offline.title')}
                    message={t('feedback.offline.message')}
                />
            )}
            {isQueueFull && (
                <Notice
                    icon="alert-circle-outline"
                    tone="danger"
                    title={t('feedback.queueFull.title')}
                    message={t('feedback.queueFull.message', { limit: MAX_ITEM_COUNT })}
                />
            )}
            <DiscardGuard isActive={hasText} />
        </Card>
    );
}
