import { PortalProvider } from '@gorhom/portal';
import { BlurTargetView } from 'expo-blur';
import {
    type ComponentRef,
    createContext,
    type PropsWithChildren,
    type ReactElement,
    type RefObject,
    useMemo,
    useRef,
    useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unsubscribe } from '../services/subscription';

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
    const value = useMemo<DialogHostValue>(
        () => ({
            blurTargetRef,
            registerDialog() {
                setDialogCount((count) => count + 1);
                return () => setDialogCount((count) => count - 1);
            },
        }),
        [],
    );

    return (
        <DialogHostContext value={value}>
            <PortalProvider>
                <BlurTargetView ref={blurTargetRef} style={styles.fill}>
                    <View style={styles.fill} aria-hidden={dialogCount > 0} collapsable={false}>
                        {children}
                    </View>
                </BlurTargetView>
            </PortalProvider>
        </DialogHostContext>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
