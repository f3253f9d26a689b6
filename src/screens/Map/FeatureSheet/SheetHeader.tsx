import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Controls/IconButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppDispatch } from '../../../store/hooks';
import { selectionCleared } from '../../../store/map/mapSlice';
import { useStyles } from '../../../theme/theme';
import type { TextVariant } from '../../../theme/tokens';
import { createStyles } from './styles';

interface SheetHeaderProps extends PropsWithChildren {
    overline: string;
    title: string;
    titleVariant: TextVariant;
    /** Follows the title in smaller type. */
    figure?: string;
}

/** `children` are shown before the title. */
export function SheetHeader({
    overline,
    title,
    titleVariant,
    figure,
    children,
}: SheetHeaderProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    useAnnouncement(title);
    return (
        <View style={styles.header}>
            {children}
            <View style={styles.fill}>
                <AppText variant="label" color="textMuted">
                    {overline}
                </AppText>
                <View style={styles.titleRow}>
                    <AppText variant={titleVariant} role="heading" style={styles.title}>
                        {title}
                    </AppText>
                    {figure !== undefined && (
                        <AppText variant="bodyStrong" color="selectedText">
                            {figure}
                        </AppText>
                    )}
                </View>
            </View>
            <IconButton
                icon="close"
                label={t('places.closeSheet')}
                background="surfaceMuted"
                onPress={() => dispatch(selectionCleared())}
            />
        </View>
    );
}
