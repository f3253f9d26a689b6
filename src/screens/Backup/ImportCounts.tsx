import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import type { ImportPreview } from '../../domain/backup/importPreview';
import { useAppSelector } from '../../store/hooks';
import { selectSavedRouteCount } from '../../store/savedRoutes/savedRoutesSlice';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

export function ImportCounts({ preview }: { preview: ImportPreview }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const savedCount = useAppSelector(selectSavedRouteCount);
    const tiles = [
        { caption: t('backup.preview.usable'), count: preview.usableRoutes.length, isMain: true },
        { caption: t('backup.preview.skipped'), count: preview.skippedCount },
        { caption: t('backup.preview.saved'), count: savedCount },
    ];

    return (
        <>
            <View style={styles.countRow}>
                {tiles.map(({ caption, count, isMain }) => (
                    <View
                        key={caption}
                        accessible
                        role="group"
                        aria-label={`${caption}: ${count}`}
                        style={[styles.countTile, isMain && styles.mainCountTile]}
                    >
                        <AppText variant="title">{count}</AppText>
                        <AppText variant="caption" color={isMain ? 'selectedText' : 'textMuted'}>
                            {caption}
                        </AppText>
                    </View>
                ))}
            </View>
            {preview.skippedCount > 0 && (
                <Notice
                    icon="map-marker-off-outline"
                    tone="warning"
                    message={t('backup.preview.skippedReason')}
                />
            )}
        </>
    );
}
