import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/support/renderApp';
import { lightColors } from '../theme/colors';
import { Tag } from './Tag';

it.each([
    ['neutral', 'surface'],
    ['warning', 'warningSurface'],
] as const)('gives a %s tag on a muted surface the %s background', async (tone, colorName) => {
    await renderWithProviders(<Tag label="Label" tone={tone} isOnMutedSurface />);

    expect(screen.getByText('Label').parent).toHaveStyle({
        backgroundColor: lightColors[colorName],
    });
});
