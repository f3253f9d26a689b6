import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { WINTER_MORNING } from '../../../../test/fakes/FakeClock';
import {
    getMap,
    getMapLines,
    longPressMapPoint,
    panMap,
    pressEmptyMap,
    pressMapPoint,
    pressMapSection,
} from '../../../../test/fakes/FakeMapView';
import { renderWithProviders } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';
import { MAX_ZOOM, projectToScreen } from '../../../domain/map/camera';
import { CLOSE_BAND } from '../../../domain/map/zoomBands';
import { loadBundledNetwork } from '../../../domain/network/bundledNetwork';
import { getPoint } from '../../../domain/network/lookup';
import { InsufficientStorageError } from '../../../services/reliefTiles/reliefTileStore';
import {
    cameraRequested,
    featureSelected,
    selectionCleared,
    selectSelectedFeature,
} from '../../../store/map/mapSlice';
import { planningStarted } from '../../../store/planning/planningSlice';
import { installReliefTiles } from '../../../store/relief/installReliefTiles';
import { reliefInstallProgressed } from '../../../store/relief/reliefSlice';
import { settingsChanged } from '../../../store/settings/settingsSlice';
import { TrailMap } from './TrailMap';

const OFFLINE_NOTE = 'Map background unavailable offline';
const NO_SHEET = { top: 100, bottom: 0 };
const TALL_SHEET = { top: 100, bottom: 900 };
const network = loadBundledNetwork();
const rysy = getPoint(network, 'rysy');

async function renderTrailMap(services = createFakeServices()) {
    const { store } = await renderWithProviders(<TrailMap insets={NO_SHEET} />, { services });
    await act(() => store.dispatch(installReliefTiles()));
    return {
        dispatch: (action: { type: string }) => act(() => void store.dispatch(action)),
        getSelectedFeature: () => selectSelectedFeature(store.getState()),
    };
}

function isInFreeArea(pointId: string, insets: typeof NO_SHEET) {
    const { width, height } = getMap().size;
    const { x, y } = projectToScreen(getPoint(network, pointId), getMap());
    return x > 0 && x < width && y > insets.top && y < height - insets.bottom;
}

describe('presses', () => {
    it('select and highlight a section, until a press on empty map', async () => {
        const { getSelectedFeature } = await renderTrailMap();
        const [section] = network.sections;

        await pressMapSection(section.id);
        expect(getSelectedFeature()).toEqual({ type: 'section', sectionId: section.id });
        expect(getMapLines('selection')[0].vertices).toEqual(section.geometry);

        await pressEmptyMap();
        expect(getSelectedFeature()).toBeNull();
    });

    it('select a point by a long press in planning mode', async () => {
        const { dispatch, getSelectedFeature } = await renderTrailMap();
        await dispatch(planningStarted({}));

        await longPressMapPoint('rysy');

        expect(getSelectedFeature()).toEqual({ type: 'point', pointId: 'rysy' });
    });
});

describe('trail lines', () => {
    it('stay the same objects through pans and picks', async () => {
        const { dispatch } = await renderTrailMap();
        await dispatch(planningStarted({}));
        await pressMapPoint('palenica-bialczanska');
        const [trailLines, sharedLines] = [getMapLines('trails'), getMapLines('shared')];

        await pressMapPoint('rysy');

        expect(getMapLines('route')).not.toHaveLength(0);
        expect(getMapLines('trails') === trailLines).toBe(true);
        expect(getMapLines('shared') === sharedLines).toBe(true);
    });

    it('show shared markings only in the close band, and keep them through it', async () => {
        await renderTrailMap();
        expect(getMapLines('shared')).toHaveLength(0);
        await panMap(rysy, CLOSE_BAND.minZoom);
        const sharedLines = getMapLines('shared');

        await panMap(rysy, MAX_ZOOM);

        expect(sharedLines).not.toHaveLength(0);
        expect(getMapLines('shared') === sharedLines).toBe(true);
    });

    it('become solid when the trip date moves from January to July', async () => {
        const hasDashedLines = () => getMapLines('trails').some((line) => line.dashPattern);
        const { dispatch } = await renderTrailMap(createFakeServices({ now: WINTER_MORNING }));
        expect(hasDashedLines()).toBe(true);

        await dispatch(planningStarted({ options: { tripDate: '2027-07-15' } }));

        expect(hasDashedLines()).toBe(false);
    });
});

describe('camera', () => {
    it('fits an opened route again when its summary appears', async () => {
        const { dispatch } = await renderTrailMap();

        await dispatch(planningStarted({ pointIds: ['palenica-bialczanska', 'rysy'] }));
        await screen.rerender(<TrailMap insets={TALL_SHEET} />);

        expect(isInFreeArea('palenica-bialczanska', TALL_SHEET)).toBe(true);
        expect(isInFreeArea('rysy', TALL_SHEET)).toBe(true);
    });

    it('keeps its zoom while the user picks points', async () => {
        const { dispatch } = await renderTrailMap();
        await dispatch(planningStarted({ pointIds: ['palenica-bialczanska'] }));

        await pressMapPoint('rysy');
        await screen.rerender(<TrailMap insets={TALL_SHEET} />);

        expect(getMap().camera.zoom).toBe(MAX_ZOOM);
        expect(isInFreeArea('rysy', TALL_SHEET)).toBe(true);
    });

    it('keeps a pressed point above its sheet', async () => {
        await renderTrailMap();

        await pressMapPoint('rysy');
        await screen.rerender(<TrailMap insets={TALL_SHEET} />);

        expect(isInFreeArea('rysy', TALL_SHEET)).toBe(true);
    });

    it('does not move when the sheet of a centred point closes', async () => {
        const { dispatch } = await renderTrailMap();
        await dispatch(featureSelected({ type: 'point', pointId: 'rysy' }));
        await dispatch(cameraRequested({ type: 'center', position: rysy, minZoom: 14 }));
        await screen.rerender(<TrailMap insets={TALL_SHEET} />);
        const { center } = getMap().camera;

        await dispatch(selectionCleared());
        await screen.rerender(<TrailMap insets={NO_SHEET} />);

        expect(getMap().camera).toEqual({ center, zoom: 14 });
    });

    it('discards a request once the user pans', async () => {
        const { dispatch } = await renderTrailMap();
        const center = { lat: 49.25, lon: 19.9 };
        await dispatch(cameraRequested({ type: 'center', position: rysy }));

        await panMap(center);
        await screen.rerender(<TrailMap insets={TALL_SHEET} />);

        expect(getMap().camera.center).toEqual(center);
    });
});

describe('notes', () => {
    it("report being offline only when the mode needs the provider's tiles", async () => {
        const { dispatch } = await renderTrailMap(createFakeServices({ isOnline: false }));
        expect(getMap().background).toBe('relief');
        expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();

        await dispatch(settingsChanged({ mapMode: 'satellite' }));

        expect(screen.getByText(OFFLINE_NOTE)).toBeVisible();
    });

    it('show the progress of the relief install', async () => {
        const { dispatch } = await renderTrailMap();

        await dispatch(reliefInstallProgressed(42));

        expect(screen.getByText('Preparing the offline map… 42%')).toBeVisible();
    });

    it('offer to repeat an install that ran out of space', async () => {
        const services = createFakeServices();
        services.reliefTiles.installTiles.mockRejectedValueOnce(new InsufficientStorageError());
        await renderTrailMap(services);
        expect(screen.getByText(/No space for the offline map/)).toBeVisible();

        await pressButton('Try again');

        expect(getMap().background).toBe('relief');
    });
});
