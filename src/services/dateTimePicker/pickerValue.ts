import { MINUTE_MS } from '../../domain/calendar/tatraTime';
import type { DateTimePickerProps } from './dateTimePicker';

// The native pickers work in the phone's time zone, so values pass as local wall-clock dates.
// The `timeZoneName` prop is no substitute: Android still applies `minimumDate` in the phone's zone.

type PickerMode = DateTimePickerProps['mode'];

/** No time zone changed its offset on this day, so each `HH:MM` exists exactly once. */
const TIME_MODE_DATE = '2026-01-14';

export function parsePickerValue(mode: PickerMode, value: string): Date {
    return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_MODE_DATE}T${value}:00`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
    const wallClock = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString();
    return mode === 'date' ? wallClock.slice(0, 10) : wallClock.slice(11, 16);
}
