import type { TrailNetwork } from '../domain/network/types';
import type { RootState } from './types';

export function selectNetwork(state: RootState): TrailNetwork {
    return state.network;
}
