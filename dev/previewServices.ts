import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAppLifecycle } from '../src/services/appLifecycle';
import { type Clock, deviceClock } from '../src/services/clock';
import type { Services } from '../src/services/services';
import { JsonStorage } from '../src/storage/JsonStorage';
import { createBrowserBackButton } from './browserBackButton';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserSystem } from './browserSystem';
import { PreviewLocationService } from './location/PreviewLocationService';
import { LeafletMapView } from './map/LeafletMapView';
import { createPreviewFeedbackGateway } from './previewFeedbackGateway';
import { BrowserReliefTileStore } from './relief/BrowserReliefTileStore';

function createShiftedClock(startTime: string): Clock {
    const offsetMs = Date.parse(startTime) - Date.now();
    if (Number.isNaN(offsetMs)) {
        throw new Error(`URL parameter "now" must be an ISO 8601 time, but is "${startTime}"`);
    }
    return { getNowMs: () => Date.now() + offsetMs };
}

/** The URL parameter `now` sets the time at which the app's clock starts. */
export function createPreviewServices(urlParameters: URLSearchParams): Services {
    const startTime = urlParameters.get('now');
    const clock = startTime ? createShiftedClock(startTime) : deviceClock;
    return {
        DateTimePicker: BrowserDateTimePicker,
        MapView: LeafletMapView,
        appLifecycle: deviceAppLifecycle,
        backButton: createBrowserBackButton(),
        clock,
        connectivity: browserConnectivity,
        feedbackGateway: createPreviewFeedbackGateway(urlParameters),
        files: browserFiles,
        haptics: { playSelection() {}, playWarning() {} },
        location: new PreviewLocationService(urlParameters, clock),
        reliefTiles: new BrowserReliefTileStore(),
        storage: new JsonStorage(AsyncStorage),
        system: browserSystem,
    };
}
