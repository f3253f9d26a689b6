import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createSavedRoute, createSavedRoutes } from '../../../../test/fixtures/savedRoutes';
import { createStoredPlan } from '../../../../test/fixtures/storedPlan';
import { renderWithProviders } from '../../../../test/support/renderApp';
import { getNameField, typeRouteName } from '../../../../test/support/savedRouteActions';
import { readStoredRoutes } from '../../../../test/support/savedRoutes';
import { pressButton } from '../../../../test/support/userActions';
import { SaveRouteDialog } from './SaveRouteDialog';

const POINT_IDS = ['kuznice', 'zawrat'];
const OPENED_ROUTE = createSavedRoute(1);

async function renderDialog({ routes = [], savedRouteId = null } = {}) {
    const plan = { ...createStoredPlan(POINT_IDS), savedRouteId };
    const services = createFakeServices({ stored: { routes, plan } });
    const onDismiss = jest.fn();
    await renderWithProviders(<SaveRouteDialog onDismiss={onDismiss} />, { services });
    return { services, onDismiss };
}

describe('new route', () => {
    it('prefills the name from the ends', async () => {
        await renderDialog();

        expect(getNameField()).toHaveDisplayValue('Kuźnice – Zawrat');
    });

    it('saves the trimmed name on the return key and closes', async () => {
        const { services, onDismiss } = await renderDialog();
        await typeRouteName('  Sunday ');

        await fireEvent(getNameField(), 'submitEditing');

        expect(readStoredRoutes(services)).toMatchObject([{ name: 'Sunday' }]);
        expect(onDismiss).toHaveBeenCalled();
    });

    it('stores one route after a double tap', async () => {
        const { services } = await renderDialog();

        await pressButton('Save');
        await pressButton('Save');

        expect(readStoredRoutes(services)).toHaveLength(1);
    });

    it.each([
        ['Enter a name', '   '],
        ['Use at most 60 characters', 'a'.repeat(61)],
    ])('shows "%s" and stores nothing', async (message, name) => {
        const { services } = await renderDialog();
        await typeRouteName(name);

        await pressButton('Save');

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(readStoredRoutes(services)).toEqual([]);
    });

    it('stays open with the typed name after a failed write', async () => {
        const { services, onDismiss } = await renderDialog();
        services.keyValueStore.isFull = true;
        await typeRouteName('Sunday');

        await pressButton('Save');

        expect(screen.getByText('Not saved')).toBeOnTheScreen();
        expect(getNameField()).toHaveDisplayValue('Sunday');
        expect(onDismiss).not.toHaveBeenCalled();
    });

    it('names the limit when 500 routes are stored', async () => {
        await renderDialog({ routes: createSavedRoutes(500) });

        await pressButton('Save');

        expect(screen.getByText(/at most 500 routes/)).toBeOnTheScreen();
    });
});

describe('opened route', () => {
    const openedRouteOptions = { routes: [OPENED_ROUTE], savedRouteId: OPENED_ROUTE.id };

    it('overwrites the route on "Update"', async () => {
        const { services } = await renderDialog(openedRouteOptions);

        await pressButton('Update');

        expect(readStoredRoutes(services)).toMatchObject([
            { id: OPENED_ROUTE.id, name: OPENED_ROUTE.name, pointIds: POINT_IDS },
        ]);
    });

    it('keeps the route on "Save as new"', async () => {
        const { services } = await renderDialog(openedRouteOptions);

        await pressButton('Save as new');

        expect(readStoredRoutes(services)).toMatchObject([OPENED_ROUTE, { pointIds: POINT_IDS }]);
    });

    it('offers no "Update" once the route is deleted', async () => {
        await renderDialog({ savedRouteId: OPENED_ROUTE.id });

        expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
    });
});
