import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';
import { useIsCompact } from '../useIsCompact';

export interface ScreenTitleProps {
    overline: string;
    title: string;
}

export function ScreenTitle({ overline, title }: ScreenTitleProps): ReactElement {
    const isCompact = useIsCompact();
    useAnnouncement(title, { isQueued: true });
    return (
        <View>
            <AppText variant="label" color="textMuted">
                {overline}
            </AppText>
            <AppText variant={isCompact ? 'title' : 'display'} role="heading">
                {title}
            </AppText>
        </View>
    );
}
