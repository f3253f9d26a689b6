import type { LatLon } from '../../src/domain/geo/geometry';
import type { LocationAccess } from '../../src/domain/location/locationFix';
import type { Clock } from '../../src/services/clock';
import type {
    LocationListener,
    LocationService,
} from '../../src/services/location/locationService';
import type { Unsubscribe } from '../../src/services/subscription';
import { createBrowserLocation } from './browserLocation';
import { DEFAULT_SCENARIO, type LocationScenario, parseScenario } from './locationScenarios';
import { RouteWalker } from './RouteWalker';
import { shiftPosition } from './shiftPosition';
import { SIMULATION_EVENT, type SimulationCommand } from './simulationCommand';

const FIX_INTERVAL_MS = 1000;

/** Uses the browser's geolocation until a URL parameter or a command starts a simulation. */
export class PreviewLocationService implements LocationService {
    private readonly browserLocation: LocationService;
    private readonly walker: RouteWalker;
    private readonly listeners = new Set<LocationListener>();
    private scenario: LocationScenario | null;

    constructor(
        urlParameters: URLSearchParams,
        private readonly clock: Clock,
    ) {
        this.browserLocation = createBrowserLocation(clock);
        this.walker = new RouteWalker(clock, (position) => this.setPosition(position));
        this.scenario = parseScenario(urlParameters);
        window.setInterval(() => this.emitSimulatedFix(), FIX_INTERVAL_MS);
        window.addEventListener(SIMULATION_EVENT, (event) =>
            this.runCommand((event as CustomEvent<SimulationCommand>).detail),
        );
    }

    async checkAccess(): Promise<LocationAccess> {
        return this.scenario?.access ?? this.browserLocation.checkAccess();
    }

    async requestAccess(): Promise<LocationAccess> {
        if (this.scenario?.access === 'undetermined') {
            this.scenario.access = 'precise';
        }
        return this.scenario?.access ?? this.browserLocation.requestAccess();
    }

    subscribe(listener: LocationListener): Unsubscribe {
        this.listeners.add(listener);
        queueMicrotask(() => this.emitSimulatedFix());
        const unsubscribeFromBrowser = this.scenario
            ? undefined
            : this.browserLocation.subscribe({
                  onFix: (fix) => !this.scenario && listener.onFix(fix),
                  onError: listener.onError,
              });
        return () => {
            this.listeners.delete(listener);
            unsubscribeFromBrowser?.();
        };
    }

    openServiceSettings(): Promise<unknown> {
        return this.browserLocation.openServiceSettings();
    }

    private runCommand(command: SimulationCommand): void {
        this.walker.stopWalking();
        if (command.type === 'walk') {
            void this.walker.startWalking(command.toFraction, command.metersPerSecond);
        } else if (command.type === 'scenario') {
            this.scenario = parseScenario(new URLSearchParams(command.parameters));
            this.emitSimulatedFix();
        } else if (command.type === 'shift' && this.scenario?.position) {
            this.setPosition(shiftPosition(this.scenario.position, command.northM, command.eastM));
        }
    }

    private setPosition(position: LatLon): void {
        this.scenario = { ...(this.scenario ?? DEFAULT_SCENARIO), position };
        this.emitSimulatedFix();
    }

    private emitSimulatedFix(): void {
        if (!this.scenario?.position) {
            return;
        }
        const { position, accuracyM, fixAgeMs } = this.scenario;
        const timestampMs = this.clock.getNowMs() - fixAgeMs;
        const fix = {
            lat: position.lat,
            lon: position.lon,
            accuracyM,
            altitudeM: null,
            timestampMs,
        };
        this.listeners.forEach((listener) => listener.onFix(fix));
    }
}
