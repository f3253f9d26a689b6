import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { useColors } from '../../theme/theme';
import type { DateTimePickerProps } from './dateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** The narrowest window whose dialog holds the iOS calendar, which does not shrink. */
const MIN_CALENDAR_WINDOW_WIDTH = 375;

/** Opens the system dialog once. The library's component reopens it when a callback changes. */
function AndroidPicker({
    mode,
    initialValue,
    minDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value: parsePickerValue(mode, initialValue),
            minimumDate: minDate ? parsePickerValue('date', minDate) : undefined,
            is24Hour: true,
            onValueChange: (_event, date) => onConfirm(formatPickerValue(mode, date)),
            onDismiss,
            onError: onDismiss,
        }),
    );
    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss(mode);
    }, [mode]);
    return null;
}

/** The iOS picker is a plain view that reports each change, so the app's dialog confirms it. */
function IosPicker({
    mode,
    title,
    initialValue,
    minDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactElement {
    const { t, i18n } = useTranslation();
    const colors = useColors();
    const { width } = useWindowDimensions();
    const [value, setValue] = useState(initialValue);
    const isCalendar = mode === 'date' && width >= MIN_CALENDAR_WINDOW_WIDTH;
    return (
        <ConfirmDialog
            title={title}
            confirmLabel={t('common.action.ok')}
            onConfirm={() => onConfirm(value)}
            onDismiss={onDismiss}
        >
            <DateTimePicker
                accessibilityLabel={title}
                mode={mode}
                display={isCalendar ? 'inline' : 'spinner'}
                locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
                accentColor={colors.selectedText}
                value={parsePickerValue(mode, value)}
                minimumDate={minDate ? parsePickerValue('date', minDate) : undefined}
                onValueChange={(_event, date) => setValue(formatPickerValue(mode, date))}
                style={styles.picker}
            />
        </ConfirmDialog>
    );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
