import { screen } from '@testing-library/react-native';

import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';
import { createFakeServices } from '../fakes/createFakeServices';
import { getMap, getMapLines } from '../fakes/FakeMapView';
import { getMapWaypointIds, getSummaryFigures } from '../support/planning';
import { renderApp } from '../support/renderApp';
import { getResultLabels, openPointBySearch, typeQuery } from '../support/search';
import { chooseOption, openSidePanel, pressButton } from '../support/userActions';

const TILE_NOTE = 'Map background unavailable offline';

async function chooseSidePanelOption(name: string) {
    await openSidePanel();
    await chooseOption(name);
}

it('10. finds a peak and plans a route in airplane mode, without a touch on the map', async () => {
    await renderApp(createFakeServices({ isOnline: false }));

    await openPointBySearch('Kuźnice');
    await pressButton('Start route here');
    await openPointBySearch('Giewont');
    await pressButton('Add to route');

    expect(getMapWaypointIds()).toEqual(['kuznice', 'giewont']);
    expect(getMapLines('route')).not.toEqual([]);
    expect(getSummaryFigures().timeMin).toBeGreaterThan(0);
});

it('10. shows the tile note in airplane mode only when tiles are missing', async () => {
    await renderApp(createFakeServices({ isOnline: false }));
    expect(screen.queryByText(TILE_NOTE)).toBeNull();

    await chooseSidePanelOption('Satellite');

    expect(screen.getByText(TILE_NOTE)).toBeOnTheScreen();
    expect(getMapLines('trails')).not.toEqual([]);
});

it('11. lists the peak and no pass for a name typed without diacritics in peaks mode', async () => {
    await renderApp();
    await typeQuery('swinic');
    expect(getResultLabels()).toContainEqual(expect.stringMatching(/^Świnicka Przełęcz, Pass/));
    await pressButton('Close search');

    await chooseSidePanelOption('Peaks');
    await typeQuery('swinic');

    expect(getResultLabels()[0]).toMatch(/^Świnica, Peak, \d{4} m/);
    expect(getResultLabels().filter((label) => !label.includes(', Peak, '))).toEqual([]);
});

it('centres the map on a result and opens its sheet', async () => {
    await renderApp();
    const { lat, lon } = getPoint(loadBundledNetwork(), 'wolowiec');

    await openPointBySearch('Wołowiec');

    expect(screen.getByRole('heading', { name: 'Wołowiec' })).toBeOnTheScreen();
    expect(getMap().camera.center).toEqual({
        lat: expect.closeTo(lat, 1),
        lon: expect.closeTo(lon, 4),
    });
});
