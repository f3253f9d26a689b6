import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { FakeMapView } from '../../../test/fakes/FakeMapView';
import { createStoredHike } from '../../../test/fixtures/storedHike';
import { createStoredPlan } from '../../../test/fixtures/storedPlan';
import { renderApp, restartApp } from '../../../test/support/renderApp';
import { openSidePanelLink, pressButton } from '../../../test/support/userActions';
import { Dialog } from '../../components/Dialog/Dialog';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const POINT_IDS = ['kuznice', 'giewont'];
const PLAN = createStoredPlan(POINT_IDS);

function throwError(): never {
    throw new Error('simulated failure');
}

function FailingView() {
    return throwError();
}

function queryMap() {
    return screen.queryByRole('button', { name: 'Open side panel' });
}

beforeEach(() => {
    hideSplashScreen.mockClear();
    jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('render error', () => {
    it('returns to the map and not to the screen that failed', async () => {
        const services = await renderApp();
        Object.defineProperty(services.system, 'appVersion', { get: throwError });
        await openSidePanelLink('About data');

        await pressButton('Back to the map');

        expect(queryMap()).toBeOnTheScreen();
    });

    it('is caught in the content of a dialog', async () => {
        const MapView = () => <Dialog title="" actions={<FailingView />} onDismiss={jest.fn()} />;

        await renderApp({ ...createFakeServices(), MapView });

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    });

    it('leaves the rescue numbers available', async () => {
        const { system } = await renderApp({ ...createFakeServices(), MapView: FailingView });

        await pressButton(/601.100.300/);

        expect(system.openUrl).toHaveBeenCalledWith('tel:+48601100300');
    });
});

describe('stored route that fails to render', () => {
    function MapView(props) {
        const hasRoute = props.lineLayers.some((layer) => layer.id.startsWith('route:'));
        return hasRoute ? <FailingView /> : <FakeMapView {...props} />;
    }

    function renderWithStoredValue(entryName, value) {
        const services = createFakeServices({ stored: { [entryName]: value } });
        return renderApp({ ...services, MapView });
    }

    it('cannot be closed before a retry has failed', async () => {
        await renderWithStoredValue('plan', PLAN);

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
        expect(screen.queryByText('Close the route')).toBeNull();
    });

    it.each([
        ['plan', PLAN],
        ['hike', { ...createStoredHike(POINT_IDS), suspendedDraft: PLAN }],
    ])('no longer blocks the map once the %s is closed', async (entryName, value) => {
        const services = await renderWithStoredValue(entryName, value);
        await pressButton('Back to the map');

        await pressButton('Close the route');
        expect(queryMap()).toBeOnTheScreen();

        await restartApp(services);
        expect(queryMap()).toBeOnTheScreen();
    });
});

describe('failed start-up', () => {
    function renderWithOneFailure() {
        const services = createFakeServices();
        jest.spyOn(services.connectivity, 'subscribe').mockImplementationOnce(throwError);
        return renderApp(services);
    }

    it('replaces the splash screen with the error screen', async () => {
        await renderWithOneFailure();

        expect(hideSplashScreen).toHaveBeenCalled();
        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    });

    it('opens the map after a successful retry', async () => {
        await renderWithOneFailure();

        await pressButton('Back to the map');

        expect(queryMap()).toBeOnTheScreen();
    });
});
