import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { formatPickerValue } from './pickerValue';

const TITLE = 'Picker title';

let androidDialog;

/** Replaces only Android's native module, so that the library's JavaScript runs. */
function mockAndroidModule() {
    return {
        open: (options) => new Promise((close) => (androidDialog = { options, close })),
        dismiss: async () => true,
    };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
    mockAndroidModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
    mockAndroidModule(),
);
jest.mock(
    '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
    () => ({}),
);
jest.mock(
    '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
    () => ({}),
);

const getIosPicker = () => screen.getAllByLabelText(TITLE).find((element) => element.props.date);

/** Acts as the user of each platform's native picker, which works in the phone's time zone. */
const nativePicker = Platform.select({
    android: {
        getDate: () => new Date(androidDialog.options.value),
        getMinDate: () => new Date(androidDialog.options.minimumDate),
        confirmDate: (date) =>
            act(() => androidDialog.close({ action: 'dateSetAction', timestamp: date.getTime() })),
        cancelSelection: () => act(() => androidDialog.close({ action: 'dismissedAction' })),
    },
    ios: {
        getDate: () => new Date(getIosPicker().props.date),
        getMinDate: () => new Date(getIosPicker().props.minimumDate),
        async confirmDate(date) {
            await fireEvent(getIosPicker(), 'change', {
                nativeEvent: { timestamp: date.getTime() },
            });
            await pressButton('OK');
        },
        cancelSelection: () => pressButton('Cancel'),
    },
});

async function renderPicker(overrides) {
    const props = { title: TITLE, onConfirm: jest.fn(), onDismiss: jest.fn(), ...overrides };
    await renderWithProviders(<NativeDateTimePicker {...props} />);
    return props;
}

it('opens on the initial date and passes the minimum date', async () => {
    await renderPicker({ mode: 'date', initialValue: '2027-07-15', minDate: '2027-01-08' });

    expect(nativePicker.getDate().toDateString()).toBe('Thu Jul 15 2027');
    expect(nativePicker.getMinDate().toDateString()).toBe('Fri Jan 08 2027');
});

it('opens on the initial time', async () => {
    await renderPicker({ mode: 'time', initialValue: '02:30' });

    expect(nativePicker.getDate().toTimeString()).toMatch(/^02:30/);
});

it.each([
    ['date', '2027-07-15', new Date(2027, 9, 31, 23, 59), '2027-10-31'],
    ['date', '2027-07-15', new Date(2028, 0, 1, 0, 0), '2028-01-01'],
    ['time', '07:00', new Date(2026, 0, 14, 5, 5), '05:05'],
])('confirms the wall-clock %s that the user saw', async (mode, initialValue, date, expected) => {
    const { onConfirm } = await renderPicker({ mode, initialValue });

    await nativePicker.confirmDate(date);

    expect(onConfirm.mock.calls).toEqual([[expected]]);
});

it('confirms nothing when cancelled', async () => {
    const { onConfirm, onDismiss } = await renderPicker({ mode: 'time', initialValue: '07:00' });

    await nativePicker.cancelSelection();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
});

it.each([
    ['+14:00', -840],
    ['+05:45', -345],
    ['-11:00', 660],
])('reads the wall clock of a phone at UTC%s', (offset, timezoneOffsetMin) => {
    const date = new Date(`2027-07-15T00:30:00${offset}`);
    date.getTimezoneOffset = () => timezoneOffsetMin;

    expect(formatPickerValue('date', date)).toBe('2027-07-15');
    expect(formatPickerValue('time', date)).toBe('00:30');
});
