export interface Clock {
    /** Milliseconds since the Unix epoch. */
    getNowMs(): number;
}

export const deviceClock: Clock = { getNowMs: () => Date.now() };
