import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest interval that Android counts as a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent and takes every touch for `DOUBLE_TAP_TIMEOUT_MS` after it mounts. */
export function DoubleTapGuard(): ReactElement | null {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, []);

    return isActive ? <View style={StyleSheet.absoluteFill} collapsable={false} /> : null;
}
