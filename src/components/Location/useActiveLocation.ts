import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { locationActivated } from '../../store/location/locationSlice';

/** Starts watching the position if the permission is already granted. It never prompts. */
export function useActiveLocation(): void {
    const dispatch = useAppDispatch();
    useEffect(() => void dispatch(locationActivated()), [dispatch]);
}
