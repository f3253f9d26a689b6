/** The unrounded estimate: 12 min per km, 1 min per 10 m of ascent, 1 min per 20 m of descent. */
export function estimateWalkingTimeMin(
    distanceM: number,
    ascentM: number,
    descentM: number,
): number {
    return (distanceM / 1000) * 12 + ascentM / 10 + descentM / 20;
}
