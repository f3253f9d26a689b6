import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTraversalAllowed, type Traversal } from '../../domain/network/traversal';
import { computeRouteTotals } from '../../domain/routing/routeTotals';
import { useStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';
import { usePointName } from '../Point/usePointName';
import { useRouteStats } from '../Route/useRouteStats';
import { formatStat } from '../StatRow';
import { Tag } from '../Tag';
import { createStyles } from './styles';
import { TraversalFigures } from './TraversalFigures';
import type { SectionDirections } from './useSectionDirections';

interface DirectionOptionProps {
    traversal: Traversal;
    isSelected: boolean;
    onSelect(): void;
}

/** The figures of one direction. A forbidden direction shows the ban in place of a time. */
function DirectionOption({ traversal, isSelected, onSelect }: DirectionOptionProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const getName = usePointName();
    const { time, distance, ascent, descent } = useRouteStats(computeRouteTotals([traversal]));
    const title = t('routeDetail.section.toward', { name: getName(traversal.toPointId) });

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
    const figures = [time, distance, ascent, descent].map(formatStat);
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

/** Both directions of a section with their figures, for a `surface` background. */
export function DirectionChoice({ directions }: { directions: SectionDirections }): ReactElement {
    return (
        <View role="radiogroup" aria-label={directions.title}>
            {directions.traversals.map((traversal, index) => (
                <DirectionOption
                    key={traversal.toPointId}
                    traversal={traversal}
                    isSelected={traversal === directions.selectedTraversal}
                    onSelect={() => directions.setSelectedIndex(index)}
                />
            ))}
        </View>
    );
}
