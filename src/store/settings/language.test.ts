import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/support/startStore';
import { i18n } from '../../i18n/i18n';
import { settingsChanged } from './settingsSlice';

it.each([
    ['pl', 'pl'],
    ['sk', 'sk'],
    ['de', 'en'],
])('maps the device language %s to the interface language %s', async (languageCode, expected) => {
    await startStore({ services: createFakeServices({ languageCode }) });

    expect(i18n.language).toBe(expected);
});

it('prefers the language setting to the device language', async () => {
    const { store } = await startStore({ services: createFakeServices({ languageCode: 'pl' }) });

    store.dispatch(settingsChanged({ language: 'sk' }));

    expect(i18n.language).toBe('sk');
});
