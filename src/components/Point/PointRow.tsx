import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatElevation } from '../../domain/format/quantities';
import { getPointSide } from '../../domain/network/pointSide';
import { isTrailPoint } from '../../domain/network/traversal';
import type { Point } from '../../domain/network/types';
import { isNameMatch } from '../../domain/search/isNameMatch';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable, type TouchableProps } from '../Controls/Touchable';
import { useIsCompact } from '../useIsCompact';
import { PointTypeIcon } from './PointTypeIcon';
import { usePointName } from './usePointName';

interface PointRowProps extends Omit<TouchableProps, 'children'> {
    point: Point;
    /** The name that `query` matched. It is shown unless the displayed name matches too. */
    matchedName?: string;
    query?: string;
}

export function PointRow({
    point,
    matchedName,
    query = matchedName,
    style,
    ...touchableProps
}: PointRowProps): ReactElement {
    const { t } = useTranslation();
    const getName = usePointName();
    const isCompact = useIsCompact();
    const network = useAppSelector(selectNetwork);

    const name = getName(point.id);
    const alternativeName =
        query === undefined || isNameMatch(name, query) ? undefined : matchedName;
    const type = t(`common.pointType.${point.type}`);
    const elevation = formatElevation(point.elevationM);
    const sideText = isTrailPoint(network, point.id)
        ? t(`common.side.${getPointSide(point)}`)
        : t('search.offTrail');
    const details = isCompact ? [type, elevation, sideText] : [type, sideText];

    return (
        <Touchable
            aria-label={[name, alternativeName, type, elevation, sideText]
                .filter(Boolean)
                .join(', ')}
            style={[styles.row, style]}
            {...touchableProps}
        >
            <PointTypeIcon type={point.type} />
            <View style={styles.text}>
                <AppText variant="bodyStrong">{name}</AppText>
                {alternativeName !== undefined && (
                    <AppText variant="label" color="selectedText">
                        {alternativeName}
                    </AppText>
                )}
                <AppText variant="bodySmall" color="textMuted">
                    {details.join(' · ')}
                </AppText>
            </View>
            {!isCompact && <AppText variant="label">{elevation}</AppText>}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
});
