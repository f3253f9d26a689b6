import { i18n } from '../../i18n/i18n';
import { snackbarShown } from '../snackbar/snackbarSlice';
import type { AppThunk } from '../types';

/** Shows a snackbar when no installed app handles `url`. */
export function openLink(url: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { system }) => {
        try {
            await system.openUrl(url);
        } catch {
            dispatch(snackbarShown({ message: i18n.t('common.linkFailed', { url }) }));
        }
    };
}
