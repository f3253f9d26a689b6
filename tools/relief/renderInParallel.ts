import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { groups } from 'd3-array';

import type { EncodedTile } from './encodeTiles';
import type { RenderJob } from './renderWorker';

/** Each worker holds its own copy of the sources and needs almost 1 GB of memory. */
const MAX_WORKER_COUNT = 4;

function runWorker(job: RenderJob): Promise<EncodedTile[]> {
    return new Promise((resolve, reject) => {
        const worker = fork(require.resolve('./renderWorker'), { serialization: 'advanced' });
        worker.once('message', (tiles: EncodedTile[]) => {
            resolve(tiles);
            worker.disconnect();
        });
        worker.once('error', reject);
        worker.once('exit', (exitCode, signal) => {
            reject(new Error(`A render worker exited with ${signal ?? `code ${exitCode}`}.`));
        });
        worker.send(job);
    });
}

/** Distributes the metatiles of `job` over child processes, round-robin. */
export async function renderInParallel(job: RenderJob): Promise<EncodedTile[]> {
    const workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism());
    const partitions = groups(job.metatiles, (_, index) => index % workerCount);
    const results = partitions.map(([, metatiles]) => runWorker({ ...job, metatiles }));
    return (await Promise.all(results)).flat();
}
