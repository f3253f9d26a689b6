import { serializeGpx } from '../../domain/share/gpx';
import { createGpxFileName } from '../../domain/share/gpxFileName';
import { i18n } from '../../i18n/i18n';
import { selectItinerary } from '../itinerary/selectItinerary';
import { selectLanguage } from '../settings/language';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';
import { formatPlanText } from './planText';

export type ShareFormat = 'gpx' | 'text';

/** Opens the share sheet with the displayed route. A failure is shown in a snackbar. */
export function shareRoute(format: ShareFormat): AppThunk<Promise<void>> {
    return async (dispatch, getState, { files, system }) => {
        const itinerary = selectItinerary(getState());
        if (!itinerary) {
            return;
        }
        const language = selectLanguage(getState());
        try {
            if (format === 'text') {
                await system.shareText(formatPlanText(itinerary, language));
            } else {
                await files.shareFile({
                    name: createGpxFileName(itinerary.name),
                    mimeType: 'application/gpx+xml',
                    uti: 'com.topografix.gpx',
                    text: serializeGpx({ ...itinerary, language }),
                });
            }
        } catch {
            dispatch(snackbarShown({ message: i18n.t('share.failed') }));
        }
    };
}
