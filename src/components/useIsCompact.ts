import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True on a narrow phone, and on any phone whose enlarged text leaves as little room. */
export function useIsCompact(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
