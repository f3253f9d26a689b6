import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Controls/Touchable';
import { Icon, type IconName } from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { isBackgroundUnavailable, type MapBackground } from '../../../domain/map/background';
import { selectIsOnline } from '../../../store/environment/environmentSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { installReliefTiles } from '../../../store/relief/installReliefTiles';
import {
    selectReliefFailureReason,
    selectReliefProgressPercent,
    selectReliefStatus,
} from '../../../store/relief/reliefSlice';
import { selectMapMode } from '../../../store/settings/settingsSlice';
import { useColors } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { styles } from './styles';

interface MapNoteProps {
    icon: IconName;
    message: string;
    /** False for a message that changes too often to be spoken. */
    isAnnounced?: boolean;
    onRetry?(): void;
}

function MapNote({ icon, message, isAnnounced = true, onRetry }: MapNoteProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    useAnnouncement(isAnnounced ? message : undefined, { isQueued: true });
    return (
        <View role="status" style={[styles.note, { backgroundColor: colors.surface }]}>
            <Icon name={icon} size={18} color={onRetry ? 'warningText' : 'textMuted'} />
            <AppText variant="caption" style={styles.noteText}>
                {message}
            </AppText>
            {onRetry && (
                <Touchable style={styles.noteButton} onPress={onRetry}>
                    <AppText variant="labelStrong" color="selectedText">
                        {t('common.action.retry')}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

/** Says why the map has no relief or no background. */
export function MapNotes({
    background,
    topInset,
}: {
    background: MapBackground;
    topInset: number;
}): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const mapMode = useAppSelector(selectMapMode);
    const reliefStatus = useAppSelector(selectReliefStatus);
    const percent = useAppSelector(selectReliefProgressPercent);
    const failureReason = useAppSelector(selectReliefFailureReason);
    return (
        <View style={[styles.notes, { top: topInset + spacing.sm }]}>
            {reliefStatus !== 'checking' && isBackgroundUnavailable(background, isOnline) && (
                <MapNote icon="cloud-off-outline" message={t('map.offline')} />
            )}
            {reliefStatus === 'installing' && (
                <MapNote
                    icon="progress-download"
                    message={t('map.relief.installing', { percent })}
                    isAnnounced={false}
                />
            )}
            {failureReason && mapMode === 'terrain' && (
                <MapNote
                    icon="alert-outline"
                    message={t(`map.relief.${failureReason}`)}
                    onRetry={() => dispatch(installReliefTiles())}
                />
            )}
        </View>
    );
}
