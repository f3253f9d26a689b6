import type { ReactElement } from 'react';

import { type ChoiceProps, PillGroup } from '../../components/Controls/PillGroup';
import { CancelButton } from '../../components/Dialog/CancelButton';
import { Dialog } from '../../components/Dialog/Dialog';

interface ChoiceDialogProps<Value> extends ChoiceProps<Value> {
    message?: string;
    onDismiss(): void;
}

/** Closes as soon as an option is chosen. */
export function ChoiceDialog<Value>({
    message,
    onChange,
    onDismiss,
    ...choiceProps
}: ChoiceDialogProps<Value>): ReactElement {
    function chooseValue(value: Value): void {
        onDismiss();
        onChange(value);
    }

    return (
        <Dialog
            title={choiceProps.label}
            message={message}
            actions={<CancelButton onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            <PillGroup {...choiceProps} onChange={chooseValue} />
        </Dialog>
    );
}
