import type { Clock } from '../../src/services/clock';

export const SUMMER_MORNING = '2027-07-15T08:00:00+02:00';
export const WINTER_MORNING = '2027-01-08T08:00:00+01:00';

export class FakeClock implements Clock {
    nowMs: number;

    constructor(isoTime: string) {
        this.nowMs = Date.parse(isoTime);
    }

    getNowMs() {
        return this.nowMs;
    }
}
