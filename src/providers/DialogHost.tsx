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
import { DoubleTapGuard } from './DoubleTapGuard';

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
    const [openedCount, setOpenedCount] = useState(0);
    const [closedCount, setClosedCount] = useState(0);
    const isDialogOpen = openedCount > closedCount;
    const value = useMemo<DialogHostValue>(
        () => ({
            blurTargetRef,
            registerDialog() {
                setOpenedCount((count) => count + 1);
                return () => setClosedCount((count) => count + 1);
            },
        }),
        [],
    );

    return (
        <DialogHostContext value={value}>
            <PortalProvider>
                <BlurTargetView ref={blurTargetRef} style={styles.fill}>
                    <View style={styles.fill} aria-hidden={isDialogOpen} collapsable={false}>
                        {children}
                    </View>
                </BlurTargetView>
            </PortalProvider>
            {/* Opening or closing a dialog puts another control under the finger. */}
            {openedCount > 0 && <DoubleTapGuard key={openedCount + closedCount} />}
        </DialogHostContext>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
