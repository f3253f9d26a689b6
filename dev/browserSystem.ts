import { deviceSystem, type SystemService } from '../src/services/system';
import { browserFiles } from './browserFiles';

export const browserSystem: SystemService = {
    ...deviceSystem,

    // A browser exposes no accessibility settings.
    getAccessibleTimeoutMs: async (timeoutMs) => timeoutMs,

    // react-native-web implements no announcements.
    announceText: () => undefined,

    async openUrl(url) {
        // A computer with a calling app would really dial mountain rescue.
        if (url.startsWith('tel:')) {
            throw new Error(`The preview does not open url "${url}"`);
        }
        return deviceSystem.openUrl(url);
    },

    shareText: (text) =>
        browserFiles.shareFile({
            name: 'limba.txt',
            mimeType: 'text/plain',
            uti: 'public.plain-text',
            text,
        }),
};
