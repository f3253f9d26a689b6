import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIMBA_MARK_PATH, LIMBA_MARK_SIZE } from '../theme/limbaMark';
import { useColors } from '../theme/theme';

const CORNER_RADIUS = 24;

/** The app icon. Decorative: the app's name stands beside it. */
export function LimbaMark({ size }: { size: number }): ReactElement {
    const colors = useColors();
    return (
        <Svg
            aria-hidden
            width={size}
            height={size}
            viewBox={`0 0 ${LIMBA_MARK_SIZE} ${LIMBA_MARK_SIZE}`}
        >
            <Rect
                width={LIMBA_MARK_SIZE}
                height={LIMBA_MARK_SIZE}
                rx={CORNER_RADIUS}
                fill={colors.primary}
            />
            <Path d={LIMBA_MARK_PATH} fill={colors.highlight} />
        </Svg>
    );
}
