import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createSection } from '../../../test/fixtures/network';
import { renderWithProviders } from '../../../test/support/renderApp';
import { getVertexPosition } from '../../domain/geo/geometry';
import { createTraversal } from '../../domain/network/traversal';
import { ROUTE_MARGIN } from '../../domain/relief/routePictureLayout';
import { reliefInstallSucceeded } from '../../store/relief/reliefSlice';
import { RoutePicture } from './RoutePicture';

configure({ defaultIncludeHiddenElements: true });

const section = createSection('south', 'north');
const steps = [createTraversal(section, true)];
const northEnd = getVertexPosition(section.geometry[1]);

async function renderPicture(picture: ReactElement) {
    const context = await renderWithProviders(picture);
    await fireEvent(screen.getByTestId('route-picture'), 'layout', {
        nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 200 } },
    });
    return context;
}

describe('RoutePicture', () => {
    it('draws the route on a plain background until the tiles are installed', async () => {
        await renderPicture(<RoutePicture steps={steps} />);

        expect(screen.getByTestId('route-picture-line')).toHaveProp('d', 'M175.0 176.0L175.0 24.0');
        expect(screen.queryByTestId('route-picture-tile')).toBeNull();
    });

    it('shows the tiles once they are installed', async () => {
        const { store } = await renderPicture(<RoutePicture steps={steps} />);

        await act(() => store.dispatch(reliefInstallSucceeded()));

        const uris = screen
            .getAllByTestId('route-picture-tile')
            .map((tile) => tile.props.source.uri);
        expect(uris).toContain('tile:15/18204/11225');
    });

    it('marks the start and the end', async () => {
        await renderPicture(<RoutePicture steps={steps} />);

        const getTranslateY = (testId: string) => screen.getByTestId(testId).props.matrix[5];
        expect(getTranslateY('route-picture-start')).toBeCloseTo(200 - ROUTE_MARGIN);
        expect(getTranslateY('route-picture-end')).toBeCloseTo(ROUTE_MARGIN);
    });

    it('credits OpenStreetMap', async () => {
        await renderPicture(<RoutePicture steps={steps} />);

        expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
    });

    it('has no cursor marker by default', async () => {
        await renderPicture(<RoutePicture steps={steps} />);

        expect(screen.queryByTestId('route-picture-cursor')).toBeNull();
    });

    it('places the cursor marker at its position', async () => {
        await renderPicture(<RoutePicture steps={steps} cursor={northEnd} />);

        const { style } = screen.getByTestId('route-picture-cursor').props;
        expect(StyleSheet.flatten(style).transform).toEqual([
            { translateX: expect.closeTo(175) },
            { translateY: expect.closeTo(ROUTE_MARGIN) },
        ]);
    });

    it('looks up no tile when the cursor moves', async () => {
        const { store, services } = await renderPicture(<RoutePicture steps={steps} />);
        await act(() => store.dispatch(reliefInstallSucceeded()));
        services.reliefTiles.getTileUri.mockClear();

        await screen.rerender(<RoutePicture steps={steps} cursor={northEnd} />);

        expect(services.reliefTiles.getTileUri).not.toHaveBeenCalled();
    });
});
