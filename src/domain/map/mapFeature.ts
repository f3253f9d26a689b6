/** What a press on the map selects. */
export type MapFeature =
    | { type: 'point'; pointId: string }
    /** `fromPointId` is set when the section was opened from that point's sheet. */
    | { type: 'section'; sectionId: string; fromPointId?: string };
