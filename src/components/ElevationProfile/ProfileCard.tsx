import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { getRoutePosition, type RoutePosition } from '../../domain/profile/routePosition';
import { useStyles } from '../../theme/theme';
import { Card } from '../Card';
import { RoutePicture } from '../RoutePicture/RoutePicture';
import { ElevationChart, type ElevationChartProps } from './ElevationChart';
import { createStyles } from './styles';

interface ProfileCardProps extends Omit<ElevationChartProps, 'height' | 'onCursorChange'> {
    pictureHeight: number;
    chartHeight: number;
    onCursorActiveChange?(isActive: boolean): void;
}

/** The picture of a route over its chart, whose cursor moves a marker on the picture. */
export function ProfileCard({
    steps,
    hasWaypoints,
    walkedDistanceM = null,
    pictureHeight,
    chartHeight,
    onCursorActiveChange,
}: ProfileCardProps): ReactElement {
    const styles = useStyles(createStyles);
    const [cursor, setCursor] = useState<RoutePosition | null>(null);
    const position = walkedDistanceM === null ? null : getRoutePosition(steps, walkedDistanceM);

    const isCursorActive = cursor !== null;
    useEffect(() => {
        onCursorActiveChange?.(isCursorActive);
    }, [isCursorActive, onCursorActiveChange]);

    return (
        <Card style={styles.card}>
            <View style={{ height: pictureHeight }}>
                <RoutePicture steps={steps} cursor={cursor ?? position} />
            </View>
            <View style={styles.cardContent}>
                <ElevationChart
                    steps={steps}
                    height={chartHeight}
                    hasWaypoints={hasWaypoints}
                    walkedDistanceM={walkedDistanceM}
                    onCursorChange={setCursor}
                />
            </View>
        </Card>
    );
}
