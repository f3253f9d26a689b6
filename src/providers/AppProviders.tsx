import { NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import type { AppStore } from '../store/types';
import { darkTheme, lightTheme } from '../theme/theme';
import { ServicesContext } from './ServicesContext';

interface AppProvidersProps extends PropsWithChildren {
    services: Services;
    store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesContext value={services}>
                    <StoreProvider store={store}>
                        <I18nextProvider i18n={i18n}>
                            <NavigationContainer theme={theme}>{children}</NavigationContainer>
                        </I18nextProvider>
                    </StoreProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
