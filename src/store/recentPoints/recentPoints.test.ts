import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { flushPromises } from '../../../test/support/flushPromises';
import { startStore } from '../../../test/support/startStore';
import { openSearchResult } from './openSearchResult';
import {
    MAX_RECENT_POINT_COUNT,
    recentPointsCleared,
    selectRecentPointIds,
} from './recentPointsSlice';

const POINT_IDS = [...'abcdefghij'];
const NETWORK = createNetwork(
    [],
    POINT_IDS.map((pointId) => createPoint(pointId)),
);

async function openResults(pointIds) {
    const { store, services } = await startStore({ network: NETWORK });
    pointIds.forEach((pointId) => store.dispatch(openSearchResult(createPoint(pointId))));
    return { store, services };
}

async function getIdsAfterRestart(services, network = NETWORK) {
    await flushPromises();
    const { store } = await startStore({ services, network });
    return selectRecentPointIds(store.getState());
}

it('moves a reopened point to the front', async () => {
    const { store } = await openResults(['a', 'b', 'c', 'a']);

    expect(selectRecentPointIds(store.getState())).toEqual(['a', 'c', 'b']);
});

it('drops the oldest points above the limit', async () => {
    const { store } = await openResults(POINT_IDS);

    expect(selectRecentPointIds(store.getState())).toEqual(
        POINT_IDS.slice(-MAX_RECENT_POINT_COUNT).reverse(),
    );
});

it('keeps recent points across a restart', async () => {
    const { services } = await openResults(['a', 'b']);

    expect(await getIdsAfterRestart(services)).toEqual(['b', 'a']);
});

it('stays cleared after a restart', async () => {
    const { store, services } = await openResults(['a']);

    store.dispatch(recentPointsCleared());

    expect(await getIdsAfterRestart(services)).toEqual([]);
});

it('drops a stored id that the network lacks', async () => {
    const { services } = await openResults(['a', 'b']);

    expect(await getIdsAfterRestart(services, createNetwork([], [createPoint('a')]))).toEqual([
        'a',
    ]);
});
