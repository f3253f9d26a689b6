import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker/dateTimePicker';

export function FakeDateTimePicker({ initialValue, onConfirm }: DateTimePickerProps) {
    return <TextInput testID="date-time-picker" value={initialValue} onChangeText={onConfirm} />;
}

/** Confirms `YYYY-MM-DD` or `HH:MM` in the open picker. */
export async function confirmPickerValue(value: string) {
    await fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
}
