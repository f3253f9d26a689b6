export const LANGUAGES = ['en', 'pl', 'sk'] as const;
export type Language = (typeof LANGUAGES)[number];
