/** The name of a `CustomEvent` on the app's window, whose `detail` is a `SimulationCommand`. */
export const SIMULATION_EVENT = 'limba:simulate-location';
/** Dispatched on the app's window when a `walk` command has reached its end. */
export const WALK_END_EVENT = 'limba:simulated-walk-end';

export type SimulationCommand =
    /** Walks the route of the hike, or else the planned route, to `toFraction` of its length. */
    | { type: 'walk'; toFraction?: number; metersPerSecond?: number }
    | { type: 'pause' }
    /** Acts as the URL parameters `location` and `position` do. */
    | { type: 'scenario'; parameters: Record<string, string> }
    /** Stops walking and moves the position by the given distances. */
    | { type: 'shift'; northM: number; eastM: number };
