import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIXED_SCROLL_OFFSET } from '../../components/Screen/fixedScrollOffset';
import { Screen, useContentPadding } from '../../components/Screen/Screen';
import { ScreenTitle } from '../../components/Screen/ScreenTitle';
import type { SavedRoute } from '../../domain/savedRoutes/savedRoute';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openSavedRoute } from '../../store/savedRoutes/routeEditing';
import { selectSortedSavedRoutes } from '../../store/savedRoutes/savedRouteSelectors';
import { EmptyRouteList } from './EmptyRouteList';
import { RouteCard } from './RouteCard';
import { RouteMenu } from './RouteMenu';

export function SavedRoutesScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const contentPadding = useContentPadding();
    const routes = useAppSelector(selectSortedSavedRoutes);
    const [menuRoute, setMenuRoute] = useState<SavedRoute | null>(null);

    const openRoute = useCallback(
        (route: SavedRoute) => {
            dispatch(openSavedRoute(route));
            navigation.popTo('Home');
        },
        [dispatch, navigation],
    );
    const renderItem = useCallback<ListRenderItem<SavedRoute>>(
        ({ item }) => <RouteCard route={item} onOpen={openRoute} onOpenMenu={setMenuRoute} />,
        [openRoute],
    );
    const overline =
        routes.length > 0
            ? t('savedRoutes.routeCount', { count: routes.length })
            : t('savedRoutes.overline');

    return (
        <Screen>
            <FlashList
                data={routes}
                keyExtractor={(route) => route.id}
                renderItem={renderItem}
                maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
                contentContainerStyle={contentPadding}
                ListHeaderComponent={
                    <ScreenTitle overline={overline} title={t('savedRoutes.title')} />
                }
                ListEmptyComponent={EmptyRouteList}
            />
            {menuRoute && (
                <RouteMenu
                    route={menuRoute}
                    onOpen={openRoute}
                    onDismiss={() => setMenuRoute(null)}
                />
            )}
        </Screen>
    );
}
