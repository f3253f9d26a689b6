import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
    playSelection(): void;
    playWarning(): void;
}

export const deviceHaptics: Haptics = {
    playSelection: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
    playWarning: () =>
        void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};
