import { PortalProvider } from '@gorhom/portal';
import { BlurTargetView } from 'expo-blur';
import {
    type ComponentRef,
    createContext,
    type PropsWithChildren,
    type ReactElement,
    type RefObject,
    useEffect,
    useMemo,
    useRef,
    useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unsubscribe } from '../services/subscription';

const DOUBLE_TAP_TIMEOUT_MS = 250;

interface DialogHostValue {
    blurTargetRef?: RefObject<ComponentRef<typeof View> | null>;
    /** Hides the app's content from screen readers until the returned function is called. */
    registerDialog?(): Unsubscribe;
}

export const DialogHostContext = createContext<DialogHostValue>({});

/**
 * Draws dialogs above the navigator. They are plain views and not native modals, because iOS
 * presents one modal at a time and Android cannot blur across windows.
 */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
    const blurTargetRef = useRef<ComponentRef<typeof View>>(null);
    const [dialogCount, setDialogCount] = useState(0);
    const [isTouchBlocked, setIsTouchBlocked] = useState(false);
    const value = useMemo<DialogHostValue>(
        () => ({
            blurTargetRef,
            registerDialog() {
                setDialogCount((count) => count + 1);
                setIsTouchBlocked(true);
                return () => setDialogCount((count) => count - 1);
            },
        }),
        [],
    );

    // The second tap of a double tap on a dialog's button must not reach the screen below.
    useEffect(() => {
        if (dialogCount > 0 || !isTouchBlocked) {
            return undefined;
        }
        const timer = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [dialogCount, isTouchBlocked]);

    return (
        <DialogHostContext value={value}>
            <PortalProvider>
                <BlurTargetView ref={blurTargetRef} style={styles.fill}>
                    <View style={styles.fill} aria-hidden={dialogCount > 0} collapsable={false}>
                        {children}
                    </View>
                </BlurTargetView>
                {isTouchBlocked && <View style={StyleSheet.absoluteFill} collapsable={false} />}
            </PortalProvider>
        </DialogHostContext>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
