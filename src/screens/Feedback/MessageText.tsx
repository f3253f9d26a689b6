import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Controls/Touchable';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

const COLLAPSED_LINE_COUNT = 4;
/** A message of this length exceeds `COLLAPSED_LINE_COUNT` on the widest phone. */
const MIN_COLLAPSIBLE_LENGTH = 240;

export function MessageText({ message }: { message: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const [isExpanded, setIsExpanded] = useRecyclingState(false, [message]);
    const isCollapsible =
        message.length >= MIN_COLLAPSIBLE_LENGTH ||
        message.split('\n').length > COLLAPSED_LINE_COUNT;

    return (
        <>
            <AppText
                numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
            >
                {message}
            </AppText>
            {isCollapsible && (
                <Touchable
                    aria-expanded={isExpanded}
                    style={styles.expandButton}
                    onPress={() => setIsExpanded(!isExpanded)}
                >
                    <AppText variant="labelStrong" color="selectedText">
                        {t(isExpanded ? 'feedback.list.showLess' : 'feedback.list.showMore')}
                    </AppText>
                </Touchable>
            )}
        </>
    );
}
