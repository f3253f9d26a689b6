import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { ROUTE_COLORS, TRAIL_MARK_COLORS } from '../../domain/map/mapColors';
import { type SymbolName, SYMBOLS } from '../../domain/map/symbols';
import { SYMBOL_IMAGES } from '../../services/map/symbolImages';
import { useStyles } from '../../theme/theme';
import { createStyles, SAMPLE_HEIGHT } from './styles';

export const LINE_KINDS = ['open', 'closed', 'unmarked', 'route', 'closedRoute', 'walked'] as const;
type LineKind = (typeof LINE_KINDS)[number];

const LINE_SAMPLE_WIDTH = 60;
const LINE_PATH = 'M8 21c16 0 26-10 44-10';

function createCasedStrokes(casingColor: string, lineColor: string): PathProps[] {
    return [
        { stroke: casingColor, strokeWidth: 8, strokeLinecap: 'round' },
        { stroke: lineColor, strokeWidth: 4.5, strokeLinecap: 'round' },
    ];
}

/** From bottom to top. */
const LINE_STROKES: Record<LineKind, PathProps[]> = {
    open: [{ stroke: TRAIL_MARK_COLORS.red, strokeWidth: 3 }],
    closed: [{ stroke: TRAIL_MARK_COLORS.red, strokeWidth: 3, strokeDasharray: [6, 4] }],
    unmarked: [{ stroke: TRAIL_MARK_COLORS.none, strokeWidth: 2 }],
    route: createCasedStrokes(ROUTE_COLORS.casing, ROUTE_COLORS.line),
    closedRoute: [
        ...createCasedStrokes(ROUTE_COLORS.casing, ROUTE_COLORS.line),
        { stroke: ROUTE_COLORS.closure, strokeWidth: 3, strokeDasharray: [6, 4] },
    ],
    walked: createCasedStrokes(ROUTE_COLORS.walkedCasing, ROUTE_COLORS.walkedLine),
};

export function LineSample({ kind }: { kind: LineKind }): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.mapSample}>
            <Svg width={LINE_SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
                {LINE_STROKES[kind].map((strokeProps, index) => (
                    <Path key={index} d={LINE_PATH} fill="none" {...strokeProps} />
                ))}
            </Svg>
        </View>
    );
}

export function SymbolSample({ name }: { name: SymbolName }): ReactElement {
    const styles = useStyles(createStyles);
    const { size } = SYMBOLS[name];
    return (
        <View style={styles.mapSample}>
            <Image source={SYMBOL_IMAGES[name]} style={{ width: size, height: size }} />
        </View>
    );
}
