import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderWithProviders } from '../../../../test/support/renderApp';
import {
    getResultLabels,
    getSearchField,
    openPointBySearch,
    openSearch,
    typeQuery,
} from '../../../../test/support/search';
import { pressButton } from '../../../../test/support/userActions';
import { selectSearchMode } from '../../../store/settings/settingsSlice';
import { SearchPanel } from './SearchPanel';

function renderPanel() {
    return renderWithProviders(<SearchPanel top={0} onOpenChange={jest.fn()} />);
}

it('shows the alternative name that matched', async () => {
    await renderPanel();

    await typeQuery('rohatka');

    expect(screen.getAllByTestId('search-result')[0]).toHaveTextContent(
        /Prielom.*Rohatka.*Pass.*\d{4} m/,
    );
});

it('omits the alternative name when the displayed name matches too', async () => {
    await renderPanel();

    await typeQuery('gasienic');

    expect(getResultLabels()).toContainEqual(
        expect.stringMatching(/^Czarny Staw Gąsienicowy, Lake/),
    );
});

it('switches to all places when the mode hides every match', async () => {
    await renderPanel();
    await typeQuery('murowaniec');
    await pressButton('Search only: Passes');
    expect(screen.getByText('No places match')).toBeOnTheScreen();

    await pressButton('Search all places');

    expect(getResultLabels()[0]).toMatch(/^Murowaniec, Hut/);
});

it('offers no switch when no mode has a match', async () => {
    await renderPanel();
    await openSearch();
    await pressButton('Search only: Peaks');

    await typeQuery('kilimanjaro');

    expect(screen.getByText('No places match')).toBeOnTheScreen();
    expect(screen.queryByText('Search all places')).toBeNull();
});

it('shows the active mode in the closed field, and clears it', async () => {
    const { store } = await renderPanel();
    await openSearch();
    await pressButton('Search only: Peaks');
    await pressButton('Close search');

    await pressButton('Remove filter: Peaks');

    expect(selectSearchMode(store.getState())).toBe('all');
});

it('lists an opened result as recent until the list is cleared', async () => {
    await renderPanel();
    await openPointBySearch('Prielom');
    expect(getSearchField()).toHaveDisplayValue('');

    await openSearch();
    expect(screen.getAllByTestId('search-suggestion')[0]).toHaveAccessibleName(/^Prielom/);

    await pressButton('Clear recent places');
    expect(screen.queryByText('Prielom')).toBeNull();
});

it('keeps its cards above a keyboard that overlaps the window', async () => {
    await renderPanel();
    await openSearch();
    const panel = screen.getByTestId('search-panel');
    const layout = { x: 0, y: 0, width: 390, height: 800 };
    await fireEvent(panel, 'layout', { nativeEvent: { layout }, persist: jest.fn() });

    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(() =>
        DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }),
    );

    expect(panel).toHaveStyle({ paddingBottom: 300 });
});
