import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Controls/Button';
import { EmptyState } from '../../components/Screen/EmptyState';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reloadStoredValue } from '../../store/persistence/reloadStoredValue';
import { startPlanning } from '../../store/planning/planLifecycle';
import { selectAreSavedRoutesLoaded } from '../../store/savedRoutes/savedRoutesSlice';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** The list is also empty after a failed read, which must not be shown as "no routes". */
export function EmptyRouteList(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const isLoaded = useAppSelector(selectAreSavedRoutesLoaded);

    function planRoute(): void {
        dispatch(startPlanning());
        navigation.popTo('Home');
    }

    return (
        <View style={styles.emptyState}>
            {isLoaded ? (
                <EmptyState
                    icon="bookmark-outline"
                    title={t('savedRoutes.empty.title')}
                    message={t('savedRoutes.empty.message')}
                    action={{ label: t('planning.enter'), onPress: planRoute }}
                >
                    <Button
                        label={t('savedRoutes.empty.ideas')}
                        variant="text"
                        onPress={() => navigation.navigate('HikeIdeas')}
                    />
                </EmptyState>
            ) : (
                <EmptyState
                    icon="alert-circle-outline"
                    title={t('savedRoutes.unreadable.title')}
                    message={t('savedRoutes.unreadable.message')}
                    action={{
                        label: t('common.action.retry'),
                        onPress: () => dispatch(reloadStoredValue('routes')),
                    }}
                />
            )}
        </View>
    );
}
