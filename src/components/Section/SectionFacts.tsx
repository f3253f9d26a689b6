import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../../domain/format/quantities';
import { getSectionColors, type Traversal } from '../../domain/network/traversal';
import { useStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { DifficultyDots } from '../Route/DifficultyDots';
import { SectionTags } from './SectionTags';
import { createStyles } from './styles';
import { TrailMarks } from './TrailMarks';
import { TraversalFigures } from './TraversalFigures';

/** The marking, figures, difficulty and restrictions, shown under a section's title. */
export function SectionFacts({ traversal }: { traversal: Traversal }): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.facts}>
            <TrailMarks markColors={getSectionColors(traversal.section)} />
            <AppText variant="bodyStrong">
                {formatDuration(traversal.timeMin, traversal.isTimeEstimated)}
            </AppText>
            <TraversalFigures traversal={traversal} />
            <DifficultyDots difficulty={traversal.section.difficulty} hasLabel />
            <SectionTags traversal={traversal} />
        </View>
    );
}
