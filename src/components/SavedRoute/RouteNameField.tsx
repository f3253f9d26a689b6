import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_ROUTE_NAME_LENGTH } from '../../domain/savedRoutes/savedRoute';
import { TextField } from '../Controls/TextField';
import { RouteWriteNotice } from './RouteWriteNotice';
import type { RouteNameForm } from './useRouteNameForm';

interface RouteNameFieldProps {
    form: RouteNameForm;
    autoFocus?: boolean;
    /** Called for the keyboard's return key. */
    onSubmit?(): void;
}

export function RouteNameField({ form, autoFocus, onSubmit }: RouteNameFieldProps): ReactElement {
    const { t } = useTranslation();
    const {
        field: { value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control: form.control, name: 'name' });
    const errorMessage =
        error?.type === 'too_big'
            ? t('common.textTooLong', { limit: MAX_ROUTE_NAME_LENGTH })
            : t('savedRoutes.name.blank');

    return (
        <>
            <TextField
                label={t('savedRoutes.name.label')}
                value={value}
                error={error && errorMessage}
                counter={`${[...value.trim()].length} / ${MAX_ROUTE_NAME_LENGTH}`}
                autoFocus={autoFocus}
                selectTextOnFocus
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={onChange}
                onBlur={onBlur}
                onSubmitEditing={onSubmit}
            />
            {form.writeError && <RouteWriteNotice error={form.writeError} />}
        </>
    );
}
