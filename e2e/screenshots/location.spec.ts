import { test } from '../support/test';

const SCENARIOS = [
    'granted',
    'denied',
    'services-off',
    'approximate',
    'waiting',
    'stale',
    'inaccurate',
    'far',
];

const START_POSITIONS = {
    chained: 'zawrat',
    'off-trail': '49.2385,20.0205',
    'no-trail': '49.10,19.70',
};

for (const location of SCENARIOS) {
    test(`location ${location}`, async ({ app }) => {
        await app.open({ urlParameters: { location } });
        await app.pressButton(app.t('location.button'));
        await app.captureScreenshot(`location-${location}`);
    });
}

for (const [name, position] of Object.entries(START_POSITIONS)) {
    test(`routes from a position: ${name}`, async ({ app }) => {
        await app.open({ urlParameters: { position } });
        await app.pressButton(app.t('location.button'));
        await app.pressButton(app.t('hike.fromHere.button'));
        await app.captureScreenshot(`from-position-${name}`);
    });
}
