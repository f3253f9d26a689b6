import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Controls/Button';
import { type ChoiceProps, PillGroup } from '../../components/Controls/PillGroup';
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
    const { t } = useTranslation();

    function chooseValue(value: Value): void {
        onDismiss();
        onChange(value);
    }

    return (
        <Dialog
            title={choiceProps.label}
            message={message}
            actions={
                <Button label={t('common.action.cancel')} variant="tonal" onPress={onDismiss} />
            }
            onDismiss={onDismiss}
        >
            <PillGroup {...choiceProps} onChange={chooseValue} />
        </Dialog>
    );
}
