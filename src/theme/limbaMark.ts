/** The side of the square in which `LIMBA_MARK_PATH` is drawn. */
export const LIMBA_MARK_SIZE = 100;

export const LIMBA_MARK_PATH = 'M50 8 80 75H54V92H46V75H20z';
