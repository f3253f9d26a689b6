import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/support/startStore';
import { selectIsOnline, selectToday } from './environmentSlice';

it('updates the date when the app returns to the foreground after midnight', async () => {
    const services = createFakeServices({ now: '2027-05-31T23:00:00+02:00' });
    const { store } = await startStore({ services });
    services.appLifecycle.setValue(false);

    services.clock.nowMs = Date.parse('2027-06-01T00:30:00+02:00');
    services.appLifecycle.setValue(true);

    expect(selectToday(store.getState())).toBe('2027-06-01');
});

it('records a lost connection', async () => {
    const { store, services } = await startStore();

    services.connectivity.setValue(false);

    expect(selectIsOnline(store.getState())).toBe(false);
});
