import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PillGroup } from '../../components/Controls/PillGroup';
import { useServices } from '../../providers/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { planOptionsChanged } from '../../store/planning/planningSlice';
import { selectStartTime } from '../../store/planning/routeSelectors';

const INITIAL_START_TIME = '07:00';

export function StartTimeField(): ReactElement {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const dispatch = useAppDispatch();
    const startTime = useAppSelector(selectStartTime);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function setStartTime(time: string | undefined): void {
        setIsPickerOpen(false);
        dispatch(planOptionsChanged({ startTime: time }));
    }

    return (
        <View>
            <AppText variant="labelStrong">{t('tripOptions.day.startTime')}</AppText>
            <PillGroup
                label={t('tripOptions.day.startTime')}
                options={[
                    { value: false, label: t('tripOptions.day.noStartTime') },
                    {
                        value: true,
                        label: startTime ?? t('tripOptions.day.setStartTime'),
                        icon: 'clock-outline',
                    },
                ]}
                value={startTime !== undefined}
                onChange={(hasTime) => (hasTime ? setIsPickerOpen(true) : setStartTime(undefined))}
            />
            <AppText variant="caption" color="textMuted">
                {t('tripOptions.day.startTimeHint')}
            </AppText>
            {isPickerOpen && (
                <DateTimePicker
                    mode="time"
                    title={t('tripOptions.day.startTime')}
                    initialValue={startTime ?? INITIAL_START_TIME}
                    onConfirm={setStartTime}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}
