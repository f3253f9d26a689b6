import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Controls/Button';
import { Touchable } from '../../../components/Controls/Touchable';
import { Dialog } from '../../../components/Dialog/Dialog';
import { Icon } from '../../../components/Icon';
import type { NoticeContent } from '../../../components/RouteNotices/noticeContent';
import { RouteNotices } from '../../../components/RouteNotices/RouteNotices';
import { useIsCompact } from '../../../components/useIsCompact';
import type { ColorName } from '../../../theme/colors';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** More full titles than this can take a third row. */
const MAX_FULL_TITLE_COUNT = 3;

/** Only a danger chip is filled with its colour, so that it stands out among several. */
const CHIP_TEXT_COLORS: Record<NoticeContent['tone'], ColorName> = {
    danger: 'onHighlight',
    warning: 'warningOnPrimary',
    neutral: 'onPrimary',
};

/** The chips wrap, so that none is ever off-screen, and together form one touch target. */
export function NoticeChips({ notices }: { notices: readonly NoticeContent[] }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const hasShortTitles = useIsCompact() || notices.length > MAX_FULL_TITLE_COUNT;
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const closeDialog = (): void => setIsDialogOpen(false);
    const titles = notices.map((notice) => notice.title).join(', ');

    return (
        <>
            <Touchable
                aria-label={`${t('planning.summary.notices')}: ${titles}`}
                style={styles.chips}
                onPress={() => setIsDialogOpen(true)}
            >
                {notices.map(({ icon, tone, title, shortTitle = title }) => {
                    const color = CHIP_TEXT_COLORS[tone];
                    return (
                        <View
                            key={title}
                            style={[styles.chip, tone === 'danger' && styles.dangerChip]}
                        >
                            <Icon name={icon} size={14} color={color} />
                            <AppText variant="caption" color={color} style={styles.shrink}>
                                {hasShortTitles ? shortTitle : title}
                            </AppText>
                        </View>
                    );
                })}
            </Touchable>
            {isDialogOpen && (
                <Dialog
                    title={t('planning.summary.notices')}
                    onDismiss={closeDialog}
                    actions={
                        <Button
                            label={t('common.action.close')}
                            variant="tonal"
                            onPress={closeDialog}
                        />
                    }
                >
                    <RouteNotices onActionApplied={closeDialog} />
                </Dialog>
            )}
        </>
    );
}
