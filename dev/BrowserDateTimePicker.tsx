import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../src/components/Dialog/ConfirmDialog';
import type { DateTimePickerProps } from '../src/services/dateTimePicker/dateTimePicker';
import { useColors } from '../src/theme/theme';
import { radius, spacing, typography } from '../src/theme/tokens';

export function BrowserDateTimePicker({
    mode,
    title,
    initialValue,
    minDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const inputRef = useRef<HTMLInputElement>(null);

    function confirmValidValue(): void {
        if (inputRef.current?.reportValidity()) {
            onConfirm(inputRef.current.value);
        }
    }

    return (
        <ConfirmDialog
            title={title}
            confirmLabel={t('common.action.ok')}
            onConfirm={confirmValidValue}
            onDismiss={onDismiss}
        >
            <input
                ref={inputRef}
                required
                aria-label={title}
                type={mode}
                defaultValue={initialValue}
                min={minDate}
                max={mode === 'date' ? '2100-12-31' : undefined}
                style={{
                    padding: spacing.md,
                    border: 'none',
                    borderRadius: radius.card,
                    fontFamily: typography.heading.fontFamily,
                    fontSize: typography.heading.fontSize,
                    color: colors.text,
                    backgroundColor: colors.surfaceMuted,
                    colorScheme: 'light dark',
                }}
            />
        </ConfirmDialog>
    );
}
