import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppDispatch } from '../store/hooks';
import { selectionCleared } from '../store/map/mapSlice';
import { useColors } from '../theme/theme';
import { SCREEN_MARGIN } from '../theme/tokens';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
    hasError: boolean;
}

/** Replaces a crashed screen. A reset mounts the navigator again, at the map, with the same store. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    override state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    override render(): ReactNode {
        if (this.state.hasError) {
            return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}

function ErrorFallback({ onReset }: { onReset(): void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const colors = useColors();

    function returnToMap(): void {
        dispatch(selectionCleared());
        onReset();
    }

    return (
        <ScrollView
            style={{ backgroundColor: colors.background }}
            contentContainerStyle={styles.content}
        >
            <EmptyState
                icon="weather-lightning"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                action={{ label: t('common.crash.action'), onPress: returnToMap }}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
