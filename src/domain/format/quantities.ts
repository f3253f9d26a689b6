import type { Language } from '../language';

const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', pl: ',', sk: ',' };

/** Distinguishes a duration from a clock time. */
export const DURATION_SUFFIX = '\u00a0h';

/** Returns "4:05 h", or "≈4:05 h" for an estimate. `timeMin` must not be negative. */
export function formatDuration(timeMin: number, isEstimated = false): string {
    const wholeMinutes = Math.round(timeMin);
    const minutes = String(wholeMinutes % 60).padStart(2, '0');
    return `${isEstimated ? '≈' : ''}${Math.floor(wholeMinutes / 60)}:${minutes}${DURATION_SUFFIX}`;
}

/** Returns kilometres with one decimal, such as "12.3 km", and "<0.1 km" from 1 to 49 m. */
export function formatDistance(distanceM: number, language: Language): string {
    const separator = DECIMAL_SEPARATORS[language];
    const tenthCount = Math.round(distanceM / 100);
    if (tenthCount === 0 && distanceM > 0) {
        return `<0${separator}1 km`;
    }
    return `${Math.floor(tenthCount / 10)}${separator}${tenthCount % 10} km`;
}

/** For a distance from the user's position: "80 m" in steps of 10 m, and kilometres from 1 km. */
export function formatShortDistance(distanceM: number, language: Language): string {
    const roundedM = Math.round(distanceM / 10) * 10;
    return roundedM < 1000 ? `${roundedM} m` : formatDistance(distanceM, language);
}

/** Returns whole metres, such as "2499 m". Also formats ascent and descent. */
export function formatElevation(elevationM: number): string {
    return `${Math.round(elevationM)} m`;
}

/** Returns a signed whole percentage without its unit, such as "+12", "−8" or "0". */
export function formatGradient(gradientPercent: number): string {
    const magnitude = Math.round(Math.abs(gradientPercent));
    const sign = gradientPercent > 0 ? '+' : '−';
    return magnitude === 0 ? '0' : `${sign}${magnitude}`;
}
