import { getTatraDate } from '../../domain/calendar/tatraTime';
import { chooseLanguage } from '../../domain/language';
import { combineSubscriptions } from '../../services/subscription';
import type { AppThunk } from '../types';
import type { Watcher } from '../watchState';
import { environmentChanged } from './environmentSlice';

const REFRESH_INTERVAL_MS = 30_000;

export function refreshEnvironment(): AppThunk {
    return (dispatch, _getState, { clock, system }) => {
        const nowMs = clock.getNowMs();
        const deviceLanguage = chooseLanguage(system.getLanguageCodes());
        dispatch(environmentChanged({ nowMs, today: getTatraDate(nowMs), deviceLanguage }));
    };
}

export const watchEnvironment: Watcher = ({ dispatch }, { appLifecycle, connectivity }) => {
    const subscriptions = [
        connectivity.subscribe((isOnline) => dispatch(environmentChanged({ isOnline }))),
        appLifecycle.subscribe((isForeground) => {
            dispatch(refreshEnvironment());
            dispatch(environmentChanged({ isForeground }));
        }),
    ];
    const refreshTimer = setInterval(() => dispatch(refreshEnvironment()), REFRESH_INTERVAL_MS);
    return combineSubscriptions([...subscriptions, () => clearInterval(refreshTimer)]);
};
