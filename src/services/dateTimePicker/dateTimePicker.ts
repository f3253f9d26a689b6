/** The picker is open while mounted. Its values are wall-clock strings, with no time zone. */
export interface DateTimePickerProps {
    mode: 'date' | 'time';
    title: string;
    /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode. */
    initialValue: string;
    /** The earliest `YYYY-MM-DD` date that can be picked. */
    minDate?: string;
    onConfirm(value: string): void;
    onDismiss(): void;
}
