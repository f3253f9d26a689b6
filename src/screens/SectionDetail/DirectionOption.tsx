import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { TraversalFigures } from '../../components/TraversalFigures';
import { useRouteStats } from '../../components/useRouteStats';
import { isTraversalAllowed, type Traversal } from '../../domain/network/traversal';
import { computeRouteTotals } from '../../domain/routing/routeTotals';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

interface DirectionOptionProps {
    traversal: Traversal;
    destinationName: string;
    isSelected: boolean;
    onSelect(): void;
}

/** The figures of one direction. A forbidden direction shows the ban in place of a time. */
export function DirectionOption({
    traversal,
    destinationName,
    isSelected,
    onSelect,
}: DirectionOptionProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { time, distance, ascent, descent } = useRouteStats(computeRouteTotals([traversal]));
    const title = t('routeDetail.section.toward', { name: destinationName });

    if (!isTraversalAllowed(traversal)) {
        return (
            <View accessible style={styles.direction}>
                <Icon name="minus-circle" size={22} color="dangerText" />
                <View style={styles.directionContent}>
                    <AppText variant="bodyMedium" color="textMuted">
                        {title}
                    </AppText>
                    <Tag tone="danger" label={t('routeDetail.tag.forbidden')} />
                </View>
            </View>
        );
    }
    const figures = [time, distance, ascent, descent].map(
        ({ caption, value }) => `${caption}: ${value}`,
    );
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={[title, ...figures].join(', ')}
            style={[styles.direction, isSelected && styles.selectedDirection]}
            onPress={onSelect}
        >
            <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={22} />
            <View aria-hidden style={styles.directionContent}>
                <AppText variant="bodyMedium">{title}</AppText>
                <View style={styles.directionFigures}>
                    <AppText variant="bodyStrong">{time.value}</AppText>
                    <TraversalFigures traversal={traversal} />
                </View>
            </View>
        </Touchable>
    );
}
