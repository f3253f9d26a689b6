import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/Controls/ListRow';
import { LimbaMark } from '../../components/LimbaMark';
import { useAppNavigation } from '../../navigation/types';
import { useStyles } from '../../theme/theme';
import { SCREEN_MARGIN, SQUARE_BUTTON_SIZE } from '../../theme/tokens';
import { GoalChoice, LanguageChoice, MapModeChoice, SearchModeChoice } from './settingChoices';
import { createStyles } from './styles';

const LINKS = [
    { screenName: 'HikeIdeas', titleKey: 'ideas.title', icon: 'compass-outline' },
    { screenName: 'SavedRoutes', titleKey: 'savedRoutes.title', icon: 'bookmark-outline' },
    { screenName: 'Backup', titleKey: 'backup.title', icon: 'backup-restore' },
    { screenName: 'Feedback', titleKey: 'feedback.title', icon: 'message-text-outline' },
    { screenName: 'About', titleKey: 'about.title', icon: 'information-outline' },
    { screenName: 'Emergency', titleKey: 'emergency.title', icon: 'phone-alert-outline' },
] as const;

/** `onClose` is absent when the panel is shown as a page. */
export function SidePanel({ onClose }: { onClose?(): void }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useAppNavigation();
    const safeArea = useSafeAreaInsets();
    return (
        <ScrollView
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
                {LINKS.map(({ screenName, titleKey, icon }) => (
                    <ListRow
                        key={screenName}
                        icon={icon}
                        label={t(titleKey)}
                        isDestructive={screenName === 'Emergency'}
                        onPress={() => {
                            onClose?.();
                            navigation.navigate(screenName);
                        }}
                    />
                ))}
            </Card>
            <LanguageChoice />
        </ScrollView>
    );
}
