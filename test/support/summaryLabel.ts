/** Returns the minutes of the first `h:mm` in `text`. */
export function parseDurationMin(text: string) {
    const [, hours, minutes] = /(\d+):(\d\d)/.exec(text)!;
    return Number(hours) * 60 + Number(minutes);
}

/** Reads the figures from the English accessibility label of the route summary. */
export function parseSummaryLabel(label: string) {
    const parseFigure = (caption: string) =>
        Number(new RegExp(`${caption}:? ([\\d.]+)`).exec(label)![1]);
    return {
        timeMin: parseDurationMin(label),
        distanceKm: parseFigure('Distance'),
        ascentM: parseFigure('Ascent'),
        descentM: parseFigure('Descent'),
        altitudeDifferenceM: parseFigure('Altitude diff.'),
        difficulty: parseFigure('Difficulty'),
    };
}
