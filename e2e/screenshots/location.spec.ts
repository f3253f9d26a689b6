import { createStoredPlan } from '../../test/fixtures/storedPlan';
import { switchLocationScenario } from '../support/location';
import { tapMapPoint } from '../support/map';
import { test } from '../support/test';

const SCENARIOS = [
    'denied',
    'services-off',
    'waiting',
    'far',
    'approximate',
    'inaccurate',
    'stale',
    'granted',
];

const START_POSITIONS = {
    chained: 'swinica',
    'off-trail': '49.2385,20.0205',
    'no-trail': '49.10,19.70',
};

test('location states', async ({ app }) => {
    await app.open();
    for (const location of SCENARIOS) {
        await switchLocationScenario(app, { location });
        await app.captureScreenshot(`location-${location}`);
    }
});

test('routes from a position', async ({ app }) => {
    await app.open();
    for (const [name, position] of Object.entries(START_POSITIONS)) {
        await switchLocationScenario(app, { position });
        await app.pressButton(app.t('hike.fromHere.button'));
        await app.captureScreenshot(`from-position-${name}`);
        await app.pressDeviceBack();
    }
});

test('with a sheet and in planning mode', async ({ app, page }) => {
    await app.open({ stored: { plan: createStoredPlan(['kuznice', 'zawrat']) } });
    await switchLocationScenario(app, { location: 'granted' });
    await app.captureScreenshot('location-planning');

    await tapMapPoint(page, 'murowaniec', { zoom: 13, isLongPress: true });
    await app.captureScreenshot('location-sheet');
});
