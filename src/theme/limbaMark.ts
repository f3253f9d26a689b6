/** The side of the visible square of the mark. */
export const LIMBA_MARK_SIZE = 100;

const RIDGE = 'M-30 70-10 50 0 57 15 38 30 59H62L82 31 93 47 98 44 130 70V130H-30z';

const CRAG = 'M-30 125 22 89 30 90 50 80 66 88 72 87 130 122V130H-30z';

const PINE = [
    'M50 14C55.5 14 61 22.5 64 31Q65.3 34.8 61.5 34.5 55 34 50 30 45 34 38.5 34.5',
    '34.7 34.8 36 31C39 22.5 44.5 14 50 14z',
    'M50 34.2Q56.5 38.5 64 37.9C67 41 69.5 45 71 48.5Q72.4 52.3 68.5 52.2 58 51.8 50 45.5',
    '42 51.8 31.5 52.2 27.6 52.3 29 48.5C30.5 45 33 41 36 37.9Q43.5 38.5 50 34.2z',
    'M50 49.7Q59 55.8 70 55.7C73.5 59 76 63 77.5 66.5Q79 70.3 75 70.2 62 69.8 53.3 63.5',
    'L54.3 84H45.7L46.7 63.5Q38 69.8 25 70.2 21 70.3 22.5 66.5C24 63 26.5 59 30 55.7',
    'Q41 55.8 50 49.7z',
].join(' ');

/**
 * A stone pine on a crag, as SVG paths from back to front, all filled with mint on petrol. The
 * ridge and the crag extend 30 units past the square, for the bleed of Android's adaptive icon.
 */
export const LIMBA_MARK_LAYERS = [
    { path: RIDGE, opacity: 0.22 },
    { path: CRAG, opacity: 1 },
    { path: PINE, opacity: 1 },
] as const;
