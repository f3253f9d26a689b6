import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PillGroup } from '../../components/Controls/PillGroup';
import { TripDatePicker, useTripDateText } from '../../components/Route/TripDatePicker';
import { addDays } from '../../domain/calendar/tripDate';
import { selectToday } from '../../store/environment/environmentSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { planOptionsChanged } from '../../store/planning/planningSlice';
import { selectTripDate } from '../../store/planning/routeSelectors';

export function TripDateField(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const tripDate = useAppSelector(selectTripDate);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const tomorrow = addDays(today, 1);
    const isCustomDate = tripDate > tomorrow;
    const dateText = useTripDateText(tripDate);

    function setTripDate(date: string): void {
        setIsPickerOpen(false);
        dispatch(planOptionsChanged({ tripDate: date === today ? undefined : date }));
    }

    return (
        <View>
            <AppText variant="labelStrong">{t('tripOptions.day.date')}</AppText>
            <PillGroup
                label={t('tripOptions.day.date')}
                options={[
                    { value: today, label: t('common.today') },
                    { value: tomorrow, label: t('tripOptions.day.tomorrow') },
                    {
                        value: 'custom',
                        label: isCustomDate ? dateText : t('tripOptions.day.otherDate'),
                        icon: 'calendar-blank-outline',
                    },
                ]}
                value={isCustomDate ? 'custom' : tripDate}
                onChange={(value) =>
                    value === 'custom' ? setIsPickerOpen(true) : setTripDate(value)
                }
            />
            <AppText variant="caption" color="textMuted">
                {t('tripOptions.day.dateHint')}
            </AppText>
            {isPickerOpen && (
                <TripDatePicker
                    initialValue={tripDate}
                    onConfirm={setTripDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}
