import type { LatLon } from '../../src/domain/geo/geometry';
import { getRoutePosition } from '../../src/domain/profile/routePosition';
import type { Clock } from '../../src/services/clock';
import { readCurrentRoute } from './readCurrentRoute';
import { WALK_END_EVENT } from './simulationCommand';

const STEP_LENGTH_M = 25;
const DEFAULT_METERS_PER_SECOND = 75;

/** Moves a position along the current route. */
export class RouteWalker {
    private routeKey = '';
    private distanceM = 0;
    private stepTimer: number | undefined;

    constructor(
        private readonly clock: Clock,
        private readonly onMove: (position: LatLon) => void,
    ) {}

    /** Continues from the last position if the route is unchanged. Does nothing without a route. */
    async startWalking(toFraction = 1, metersPerSecond = DEFAULT_METERS_PER_SECOND): Promise<void> {
        const currentRoute = await readCurrentRoute(this.clock.getNowMs());
        this.stopWalking();
        if (!currentRoute) {
            return;
        }
        const { legs, steps, totals } = currentRoute.route;
        const routeKey = JSON.stringify([legs, totals.distanceM]);
        if (routeKey !== this.routeKey || this.distanceM >= totals.distanceM) {
            this.routeKey = routeKey;
            this.distanceM = currentRoute.startDistanceM;
        }
        const endDistanceM = toFraction * totals.distanceM;
        this.stepTimer = window.setInterval(
            () => {
                this.distanceM = Math.min(this.distanceM + STEP_LENGTH_M, endDistanceM);
                this.onMove(getRoutePosition(steps, this.distanceM));
                if (this.distanceM === endDistanceM) {
                    this.stopWalking();
                    window.dispatchEvent(new Event(WALK_END_EVENT));
                }
            },
            (1000 * STEP_LENGTH_M) / metersPerSecond,
        );
    }

    stopWalking(): void {
        window.clearInterval(this.stepTimer);
    }
}
