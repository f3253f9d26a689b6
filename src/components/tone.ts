import type { ColorName } from '../theme/colors';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; content: ColorName }> = {
    neutral: { background: 'surfaceMuted', content: 'textMuted' },
    success: { background: 'selectedSurface', content: 'selectedText' },
    warning: { background: 'warningSurface', content: 'warningText' },
    danger: { background: 'dangerSurface', content: 'dangerText' },
};
