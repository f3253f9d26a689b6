import type { ComponentType } from 'react';

import type { JsonStorage } from '../storage/JsonStorage';
import type { AppLifecycle } from './appLifecycle';
import type { BackButton } from './backButton';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePicker';
import type { FeedbackGateway } from './feedback/feedbackGateway';
import type { FileService } from './files';
import type { Haptics } from './haptics';
import type { LocationService } from './location/locationService';
import type { MapViewProps } from './map/mapView';
import type { ReliefTileStore } from './reliefTiles/reliefTileStore';
import type { SystemService } from './system';

/** Every device capability that the app uses. The entry point injects them. */
export interface Services {
    DateTimePicker: ComponentType<DateTimePickerProps>;
    MapView: ComponentType<MapViewProps>;
    appLifecycle: AppLifecycle;
    backButton: BackButton;
    clock: Clock;
    connectivity: Connectivity;
    feedbackGateway: FeedbackGateway;
    files: FileService;
    haptics: Haptics;
    location: LocationService;
    reliefTiles: ReliefTileStore;
    storage: JsonStorage;
    system: SystemService;
}
