import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTatraDate } from '../../src/domain/calendar/tatraTime';
import { resolveTripDate } from '../../src/domain/calendar/tripDate';
import { createHikeRoute } from '../../src/domain/hike/hikePath';
import { getMatchedDistanceM } from '../../src/domain/hike/hikeProgress';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { computeRoute } from '../../src/domain/routing/computeRoute';
import type { ComputedRoute } from '../../src/domain/routing/types';
import { hikeEntry } from '../../src/storage/hikeEntry';
import { JsonStorage } from '../../src/storage/JsonStorage';
import { planEntry } from '../../src/storage/planEntry';
import { settingsEntry } from '../../src/storage/settingsEntry';

interface CurrentRoute {
    route: ComputedRoute;
    /** The stored progress of a hike, or 0 for a plan. */
    startDistanceM: number;
}

/** Reads the hike, or else the plan, from storage, so that the app needs no simulation hook. */
export async function readCurrentRoute(nowMs: number): Promise<CurrentRoute | null> {
    const network = loadBundledNetwork();
    const storage = new JsonStorage(AsyncStorage);
    const { value: hike } = await storage.readValue(hikeEntry);
    if (hike) {
        const route = createHikeRoute(network, hike.path, { tripDate: getTatraDate(nowMs) });
        return { route, startDistanceM: getMatchedDistanceM(hike.checkpoint) };
    }
    const { value: plan } = await storage.readValue(planEntry);
    const { value: settings } = await storage.readValue(settingsEntry);
    if (!plan || plan.pointIds.length < 2) {
        return null;
    }
    const tripDate = resolveTripDate(plan.options.tripDate, getTatraDate(nowMs));
    const options = { ...plan.options, goal: settings.goal, tripDate };
    const result = computeRoute(network, plan.pointIds, options);
    return result.status === 'found' ? { route: result.route, startDistanceM: 0 } : null;
}
