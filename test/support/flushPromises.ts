import { setImmediate } from 'node:timers/promises';

/** Works with real and with fake timers, because Jest does not replace `node:timers`. */
export function flushPromises() {
    return setImmediate();
}
