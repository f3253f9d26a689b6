import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { PlanNotice } from './PlanNotice';
import { useRouteNotices } from './useRouteNotices';

interface RouteNoticesProps {
    onActionApplied?(): void;
}

/** The full text of each warning and detour of the route, with its action. */
export function RouteNotices({ onActionApplied }: RouteNoticesProps): ReactElement | null {
    const notices = useRouteNotices();
    if (notices.length === 0) {
        return null;
    }
    return (
        <View style={styles.list}>
            {notices.map((notice) => (
                <PlanNotice key={notice.title} content={notice} onActionApplied={onActionApplied} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
