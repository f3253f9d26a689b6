import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { type SavedRoute, savedRouteSchema } from '../../domain/savedRoutes/savedRoute';
import { useAppDispatch } from '../../store/hooks';
import type { RouteWriteError, RouteWriteThunk } from '../../store/savedRoutes/updateSavedRoutes';

const resolver = zodResolver(savedRouteSchema.pick({ name: true }));

export interface RouteNameForm {
    control: Control<Pick<SavedRoute, 'name'>>;
    isSubmitting: boolean;
    writeError: RouteWriteError | null;
    /** Validates the name and dispatches the thunk that `createWrite` returns for it. */
    submitName(createWrite: (name: string) => RouteWriteThunk): void;
}

/** `onStored` is called only after a successful write. Otherwise the form keeps the typed name. */
export function useRouteNameForm(defaultName: string, onStored: () => void): RouteNameForm {
    const dispatch = useAppDispatch();
    const [writeError, setWriteError] = useState<RouteWriteError | null>(null);
    const { control, formState, handleSubmit } = useForm({
        resolver,
        defaultValues: { name: defaultName },
    });

    return {
        control,
        isSubmitting: formState.isSubmitting,
        writeError,
        submitName(createWrite) {
            void handleSubmit(async ({ name }) => {
                setWriteError(null);
                const error = await dispatch(createWrite(name));
                if (error) {
                    setWriteError(error);
                } else {
                    onStored();
                }
            })();
        },
    };
}
