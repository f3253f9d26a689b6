import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { StorageDialogs } from './components/StorageDialogs';
import { loadBundledNetwork } from './domain/network/bundledNetwork';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import type { Services } from './services/services';
import { createAppStore } from './store/createAppStore';
import { initializeStore, runDeferredStartup } from './store/startup';
import { FONT_SOURCES } from './theme/fonts';

export function App({ services }: { services: Services }): ReactElement | null {
    const [store] = useState(() => createAppStore(services, loadBundledNetwork()));
    const [isStoreReady, setIsStoreReady] = useState(false);
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const isReady = isStoreReady && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        const initialization = initializeStore(store, services);
        void initialization.then(() => setIsStoreReady(true));
        return () => void initialization.then((stopWatchers) => stopWatchers());
    }, [store, services]);

    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
            store.dispatch(runDeferredStartup());
        }
    }, [isReady, store]);

    if (!isReady) {
        return null;
    }
    return (
        <AppProviders services={services} store={store}>
            <StatusBar style="auto" />
            <ErrorBoundary>
                <RootNavigator />
                <StorageDialogs />
            </ErrorBoundary>
        </AppProviders>
    );
}
