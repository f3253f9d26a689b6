import { group, sort } from 'd3-array';

import { computeDistanceM } from '../../src/domain/geo/geometry';
import type { Point, Section } from '../../src/domain/network/types';
import { normalizeSearchText } from '../../src/domain/search/normalizeSearchText';

export type Draft<Item> = Omit<Item, 'id'>;

const MAX_MOVE_M = 300;
const MAX_MOVE_WHEN_RENAMED_M = 30;
const MAX_LENGTH_CHANGE_RATIO = 0.5;

interface IdMatch {
    draftIndex: number;
    id: string;
    /** The match with the lowest cost is taken first. */
    cost: number;
}

export function createSlug(name: string): string {
    return normalizeSearchText(name)
        .replace(/[^a-z0-9]+/g, ' ')
        .trim()
        .replaceAll(' ', '-');
}

/**
 * Returns an id for each entry of `proposedIds`: a matched previous id, else the first proposal
 * that was never used, else the last proposal with a number.
 */
function resolveIds(
    proposedIds: string[][],
    matches: IdMatch[],
    usedIds: Iterable<string>,
): string[] {
    const matchedIdByIndex = new Map<number, string>();
    const matchedIds = new Set<string>();
    for (const { draftIndex, id } of sort(matches, (match) => match.cost)) {
        if (!matchedIdByIndex.has(draftIndex) && !matchedIds.has(id)) {
            matchedIdByIndex.set(draftIndex, id);
            matchedIds.add(id);
        }
    }
    const takenIds = new Set(usedIds);
    const createId = (proposals: string[]): string => {
        let id = proposals.find((proposal) => !takenIds.has(proposal));
        for (let suffix = 2; id === undefined || takenIds.has(id); suffix++) {
            id = `${proposals.at(-1)}-${suffix}`;
        }
        takenIds.add(id);
        return id;
    };
    return proposedIds.map(
        (proposals, index) => matchedIdByIndex.get(index) ?? createId(proposals),
    );
}

/** Of new points with the same name, the most important gets the bare slug. Keeps the order. */
export function assignPointIds(
    drafts: readonly Draft<Point>[],
    previousPoints: readonly Point[],
    shippedIds: readonly string[],
): Point[] {
    const rankedDrafts = sort(drafts, (draft) => -draft.importanceScore);
    const matches = rankedDrafts.flatMap((draft, draftIndex) =>
        previousPoints.flatMap((previous) => {
            const moveM = computeDistanceM(draft, previous);
            const isRenamed = draft.name !== previous.name;
            const cost = moveM + (isRenamed ? MAX_MOVE_M : 0);
            const isMatch = moveM <= (isRenamed ? MAX_MOVE_WHEN_RENAMED_M : MAX_MOVE_M);
            return isMatch ? { draftIndex, id: previous.id, cost } : [];
        }),
    );
    const ids = resolveIds(
        rankedDrafts.map(({ name, type }) => [createSlug(name), createSlug(`${name} ${type}`)]),
        matches,
        [...shippedIds, ...previousPoints.map(({ id }) => id)],
    );
    return drafts.map((draft) => ({ id: ids[rankedDrafts.indexOf(draft)], ...draft }));
}

function getEndPointKey({ fromPointId, toPointId }: Draft<Section>): string {
    return [fromPointId, toPointId].sort().join('--');
}

/** A section keeps its id while it joins the same two points with a similar length. */
export function assignSectionIds(
    drafts: readonly Draft<Section>[],
    previousSections: readonly Section[],
    shippedIds: readonly string[],
): Section[] {
    const previousByEndPoints = group(previousSections, getEndPointKey);
    const matches = drafts.flatMap((draft, draftIndex) =>
        (previousByEndPoints.get(getEndPointKey(draft)) ?? []).flatMap((previous) => {
            const lengthChangeRatio = Math.abs(draft.distanceM / previous.distanceM - 1);
            const cost =
                lengthChangeRatio +
                Number(draft.markColor !== previous.markColor) +
                Number(draft.fromPointId !== previous.fromPointId);
            const isMatch = lengthChangeRatio <= MAX_LENGTH_CHANGE_RATIO;
            return isMatch ? { draftIndex, id: previous.id, cost } : [];
        }),
    );
    const proposedIds = drafts.map(({ fromPointId, toPointId, markColor }) => [
        `${fromPointId}--${toPointId}`,
        `${fromPointId}--${toPointId}--${markColor}`,
    ]);
    const usedIds = [...shippedIds, ...previousSections.map(({ id }) => id)];
    const ids = resolveIds(proposedIds, matches, usedIds);
    return drafts.map((draft, index) => ({ id: ids[index], ...draft }));
}
