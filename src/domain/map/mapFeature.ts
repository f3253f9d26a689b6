/** What a press on the map takes. */
export type MapFeature =
    { type: 'point'; pointId: string } | { type: 'section'; sectionId: string };
