import { useWindowDimensions } from 'react-native';

import { useIsCompact } from '../../components/useIsCompact';

const MIN_FULL_HEADER_WINDOW_HEIGHT = 740;

/**
 * False when a fixed title and statistics would leave the pages too little room. The title then
 * moves into the top bar, and the statistics scroll with the listing.
 */
export function useHasFullHeader(): boolean {
    const { height } = useWindowDimensions();
    return !useIsCompact() && height >= MIN_FULL_HEADER_WINDOW_HEIGHT;
}
