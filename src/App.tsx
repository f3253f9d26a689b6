import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';

import { StorageDialogs } from './components/Dialog/StorageDialogs';
import { ErrorBoundary } from './components/ErrorBoundary';
import { loadBundledNetwork } from './domain/network/bundledNetwork';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { DialogHost } from './providers/DialogHost';
import { useStoreInitialization } from './providers/useStoreInitialization';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/services';
import { createAppStore } from './store/createAppStore';
import { runDeferredStartup } from './store/startup';
import { FONT_SOURCES } from './theme/fonts';

export function App({ services }: { services: Services }): ReactElement | null {
    const [store] = useState(() => createAppStore(services, loadBundledNetwork()));
    const { status, retryInitialization } = useStoreInitialization(store, services);
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const canRender = status !== 'pending' && (areFontsLoaded || fontError !== null);
    const isReady = canRender && status === 'ready';

    useEffect(() => {
        if (canRender) {
            hideSplashScreen();
        }
    }, [canRender]);

    useEffect(() => {
        if (isReady) {
            store.dispatch(runDeferredStartup());
        }
    }, [isReady, store]);

    if (!canRender) {
        return null;
    }
    // The boundary must enclose DialogHost, which renders the content of every dialog.
    return (
        <AppProviders services={services} store={store}>
            <StatusBar style="auto" />
            {isReady ? (
                <ErrorBoundary Fallback={CrashScreen}>
                    <DialogHost>
                        <RootNavigator />
                        <StorageDialogs />
                    </DialogHost>
                </ErrorBoundary>
            ) : (
                <CrashScreen hasRetried={false} onRetry={retryInitialization} />
            )}
        </AppProviders>
    );
}
