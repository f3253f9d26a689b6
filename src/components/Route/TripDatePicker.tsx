import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatMonthDay } from '../../domain/format/dates';
import { useServices } from '../../providers/ServicesContext';
import type { DateTimePickerProps } from '../../services/dateTimePicker/dateTimePicker';
import { selectToday } from '../../store/environment/environmentSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings/language';

/** Includes the year only when it is not the current one. */
export function useTripDateText(tripDate: string): string {
    const language = useAppSelector(selectLanguage);
    const today = useAppSelector(selectToday);
    const isCurrentYear = tripDate.slice(0, 4) === today.slice(0, 4);
    return (isCurrentYear ? formatMonthDay : formatDate)(tripDate, language);
}

/** The system's date picker, from today on. Open while mounted. */
export function TripDatePicker(
    props: Pick<DateTimePickerProps, 'initialValue' | 'onConfirm' | 'onDismiss'>,
): ReactElement {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const today = useAppSelector(selectToday);
    return (
        <DateTimePicker mode="date" title={t('tripOptions.day.date')} minDate={today} {...props} />
    );
}
