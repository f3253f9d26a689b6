export const MAP_MODES = ['trail', 'terrain', 'satellite'] as const;
export type MapMode = (typeof MAP_MODES)[number];
