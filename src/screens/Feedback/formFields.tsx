import type { ComponentRef, ReactElement, Ref } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PillGroup } from '../../components/Controls/PillGroup';
import { TextField } from '../../components/Controls/TextField';
import type { IconName } from '../../components/Icon';
import { useIsCompact } from '../../components/useIsCompact';
import {
    FEEDBACK_CATEGORIES,
    type FeedbackCategory,
    type FeedbackDraft,
    getMessageLength,
    MAX_MESSAGE_LENGTH,
    MIN_MESSAGE_LENGTH,
} from '../../domain/feedback/feedbackItem';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

const CATEGORY_ICONS: Record<FeedbackCategory, IconName> = {
    suggestion: 'lightbulb-outline',
    error: 'bug-outline',
    wrong_information: 'map-marker-alert-outline',
};

interface FieldProps {
    control: Control<FeedbackDraft>;
}

export function CategoryField({ control }: FieldProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const {
        field: { value, onChange },
    } = useController({ control, name: 'category' });
    const label = t('feedback.categoryLabel');
    const options = FEEDBACK_CATEGORIES.map((category) => ({
        value: category,
        label: t(`feedback.category.${category}`),
        icon: CATEGORY_ICONS[category],
    }));

    return (
        <View style={styles.category}>
            <AppText variant="labelStrong" aria-hidden>
                {label}
            </AppText>
            <PillGroup label={label} options={options} value={value} onChange={onChange} />
        </View>
    );
}

export interface MessageInputProps {
    inputRef: Ref<ComponentRef<typeof TextInput>>;
}

/** The input has no `maxLength`, which would cut off pasted text without telling the user. */
export function MessageField({ control, inputRef }: FieldProps & MessageInputProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const category = useWatch({ control, name: 'category' });
    const {
        field: { value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name: 'message' });
    const messageLength = getMessageLength(value);

    function getErrorMessage(): string | undefined {
        if (messageLength > MAX_MESSAGE_LENGTH) {
            return t('common.textTooLong', { limit: MAX_MESSAGE_LENGTH });
        }
        return error?.type === 'too_small'
            ? t('feedback.message.tooShort', { limit: MIN_MESSAGE_LENGTH })
            : undefined;
    }

    return (
        <TextField
            ref={inputRef}
            label={t('feedback.message.label')}
            placeholder={t(`feedback.placeholder.${category}`)}
            value={value}
            error={getErrorMessage()}
            counter={`${messageLength} / ${MAX_MESSAGE_LENGTH}`}
            multiline
            style={isCompact && styles.compactInput}
            onChangeText={onChange}
            onBlur={onBlur}
        />
    );
}
