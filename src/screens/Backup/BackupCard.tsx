import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

interface BackupCardProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    subtitle: string;
    message: string;
}

export function BackupCard({
    icon,
    title,
    subtitle,
    message,
    children,
}: BackupCardProps): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <Card>
            <View style={styles.cardHeader}>
                <View style={styles.cardIcon}>
                    <Icon name={icon} color="selectedText" />
                </View>
                <View style={styles.cardTitle}>
                    <AppText variant="heading" role="heading">
                        {title}
                    </AppText>
                    <AppText variant="label" color="textMuted">
                        {subtitle}
                    </AppText>
                </View>
            </View>
            <AppText>{message}</AppText>
            {children}
        </Card>
    );
}
