import type { ReactElement } from 'react';
import { Image } from 'react-native';
import Svg, { Rect, Text, type TextProps } from 'react-native-svg';

import { BADGE_FONT_SIZE } from '../../domain/map/badges';
import { LABEL_PADDING } from '../../domain/map/labelText';
import { ROUTE_COLORS } from '../../domain/map/mapColors';
import type { MapBadge, MapLabel, MapSymbol } from '../../domain/map/mapContent';
import { SYMBOLS } from '../../domain/map/symbols';
import { fontFamily } from '../../theme/tokens';
import { SYMBOL_IMAGES } from './symbolImages';

// The contents of markers, which every map view places in its own way.

const HALO_WIDTH = 3;
const HALO_OPACITY = 0.9;
const BADGE_BORDER_WIDTH = 2;
const CAP_HEIGHT_RATIO = 0.7;

export function SymbolView({ symbol }: { symbol: MapSymbol }): ReactElement {
    const { size } = SYMBOLS[symbol.name];
    const transform = [{ rotate: `${symbol.rotationDeg ?? 0}deg` }];
    return (
        <Image
            source={SYMBOL_IMAGES[symbol.name]}
            style={{ width: size, height: size, transform }}
        />
    );
}

export function LabelView({ label }: { label: MapLabel }): ReactElement {
    const { width, height, textAnchor, haloColor } = label;
    const x = { start: LABEL_PADDING, middle: width / 2, end: width - LABEL_PADDING }[textAnchor];

    function renderLines(paint: TextProps): ReactElement[] {
        return label.lines.map(({ text, baselineY, fontSize, weight }) => (
            <Text
                key={baselineY}
                x={x}
                y={baselineY}
                textAnchor={textAnchor}
                fontFamily={fontFamily[weight]}
                fontSize={fontSize}
                {...paint}
            >
                {text}
            </Text>
        ));
    }

    return (
        <Svg width={width} height={height}>
            {renderLines({
                fill: haloColor,
                stroke: haloColor,
                strokeWidth: HALO_WIDTH,
                strokeOpacity: HALO_OPACITY,
                strokeLinejoin: 'round',
            })}
            {renderLines({ fill: label.color })}
        </Svg>
    );
}

export function BadgeView({ badge }: { badge: MapBadge }): ReactElement {
    const { width, height, isStart, text } = badge;
    const foregroundColor = isStart ? ROUTE_COLORS.casing : 'white';
    return (
        <Svg width={width} height={height}>
            <Rect
                x={BADGE_BORDER_WIDTH / 2}
                y={BADGE_BORDER_WIDTH / 2}
                width={width - BADGE_BORDER_WIDTH}
                height={height - BADGE_BORDER_WIDTH}
                rx={(height - BADGE_BORDER_WIDTH) / 2}
                fill={isStart ? ROUTE_COLORS.line : ROUTE_COLORS.casing}
                stroke={foregroundColor}
                strokeWidth={BADGE_BORDER_WIDTH}
            />
            <Text
                x={width / 2}
                y={(height + BADGE_FONT_SIZE * CAP_HEIGHT_RATIO) / 2}
                textAnchor="middle"
                fontFamily={fontFamily.bold}
                fontSize={BADGE_FONT_SIZE}
                fill={foregroundColor}
            >
                {text}
            </Text>
        </Svg>
    );
}
