import { describePoint } from '../../components/Point/describePoint';
import type { TextContext } from '../../components/textContext';
import { listViaPoints } from '../../domain/ideas/highlights';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { getHikeShape } from '../../domain/ideas/hikeShape';
import { getPoint } from '../../domain/network/lookup';
import { getPointName } from '../../domain/network/pointName';

interface IdeaText {
    overline: string;
    name: string;
    summary: string;
    /** The start and finish of a classic hike, or the other highlights of a suggestion. */
    itinerary?: string;
}

function describeEnds({ route }: HikeIdea, { t, network, language }: TextContext): string {
    const [start, finish] = [route.pointIds[0], route.pointIds[route.pointIds.length - 1]].map(
        (pointId) => getPointName(getPoint(network, pointId), language),
    );
    return start === finish
        ? t('ideas.card.start', { start })
        : t('ideas.card.startAndFinish', { start, finish });
}

export function describeIdea(idea: HikeIdea, context: TextContext): IdeaText {
    const { t, network, language } = context;
    const { classicId, destination, route } = idea;
    const shape = t(`ideas.card.${getHikeShape(route.steps)}`);
    if (classicId) {
        const { country } = getPoint(network, route.pointIds[0]);
        return {
            overline: `${t(`common.side.${country}`)} · ${shape}`,
            name: t(`classics.${classicId}.name`),
            summary: t(`classics.${classicId}.summary`),
            itinerary: describeEnds(idea, context),
        };
    }
    const names = listViaPoints(network, route.steps, destination)
        .map((point) => getPointName(point, language))
        .join(', ');
    return {
        overline: `${t(`common.pointType.${destination.type}`)} · ${shape}`,
        name: getPointName(destination, language),
        summary: describePoint(network, destination, language),
        itinerary: names ? t('ideas.card.via', { names }) : undefined,
    };
}
