import { mergeAdjacentSections } from './sectionRanges';

function parseRanges(text) {
    return text.split(' ').map(([fromPointId, toPointId]) => ({ fromPointId, toPointId }));
}

it.each([
    ['merges consecutive sections', 'ab bc cd', 'ad'],
    ['merges sections stored against the walking direction', 'ba cb cd', 'ad'],
    ['keeps separate sections apart', 'ab cd', 'ab cd'],
    ['does not reduce a loop to one point', 'ab bc ca', 'ac ca'],
])('%s', (_title, sections, expected) => {
    expect(mergeAdjacentSections(parseRanges(sections))).toEqual(parseRanges(expected));
});
