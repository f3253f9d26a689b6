import { JsonStorage } from '../../src/storage/JsonStorage';
import { serializeStoredValues } from '../fixtures/storedValues';
import { FakeClock, SUMMER_MORNING } from './FakeClock';
import { FakeFeedbackGateway } from './FakeFeedbackGateway';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationService } from './FakeLocationService';
import { FakeReliefTileStore } from './FakeReliefTileStore';
import { FakeConnectivity, FakeSignal } from './FakeSignal';

/** The services that the store uses. `keyValueStore` is the device storage behind `storage`. */
export function createFakeServices({
    now = SUMMER_MORNING,
    isOnline = true,
    languageCode = 'en',
    stored = {},
} = {}) {
    const keyValueStore = new FakeKeyValueStore(serializeStoredValues(stored));
    let uuidCount = 0;
    return {
        keyValueStore,
        appLifecycle: new FakeSignal(true),
        clock: new FakeClock(now),
        connectivity: new FakeConnectivity(isOnline),
        feedbackGateway: new FakeFeedbackGateway(),
        files: {
            shareFile: jest.fn().mockResolvedValue(undefined),
            pickFile: jest.fn().mockResolvedValue(null),
        },
        haptics: { playSelection: jest.fn(), playWarning: jest.fn() },
        location: new FakeLocationService(),
        reliefTiles: new FakeReliefTileStore(),
        storage: new JsonStorage(keyValueStore),
        system: {
            appVersion: '1.0.0',
            getLanguageCodes: () => [languageCode],
            getAccessibleTimeoutMs: async (timeoutMs: number) => timeoutMs,
            announceText: jest.fn(),
            createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
            openUrl: jest.fn().mockResolvedValue(undefined),
            openAppSettings: jest.fn().mockResolvedValue(undefined),
            copyText: jest.fn().mockResolvedValue(undefined),
            shareText: jest.fn().mockResolvedValue(undefined),
        },
    };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
