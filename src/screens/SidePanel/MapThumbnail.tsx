import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { POINT_COLORS, TRAIL_MARK_COLORS } from '../../domain/map/mapColors';
import type { MapMode } from '../../domain/map/mapMode';
import { lightColors } from '../../theme/colors';
import { MAP_THUMBNAIL_COLORS } from '../../theme/mapThumbnailColors';

const PATHS = {
    forest: 'M0 14c9 1 13 9 19 16s16 7 22 15 17 10 27 9 19-5 28-2v12H0z',
    denseForest: 'M0 34c7-2 11 4 13 10s9 9 17 12 12 4 14 8H0zM70 64c4-5 16-7 26-5v5z',
    rock: 'M44 0c-5 8 0 17 7 23s11 16 22 14 14-9 23-9V0z',
    shade: 'M70 16 62 33l4 13 12-5 18-1V14l-14 5zM70 16 58 0h16z',
    contours:
        'M63 15c0-6 8-8 13-4s4 11-2 12-11-2-11-8zM54 13c0-10 17-14 27-8s9 22-3 25-24-6-24-17z' +
        'M46 0c-5 12 1 22 11 30s25 11 39 1M35 0c-3 14 4 26 16 36s29 12 45 5M23 0c0 17 8 30 22 42s33 14 51 8',
    lake: 'M17 43c1-5 8-7 13-5s9 7 6 11-9 4-13 2-7-4-6-8z',
    redTrail: 'M46 66c2-8-2-13 1-20s10-7 12-14 7-9 11-16',
    blueTrail: 'M-2 20c9 0 14 7 23 8s20 4 26 18',
    greenTrail: 'M47 46c9 4 17 0 26 3s15 7 25 6',
    peak: 'm70 10 5 9H65z',
};

/** One imaginary valley in the style of `mapMode`. Fills its parent. */
export function MapThumbnail({ mapMode }: { mapMode: MapMode }): ReactElement {
    const colors = MAP_THUMBNAIL_COLORS[mapMode];
    return (
        <Svg width="100%" height="100%" viewBox="0 0 96 64" preserveAspectRatio="xMidYMid slice">
            <Rect width={96} height={64} fill={colors.ground} />
            <Path d={PATHS.forest} fill={colors.forest} />
            <Path d={PATHS.denseForest} fill={colors.denseForest} />
            <Path d={PATHS.rock} fill={colors.rock} />
            <Path d={PATHS.shade} fill={colors.shade} />
            <Path d={PATHS.contours} fill="none" stroke={colors.contour} strokeWidth={0.6} />
            <Path d={PATHS.lake} fill={colors.lake} />
            <G fill="none" strokeWidth={2}>
                <Path d={PATHS.blueTrail} stroke={TRAIL_MARK_COLORS.blue} />
                <Path d={PATHS.greenTrail} stroke={TRAIL_MARK_COLORS.green} />
                <Path d={PATHS.redTrail} stroke={TRAIL_MARK_COLORS.red} />
            </G>
            <Path d={PATHS.peak} fill={POINT_COLORS.peak} stroke={lightColors.surface} />
            <Circle
                cx={47}
                cy={46}
                r={2.5}
                fill={lightColors.surface}
                stroke={POINT_COLORS.junction}
            />
        </Svg>
    );
}
