import type { TrailNetwork } from './types';

/** Tests validate the asset, so it is not validated again at start-up. */
export function loadBundledNetwork(): TrailNetwork {
    // With `import`, TypeScript would infer a type from the whole 2 MB file.
    return require('../../../assets/data/trail-network.json');
}
