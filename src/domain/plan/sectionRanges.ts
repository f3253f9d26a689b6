/** A section, a traversal and a leg are all assignable to it. */
export interface SectionRange {
    fromPointId: string;
    toPointId: string;
}

function reverseRange({ fromPointId, toPointId }: SectionRange): SectionRange {
    return { fromPointId: toPointId, toPointId: fromPointId };
}

function joinRanges(first: SectionRange, second: SectionRange): SectionRange | undefined {
    for (const head of [first, reverseRange(first)]) {
        for (const tail of [second, reverseRange(second)]) {
            if (head.toPointId === tail.fromPointId && head.fromPointId !== tail.toPointId) {
                return { fromPointId: head.fromPointId, toPointId: tail.toPointId };
            }
        }
    }
    return undefined;
}

/** Merges consecutive `sections` that share a point, in either orientation, short of a loop. */
export function mergeAdjacentSections(sections: readonly SectionRange[]): SectionRange[] {
    const ranges: SectionRange[] = [];
    for (const { fromPointId, toPointId } of sections) {
        const lastRange = ranges.at(-1);
        const joinedRange = lastRange && joinRanges(lastRange, { fromPointId, toPointId });
        if (joinedRange) {
            ranges[ranges.length - 1] = joinedRange;
        } else {
            ranges.push({ fromPointId, toPointId });
        }
    }
    return ranges;
}
