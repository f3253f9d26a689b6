import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { PixelPoint } from '../../domain/geo/webMercator';
import { ROUTE_COLORS } from '../../domain/map/mapColors';
import type { RoutePictureLayout } from '../../domain/relief/routePictureLayout';
import { MARK_OUTLINE_COLOR, styles } from './styles';

const LINE_WIDTH = 2.75;
const CASING_WIDTH = 5.25;

/** In a picture with a shorter side, the line and the marks are drawn at `COMPACT_SCALE`. */
const COMPACT_BELOW_SIZE = 150;
const COMPACT_SCALE = 0.8;

const FLAG_PATH = 'M-2.8 4.6V-4.2H4L2.2 -1.7L4 0.8H-2.8';

interface MarkProps {
    point: PixelPoint;
    scale: number;
}

function formatMarkTransform({ point, scale }: MarkProps): string {
    return `translate(${point.x} ${point.y}) scale(${scale})`;
}

function StartMark(props: MarkProps): ReactElement {
    return (
        <G testID="route-picture-start" transform={formatMarkTransform(props)}>
            <Circle
                r={7}
                fill={ROUTE_COLORS.casing}
                stroke={MARK_OUTLINE_COLOR}
                strokeWidth={1.5}
            />
            <Circle r={3.25} fill={ROUTE_COLORS.line} />
        </G>
    );
}

/** Larger than `StartMark`, which it covers on a route that returns to its start. */
function EndMark(props: MarkProps): ReactElement {
    return (
        <G testID="route-picture-end" transform={formatMarkTransform(props)}>
            <Circle
                r={10}
                fill={ROUTE_COLORS.casing}
                stroke={MARK_OUTLINE_COLOR}
                strokeWidth={1.5}
            />
            <Path
                d={FLAG_PATH}
                fill={ROUTE_COLORS.line}
                stroke={ROUTE_COLORS.line}
                strokeWidth={1.3}
            />
        </G>
    );
}

export const RouteLine = memo(function RouteLine({
    layout,
}: {
    layout: RoutePictureLayout;
}): ReactElement {
    const { line, viewport } = layout;
    const { width, height } = viewport.size;
    const scale = Math.min(width, height) < COMPACT_BELOW_SIZE ? COMPACT_SCALE : 1;
    const path = `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
    return (
        <Svg width={width} height={height} style={styles.layer}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d={path} stroke={ROUTE_COLORS.casing} strokeWidth={CASING_WIDTH * scale} />
                <Path
                    testID="route-picture-line"
                    d={path}
                    stroke={ROUTE_COLORS.line}
                    strokeWidth={LINE_WIDTH * scale}
                />
                <StartMark point={line[0]} scale={scale} />
                <EndMark point={line[line.length - 1]} scale={scale} />
            </G>
        </Svg>
    );
});
