import { screen } from '@testing-library/react-native';

import { itOnAndroid, pressDeviceBack, renderWithProviders } from '../../test/support/renderApp';
import { useBackHandler } from './useBackHandler';

const onBack = jest.fn();

function Handler({ layer }) {
    useBackHandler(layer, true, () => onBack(layer));
    return null;
}

function createHandlers(layers) {
    return (
        <>
            {layers.map((layer) => (
                <Handler key={layer} layer={layer} />
            ))}
        </>
    );
}

beforeEach(() => onBack.mockClear());

itOnAndroid.each([
    ['dialog', 'sidePanel'],
    ['sidePanel', 'search'],
    ['search', 'sheet'],
    ['sheet', 'planning'],
])('sends Back to %s and not to a newer %s handler', async (upperLayer, lowerLayer) => {
    await renderWithProviders(createHandlers([upperLayer, lowerLayer]));

    await pressDeviceBack();

    expect(onBack.mock.calls).toEqual([[upperLayer]]);
});

itOnAndroid('sends Back to the next layer after a handler unmounts', async () => {
    await renderWithProviders(createHandlers(['planning', 'sheet']));
    await screen.rerender(createHandlers(['planning']));

    await pressDeviceBack();

    expect(onBack.mock.calls).toEqual([['planning']]);
});
