import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the text or control beside an icon carries the accessibility label. */
export function Icon({ name, size = 24, color = 'action' }: IconProps): ReactElement {
    const colors = useColors();
    return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
