import { Asset } from 'expo-asset';

import manifest from '../../../assets/map/relief-manifest.json';
import archiveModule from '../../../assets/map/relief-tiles.zip';
import type { ReliefManifest } from '../../domain/relief/manifest';

export interface ReliefArchive {
    asset: Asset;
    manifest: ReliefManifest;
}

export function getBundledReliefArchive(): ReliefArchive {
    return { asset: Asset.fromModule(archiveModule), manifest };
}
