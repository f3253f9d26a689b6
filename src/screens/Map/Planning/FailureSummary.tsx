import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Controls/Button';
import { Icon } from '../../../components/Icon';
import type { NoticeContent } from '../../../components/RouteNotices/noticeContent';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import { useAppDispatch } from '../../../store/hooks';
import { changeOptionsWithUndo } from '../../../store/planning/optionEditing';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';
import { OptionsButton } from './SummaryButton';

export function FailureSummary({ notice }: { notice: NoticeContent }): ReactElement {
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const isCompact = useIsCompact();
    const { icon, title, message, action } = notice;
    useAnnouncement(`${title}. ${message}`);

    return (
        <>
            <View style={styles.row}>
                <Icon name={icon} color="warningOnPrimary" />
                <AppText
                    variant={isCompact ? 'labelStrong' : 'bodyStrong'}
                    color="warningOnPrimary"
                    role="heading"
                    style={styles.fill}
                >
                    {title}
                </AppText>
            </View>
            <AppText variant={isCompact ? 'caption' : 'bodySmall'} color="onPrimary">
                {message}
            </AppText>
            <View style={styles.actions}>
                {action && (
                    <Button
                        label={action.label}
                        variant="raised"
                        style={styles.fill}
                        onPress={() => dispatch(changeOptionsWithUndo(action.options))}
                    />
                )}
                <OptionsButton isStacked={action !== undefined} />
            </View>
        </>
    );
}
