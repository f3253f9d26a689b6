import type { Language } from '../language';
import type { Point } from './types';

export function getPointName(point: Point, language: Language): string {
    return { en: point.name, pl: point.namePl, sk: point.nameSk }[language] ?? point.name;
}
