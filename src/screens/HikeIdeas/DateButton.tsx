import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Controls/Button';
import { TripDatePicker, useTripDateText } from '../../components/Route/TripDatePicker';
import { useIsCompact } from '../../components/useIsCompact';
import { selectToday } from '../../store/environment/environmentSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIdeaDate } from '../../store/ideas/ideaSelectors';
import { ideaDateSelected } from '../../store/ideas/ideasSlice';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** Highlighted for any date but today, because the closures shown are then not today's. */
export function DateButton(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const tripDate = useAppSelector(selectIdeaDate);
    const isToday = useAppSelector(selectToday) === tripDate;
    const dateText = useTripDateText(tripDate);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const isCompact = useIsCompact();
    const todayText = t('common.today');
    const label = isToday ? `${todayText}, ${dateText}` : dateText;

    function chooseDate(date: string): void {
        setIsPickerOpen(false);
        dispatch(ideaDateSelected(date));
    }

    return (
        <>
            <Button
                icon="calendar-blank-outline"
                label={isToday && isCompact ? todayText : label}
                aria-label={`${t('tripOptions.day.date')}: ${label}`}
                variant={isToday ? 'tonal' : 'highlight'}
                style={[styles.dateButton, isToday && styles.surface]}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <TripDatePicker
                    initialValue={tripDate}
                    onConfirm={chooseDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
