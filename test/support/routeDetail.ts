import { fireEvent, screen } from '@testing-library/react-native';

export const CHART_WIDTH = 320;

/** Reports what the native pager reports when a swipe to the left settles. */
export async function swipeToProfile() {
    const [pager] = screen.container.queryAll((element) => element.type === 'RNCViewPager');
    await fireEvent(pager, 'pageSelected', { nativeEvent: { position: 1 } });
}

/** Returns the visible chart, after giving it the width that the test renderer does not measure. */
export async function layOutVisibleChart() {
    const chart = await screen.findByRole('img', { name: /^Elevation profile/ });
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
    return chart;
}
