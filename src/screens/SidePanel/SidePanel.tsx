import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LimbaMark } from '../../components/LimbaMark';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/types';
import { useStyles } from '../../theme/theme';
import { SCREEN_MARGIN, SQUARE_BUTTON_SIZE } from '../../theme/tokens';
import { GoalChoice, LanguageChoice, MapModeChoice, SearchModeChoice } from './settingChoices';
import { createStyles } from './styles';

const LINKS = [
    { screenName: 'HikeIdeas', icon: 'compass-outline' },
    { screenName: 'SavedRoutes', icon: 'bookmark-outline' },
    { screenName: 'Backup', icon: 'backup-restore' },
    { screenName: 'Feedback', icon: 'message-text-outline' },
    { screenName: 'About', icon: 'information-outline' },
    { screenName: 'Emergency', icon: 'phone-alert-outline' },
] as const;

export function SidePanel({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const safeArea = useSafeAreaInsets();
    return (
        <ScrollView
            style={{ marginTop: safeArea.top }}
            contentContainerStyle={[
                styles.content,
                { paddingBottom: safeArea.bottom + SCREEN_MARGIN },
            ]}
            onAccessibilityEscape={onClose}
        >
            <View style={styles.header}>
                <LimbaMark size={SQUARE_BUTTON_SIZE} />
                <View style={styles.headerText}>
                    <AppText variant="title">{t('common.appName')}</AppText>
                    <AppText variant="bodySmall" color="textMuted">
                        {t('common.tagline')}
                    </AppText>
                </View>
            </View>
            <MapModeChoice />
            <SearchModeChoice />
            <GoalChoice />
            <Card style={styles.links}>
                {LINKS.map(({ screenName, icon }) => (
                    <ListRow
                        key={screenName}
                        icon={icon}
                        label={t(`sidePanel.link.${screenName}`)}
                        isDestructive={screenName === 'Emergency'}
                        onPress={() => {
                            onClose();
                            navigation.navigate(screenName);
                        }}
                    />
                ))}
            </Card>
            <LanguageChoice />
        </ScrollView>
    );
}
