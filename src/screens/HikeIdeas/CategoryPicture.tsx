import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { IdeaCategory } from '../../store/ideas/ideasSlice';
import { ILLUSTRATION_COLORS } from '../../theme/illustrationColors';
import { CATEGORY_PICTURE_SIZE } from './styles';

type Layer = [color: keyof typeof ILLUSTRATION_COLORS, path: string];

const BACKGROUND_PATH = 'M0 0h64v72H0z';

function createCirclePath(x: number, y: number, radius: number): string {
    const halfCircle = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0z`;
}

/** `x` and `y` are the tip of the tree. */
function createSprucePath(x: number, y: number): string {
    return `M${x} ${y}l4 8h-2l4 7h-2l4 7h-7v4h-2v-4h-7l4-7h-2l4-7h-2z`;
}

/** Back to front. */
const LAYERS_BY_CATEGORY: Record<IdeaCategory, Layer[]> = {
    classics: [
        ['daySky', BACKGROUND_PATH],
        ['sun', createCirclePath(50, 15, 7)],
        ['farRidge', 'M0 38 9 27l5 5 12-19 13 20 6-5 19 18v26H0z'],
        ['snow', 'M26 13 19 24l5-2 3 5 2-5 4 2z'],
        ['nearRidge', 'M0 52 16 43l18 6 18-8 12 6v25H0z'],
        ['foreground', 'M6 72 12 51l14-9 19 3 10 12 3 15z'],
        ['snow', 'M22 50h21v15H22z'],
        ['marker', 'M22 55h21v5H22z'],
    ],
    suggestions: [
        ['dawnSky', BACKGROUND_PATH],
        ['farRidge', 'M0 34 11 22l11 12 9-5 19-13 14 15v41H0z'],
        ['nearRidge', 'M0 46q32-14 64-2v28H0z'],
        ['snow', 'M12 72c2-14 30-12 29-18-1-4-14-3-12-11h4c0 6 14 4 14 11 0 10-21 8-22 18z'],
        ['foreground', 'M31 44C24 35 20 30 20 24a11 11 0 0 1 22 0c0 6-4 11-11 20z'],
        ['water', createCirclePath(31, 24, 4.5)],
    ],
    valleys: [
        ['daySky', BACKGROUND_PATH],
        ['sun', createCirclePath(33, 22, 9)],
        ['farRidge', 'M0 16 14 24l18 16 16-15 16-7v54H0z'],
        ['meadow', 'M0 48q28-12 64 0v24H0z'],
        ['snow', 'M29 52l11-9 11 9v11H29z'],
        ['foreground', 'M24 54 40 39l16 15h-5L40 45 29 54zM37 55h6v8h-6z'],
        ['nearRidge', createSprucePath(59, 26)],
        ['foreground', createSprucePath(11, 38)],
    ],
    lakes: [
        ['dawnSky', BACKGROUND_PATH],
        ['farRidge', 'M0 34 14 18l8 9 12-17 12 19 6-6 12 13v12H0z'],
        ['snow', 'M34 10 27 20l5-2 2 4 3-4 4 3z'],
        ['water', 'M0 45h64v27H0z'],
        ['nearRidge', 'M0 30 26 46H0zM64 32 42 46h22z'],
        ['snow', 'M24 51h18v2H24zM14 57h14v2H14zM33 61h9v2h-9z'],
        ['foreground', `M34 72q14-8 30-8v8z${createSprucePath(55, 41)}`],
    ],
    summits: [
        ['daySky', BACKGROUND_PATH],
        ['sun', createCirclePath(13, 17, 6)],
        ['farRidge', 'M0 50 10 39l12 11 32-14 10 9v27H0z'],
        ['nearRidge', 'M0 70 18 42l4 2 13-28 12 24 5 3 12 21v8H0z'],
        ['foreground', 'M35 16l12 24 5 3 12 21v8H34l6-17-6-12z'],
        ['snow', 'M35 16 27 33l5-3 3 6 3-6 6 4z'],
        ['foreground', 'M34 5h2v3h3v2h-3v8h-2v-8h-3V8h3z'],
    ],
    ridges: [
        ['dawnSky', BACKGROUND_PATH],
        ['sun', createCirclePath(33, 25, 12)],
        ['farRidge', 'M0 32 7 23l7 9 6-5 12 11 9-10 5 4 9-14 9 13v41H0z'],
        ['nearRidge', 'M0 48 11 36l8 9 5-4 10 9 11-11 7 6 5-5 7 6v26H0z'],
        ['foreground', 'M0 64 8 55l6 4 10-11 8 11 5-3 7 7 10-10 10 8v11H0z'],
    ],
};

/** Fills its container, cropped at the sides when large text makes the card taller. */
export const CategoryPicture = memo(function CategoryPicture({
    category,
}: {
    category: IdeaCategory;
}): ReactElement {
    const { width, height } = CATEGORY_PICTURE_SIZE;
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${width} ${height}`}
            preserveAspectRatio="xMidYMid slice"
            style={StyleSheet.absoluteFill}
        >
            {LAYERS_BY_CATEGORY[category].map(([color, path]) => (
                <Path key={path} d={path} fill={ILLUSTRATION_COLORS[color]} />
            ))}
        </Svg>
    );
});
