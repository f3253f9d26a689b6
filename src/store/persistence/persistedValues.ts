import { persistedFeedback } from '../feedback/persistedFeedback';
import { persistedHike } from '../hike/persistedHike';
import { persistedPlan } from '../planning/persistedPlan';
import { persistedRecentPoints } from '../recentPoints/persistedRecentPoints';
import { persistedRoutes } from '../savedRoutes/persistedRoutes';
import { persistedSettings } from '../settings/persistedSettings';
import type { PersistedValue } from './persistedValue';

export const PERSISTED_VALUES: PersistedValue<unknown>[] = [
    persistedSettings,
    persistedPlan,
    persistedRoutes,
    persistedRecentPoints,
    persistedHike,
    persistedFeedback,
];
