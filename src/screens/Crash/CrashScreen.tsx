import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Controls/Button';
import type { FallbackProps } from '../../components/ErrorBoundary';
import { EmptyState } from '../../components/Screen/EmptyState';
import { useContentPadding } from '../../components/Screen/Screen';
import { DialogHost } from '../../providers/DialogHost';
import { hikeChanged, selectIsHiking } from '../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectionCleared } from '../../store/map/mapSlice';
import { planningExited, selectIsPlanning } from '../../store/planning/planningSlice';
import { useStyles } from '../../theme/theme';
import { RescueNumbersCard } from './RescueNumbersCard';
import { createStyles } from './styles';

/** Replaces the navigator and its dialogs after a render error or a failed start-up. */
export function CrashScreen({ hasRetried, onRetry }: FallbackProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const safeArea = useSafeAreaInsets();
    const contentPadding = useContentPadding();
    const hasRoute = useAppSelector((state) => selectIsPlanning(state) || selectIsHiking(state));
    // A plan or hike is stored, so one that causes the error would do so again after a restart.
    const canCloseRoute = hasRetried && hasRoute;

    function returnToMap(): void {
        dispatch(selectionCleared());
        onRetry();
    }

    function closeRoute(): void {
        dispatch(hikeChanged(null));
        dispatch(planningExited());
        returnToMap();
    }

    return (
        <DialogHost>
            <View style={[styles.screen, { paddingTop: safeArea.top }]}>
                <ScrollView contentContainerStyle={[contentPadding, styles.content]}>
                    <EmptyState
                        icon="weather-lightning"
                        title={t('common.crash.title')}
                        message={t(`common.crash.${canCloseRoute ? 'routeMessage' : 'message'}`)}
                        action={{ label: t('common.action.backToMap'), onPress: returnToMap }}
                        isSmall
                    >
                        {canCloseRoute && (
                            <Button
                                label={t('common.crash.closeRoute')}
                                variant="dangerText"
                                onPress={closeRoute}
                            />
                        )}
                    </EmptyState>
                    <RescueNumbersCard />
                </ScrollView>
            </View>
        </DialogHost>
    );
}
