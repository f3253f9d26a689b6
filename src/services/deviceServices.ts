import AsyncStorage from '@react-native-async-storage/async-storage';

import { JsonStorage } from '../storage/JsonStorage';
import { deviceAppLifecycle } from './appLifecycle';
import { deviceBackButton } from './backButton';
import { deviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker';
import { createDeviceFeedbackGateway } from './feedback/deviceFeedbackGateway';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location/deviceLocation';
import { NativeMapView } from './map/NativeMapView';
import { DeviceReliefTileStore } from './reliefTiles/DeviceReliefTileStore';
import type { Services } from './services';
import { deviceSystem } from './system';

export function createDeviceServices(): Services {
    return {
        DateTimePicker: NativeDateTimePicker,
        MapView: NativeMapView,
        appLifecycle: deviceAppLifecycle,
        backButton: deviceBackButton,
        clock: deviceClock,
        connectivity: createDeviceConnectivity(),
        feedbackGateway: createDeviceFeedbackGateway(),
        files: deviceFiles,
        haptics: deviceHaptics,
        location: deviceLocation,
        reliefTiles: new DeviceReliefTileStore(),
        storage: new JsonStorage(AsyncStorage),
        system: deviceSystem,
    };
}
