import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartPaths } from '../../domain/chart/chartLine';

interface ProfileAreaProps {
    paths: ChartPaths;
    color: string;
    /** The height of the view. Adjoining areas share one fade, from its top to its bottom. */
    height: number;
    strokeWidth?: number;
    testID?: string;
}

/** A thin line over a fill that fades downward. */
export function ProfileArea({
    paths,
    color,
    height,
    strokeWidth = 2,
    testID,
}: ProfileAreaProps): ReactElement {
    const gradientId = useId();
    return (
        <>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={0}
                    x2={0}
                    y2={height}
                >
                    <Stop offset="0" stopColor={color} stopOpacity={0.4} />
                    <Stop offset="1" stopColor={color} stopOpacity={0.04} />
                </LinearGradient>
            </Defs>
            <Path d={paths.areaPath} fill={`url(#${gradientId})`} />
            <Path
                testID={testID}
                d={paths.linePath}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </>
    );
}
